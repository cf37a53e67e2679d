import { groupBy, sumBy } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { AREAS, getArea, type Area } from '../catalog/areas';
import { catalog, getFirstLevel, getLastLevel, getMaxLevel } from '../catalog/catalog';
import type { Base, GameItem } from '../catalog/types';
import { listRemainingChains } from '../planner/remainingUpgrades';
import type { UpgradeChain } from '../planner/upgradeChains';
import { countMergedCopies } from '../village/merges';
import { countCopies, getHallLevel, getStructures } from '../village/structures';
import type { VillageState } from '../village/villageState';

export interface LevelProgress {
  completedLevelCount: number;
  /** Includes running upgrades. */
  remainingLevelCount: number;
  /** From 0 to 100, unrounded. */
  percent: number;
}

export interface ItemProgress extends LevelProgress {
  item: GameItem;
}

export interface AreaProgress extends LevelProgress {
  area: Area;
  items: ItemProgress[];
}

export interface BaseProgress {
  /** The mean of the areas' percents; 0 for a base without data. */
  percent: number;
  areas: AreaProgress[];
}

export function createProgress(
  completedLevelCount: number,
  remainingLevelCount: number,
): LevelProgress {
  const levelCount = completedLevelCount + remainingLevelCount;
  const percent = levelCount === 0 ? 0 : (100 * completedLevelCount) / levelCount;
  return { completedLevelCount, remainingLevelCount, percent };
}

export function sumProgress(parts: LevelProgress[]): LevelProgress {
  return createProgress(
    sumBy(parts, (part) => part.completedLevelCount),
    sumBy(parts, (part) => part.remainingLevelCount),
  );
}

function calculateItemProgress(
  state: VillageState,
  item: GameItem,
  chains: UpgradeChain[],
): ItemProgress {
  const maxLevel = getMaxLevel(item, getHallLevel(state, item.base));
  const ownedLevelCount = sumBy(
    getStructures(state, item.gameId),
    ({ level, count }) => count * Math.max(0, Math.min(level, maxLevel) - getFirstLevel(item) + 1),
  );
  const mergedLevelCount = countMergedCopies(state, item.gameId) * getLastLevel(item);
  const remainingLevelCount = sumBy(chains, ({ count, timer, upgrades }) => {
    const runningCount = timer?.kind === 'level' && timer.level < maxLevel ? 1 : 0;
    return runningCount + count * upgrades.filter(({ kind }) => kind === 'level').length;
  });
  // A locked unit's first level is no upgrade, but it is available at this hall.
  const isUnit = item.unlockedBy !== undefined && item.kind !== 'building';
  const lockedLevelCount =
    isUnit && chains.length > 0 && countCopies(state, item.gameId) === 0 ? 1 : 0;
  return {
    item,
    ...createProgress(ownedLevelCount + mergedLevelCount, remainingLevelCount + lockedLevelCount),
  };
}

function measureBase(state: VillageState, base: Base): BaseProgress {
  const chainsByItem = groupBy(listRemainingChains(state, base), (chain) => chain.item);
  const itemsByArea = groupBy(
    catalog.items
      .filter((item) => item.base === base && getArea(item) !== null)
      .map((item) => calculateItemProgress(state, item, chainsByItem.get(item) ?? []))
      .filter((progress) => progress.completedLevelCount + progress.remainingLevelCount > 0),
    (progress) => getArea(progress.item),
  );
  const areas = AREAS.flatMap((area) => {
    const items = itemsByArea.get(area);
    return items ? { area, items, ...sumProgress(items) } : [];
  });
  const percent = areas.length === 0 ? 0 : sumBy(areas, (area) => area.percent) / areas.length;
  return { percent, areas };
}

const measureHomeVillage = memoizeByReference((state: VillageState) => measureBase(state, 'home'));
const measureBuilderBase = memoizeByReference((state: VillageState) =>
  measureBase(state, 'builder'),
);

/** Measures `base` against its current hall, once for each state. `state` must be resolved. */
export function calculateBaseProgress(state: VillageState, base: Base): BaseProgress {
  return base === 'home' ? measureHomeVillage(state) : measureBuilderBase(state);
}
