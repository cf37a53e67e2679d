import { groupBy, sumBy } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { getItem } from '../catalog/catalog';
import { HALL_IDS } from '../catalog/gameIds';
import { BASES, type Base } from '../catalog/types';
import { countPossibleMerges } from '../village/merges';
import { countIdleCopies, getStructures, pickCopy } from '../village/structures';
import type { Copy, VillageState } from '../village/villageState';
import { findLockReason } from './lockReasons';
import { listRemainingChains } from './remainingUpgrades';
import { getUpgradeKey, listLevelUpgrades, type Upgrade } from './upgrade';
import type { UpgradeChain } from './upgradeChains';

/** The next upgrade of `count` idle copies at the same level. */
export interface UpgradeOption {
  key: string;
  upgrade: Upgrade;
  /** The copy that starting this option upgrades. */
  copy: Copy;
  count: number;
  /** Null when the game would accept the upgrade, given a free worker and the resources. */
  lockReason: string | null;
}

type Candidate = Pick<UpgradeOption, 'upgrade' | 'copy' | 'count'>;

function listLevelCandidates(chains: UpgradeChain[]): Candidate[] {
  return chains.flatMap(({ item, copy, count, timer, upgrades, predecessors }) => {
    const upgrade = upgrades.find(({ kind }) => kind === 'level');
    // The shop offers copies with individual prices one at a time.
    const isLaterCopy = item.priceByCopy !== undefined && predecessors.length > 0;
    return upgrade && !timer && !isLaterCopy ? { upgrade, copy, count } : [];
  });
}

/** Offers each pending gear-up on the item's highest idle copy. */
function listGearUpCandidates(chains: UpgradeChain[]): Candidate[] {
  const gearUpChains = chains.filter((chain) => chain.item.gearUp);
  const gearUps = gearUpChains.flatMap(({ upgrades }) =>
    upgrades.filter(({ kind }) => kind === 'gearUp'),
  );
  return gearUps.flatMap((upgrade) => {
    const [copy] = gearUpChains
      .filter((chain) => chain.item === upgrade.item && !chain.timer)
      .map((chain) => chain.copy)
      .sort((first, second) => second.level - first.level);
    return copy ? { upgrade: { ...upgrade, level: copy.level }, copy, count: 1 } : [];
  });
}

function listHallCandidates(state: VillageState, base: Base): Candidate[] {
  return getStructures(state, HALL_IDS[base])
    .filter((hall) => countIdleCopies(state, hall) > 0)
    .flatMap((copy) =>
      listLevelUpgrades(getItem(copy.gameId), copy.level, copy.level + 1).map((upgrade) => ({
        upgrade,
        copy,
        count: 1,
      })),
    );
}

/** Merges candidates for the same upgrade into one option. */
export function createOptions(state: VillageState, candidates: Candidate[]): UpgradeOption[] {
  const groups = groupBy(candidates, ({ upgrade }) => getUpgradeKey(upgrade));
  return [...groups].map(([key, group]) => {
    const [{ upgrade, copy }] = group;
    const lockReason = findLockReason(state, upgrade, copy);
    const maxCount = lockReason ? Infinity : countPossibleMerges(state, upgrade.mergeInputs);
    const copyCount = sumBy(group, (candidate) => candidate.count);
    return { key, upgrade, copy: pickCopy(copy), count: Math.min(copyCount, maxCount), lockReason };
  });
}

/** Lists the next permanent upgrade of every idle or unbuilt copy in both bases, and the next halls. */
export const listPermanentOptions = memoizeByReference((state: VillageState): UpgradeOption[] => {
  const candidates = BASES.flatMap((base) => {
    const chains = listRemainingChains(state, base);
    return [
      ...listLevelCandidates(chains),
      ...listGearUpCandidates(chains),
      ...listHallCandidates(state, base),
    ];
  });
  return createOptions(state, candidates);
});
