import { groupBy } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { getArea } from '../catalog/areas';
import { catalog } from '../catalog/catalog';
import type { Base } from '../catalog/types';
import { getHallLevel } from '../village/structures';
import type { VillageState } from '../village/villageState';
import { endsGearedUp, GEAR_UP_ITEMS, hasCompletedGearUp, insertGearUp } from './gearUps';
import { listItemChains, type UpgradeChain } from './upgradeChains';

const permanentItemsByBase = groupBy(
  catalog.items.filter((item) => getArea(item) !== null),
  (item) => item.base,
);

/** Lists the copies of `gameId` that no merge has reserved, closest to complete first. */
function listUnreservedChains(
  chains: UpgradeChain[],
  reserved: Set<UpgradeChain>,
  gameId: number,
): UpgradeChain[] {
  return chains
    .filter((chain) => chain.item.gameId === gameId && !reserved.has(chain))
    .sort(
      (first, second) =>
        first.upgrades.length - second.upgrades.length ||
        (first.timer?.endsAt ?? 0) - (second.timer?.endsAt ?? 0),
    );
}

function reserveMergeInputs(
  chains: UpgradeChain[],
  reserved: Set<UpgradeChain>,
  gearedUp: boolean,
): void {
  for (const merge of chains.filter((chain) => chain.upgrades[0]?.mergeInputs.length)) {
    const inputs = merge.upgrades[0]?.mergeInputs.filter((input) => input.gearedUp === gearedUp);
    for (const input of inputs ?? []) {
      const inputChains = listUnreservedChains(chains, reserved, input.gameId)
        .filter((chain) => endsGearedUp(chain) === gearedUp)
        .slice(0, input.count);
      merge.predecessors.push(...inputChains);
      inputChains.forEach((chain) => reserved.add(chain));
    }
  }
}

function buildChains(state: VillageState, base: Base): UpgradeChain[] {
  if (getHallLevel(state, base) === 0) {
    return [];
  }
  const items = permanentItemsByBase.get(base) ?? [];
  const chains = items.flatMap((item) => listItemChains(state, item));

  // Plain merges take the highest copies; the best remaining copy is the one to gear up.
  const reserved = new Set<UpgradeChain>();
  reserveMergeInputs(chains, reserved, false);
  for (const item of GEAR_UP_ITEMS) {
    const candidates = listUnreservedChains(chains, reserved, item.gameId);
    if (candidates[0] && !candidates.some(endsGearedUp) && !hasCompletedGearUp(state, item)) {
      insertGearUp(state, candidates[0]);
    }
  }
  reserveMergeInputs(chains, reserved, true);
  return chains;
}

const CHAIN_BUILDERS: Record<Base, (state: VillageState) => UpgradeChain[]> = {
  home: memoizeByReference((state) => buildChains(state, 'home')),
  builder: memoizeByReference((state) => buildChains(state, 'builder')),
};

/**
 * Lists every permanent upgrade that `base` has left at its current hall, one chain for each copy.
 * The next hall and anything that costs Gems are excluded. `state` must be resolved.
 */
export function listRemainingChains(state: VillageState, base: Base): UpgradeChain[] {
  return CHAIN_BUILDERS[base](state);
}
