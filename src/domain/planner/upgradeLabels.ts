import { findItem, getItemName } from '../catalog/catalog';
import type { Timer } from '../village/villageState';
import type { Upgrade } from './upgrade';

/** What a running or planned upgrade leads to. */
export interface UpgradeTarget {
  gameId: number;
  kind: Timer['kind'];
  /** The level or charge reached. For a gear-up or weapon, the unchanged level of the copy. */
  level: number;
}

export function getUpgradeTarget({ item, kind, level }: Upgrade): UpgradeTarget {
  return { gameId: item.gameId, kind, level };
}

export function getTimerTarget({ gameId, kind, level, superchargeLevel }: Timer): UpgradeTarget {
  if (kind === 'supercharge') {
    return { gameId, kind, level: superchargeLevel + 1 };
  }
  return { gameId, kind, level: kind === 'level' ? level + 1 : level };
}

/** Returns the words that follow the item's name, such as "to 14" or "gear-up". */
export function describeStep({ gameId, kind, level }: UpgradeTarget): string {
  switch (kind) {
    case 'gearUp':
      return 'gear-up';
    case 'supercharge':
      return `supercharge ${level}`;
    case 'weapon':
      return 'weapon';
    case 'level':
      if (level > 1) {
        return `to ${level}`;
      }
      return findItem(gameId)?.levels[0]?.mergeInputs ? 'merge' : 'build';
  }
}

/** Returns a phrase such as "X-Bow to 14". */
export function describeTarget(target: UpgradeTarget): string {
  return `${getItemName(target.gameId)} ${describeStep(target)}`;
}
