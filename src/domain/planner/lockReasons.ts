import { getItem } from '../catalog/catalog';
import type { ItemLevel, MergeInput } from '../catalog/types';
import { countPossibleMerges } from '../village/merges';
import { getLevel } from '../village/structures';
import type { Copy, VillageState } from '../village/villageState';
import { listRemainingChains } from './remainingUpgrades';
import { findSixthBuilderLock } from './sixthBuilder';
import type { Upgrade } from './upgrade';

export function describeRequirement(upgrade: Upgrade, { gameId, level }: ItemLevel): string {
  const { name, base } = getItem(gameId);
  return `Needs ${name} ${level}${base === upgrade.item.base ? '' : ' in the Builder Base'}`;
}

function describeMergeInput({ gameId, level, count, gearedUp }: MergeInput): string {
  const quantity = count > 1 ? `${count} × ` : '';
  return `Needs ${quantity}${gearedUp ? 'a geared-up ' : ''}${getItem(gameId).name} ${level} to merge`;
}

/** A hall upgrade needs every available building placed and every available merge started. */
function findHallLock(state: VillageState, { item }: Upgrade): string | null {
  const [firstUnbuilt, ...otherUnbuilt] = new Set(
    listRemainingChains(state, item.base)
      .filter((chain) => chain.copy.level === 0 && !chain.timer)
      .map((chain) => chain.item),
  );
  if (!firstUnbuilt) {
    return null;
  }
  const others = otherUnbuilt.length > 0 ? ` and ${otherUnbuilt.length} more` : '';
  return `Build the new ${firstUnbuilt.name}${others} first`;
}

/** Returns why the game would refuse `upgrade` on the idle `copy`, or null when it can start. */
export function findLockReason(state: VillageState, upgrade: Upgrade, copy: Copy): string | null {
  const { item } = upgrade;
  const unmet = upgrade.requirements.find(({ gameId, level }) => getLevel(state, gameId) < level);
  if (unmet) {
    return describeRequirement(upgrade, unmet);
  }
  const missingInput = upgrade.mergeInputs.find(
    (input) => countPossibleMerges(state, [input]) === 0,
  );
  if (missingInput) {
    return describeMergeInput(missingInput);
  }
  if (upgrade.kind === 'gearUp' && copy.level < (item.gearUp?.requiredLevel ?? 0)) {
    return `Needs an idle ${item.name} ${item.gearUp?.requiredLevel}`;
  }
  return item.group === 'hall'
    ? findHallLock(state, upgrade)
    : findSixthBuilderLock(state, upgrade);
}
