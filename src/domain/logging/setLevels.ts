import { sumBy } from '../../utils/collections';
import { findLevel, getCopyLimit, getFirstLevel, getItem, getMaxLevel } from '../catalog/catalog';
import type { GameItem, MergeInput } from '../catalog/types';
import { hasCompletedGearUp } from '../planner/gearUps';
import { listLevelUpgrades } from '../planner/upgrade';
import { RefusalError } from '../RefusalError';
import { consumeMergeInputs, countUnbuiltCopies, restoreMergeInputs } from '../village/merges';
import { grantUnlockedItems } from '../village/resolveState';
import {
  countIdleCopies,
  createCopy,
  getHallLevel,
  getLevel,
  isSameCopy,
  normalizeStructures,
  pickCopy,
} from '../village/structures';
import type { Copy, VillageState } from '../village/villageState';

/** Lists the levels that the player can give a copy of `item`, where 0 removes the copy. */
export function listSettableLevels(state: VillageState, item: GameItem): number[] {
  const levels = item.levels.map(({ level }) => level);
  if (item.group === 'hall') {
    return levels;
  }
  const maxLevel = getMaxLevel(item, getHallLevel(state, item.base));
  return [0, ...levels.filter((level) => level <= maxLevel)];
}

function isEditable(state: VillageState, item: GameItem, copy: Copy): boolean {
  if (copy.level === 0) {
    return countUnbuiltCopies(state, item) > 0;
  }
  return state.structures.some(
    (entry) => isSameCopy(entry, copy) && countIdleCopies(state, entry) > 0,
  );
}

function listMergeInputs(item: GameItem, fromLevel: number, toLevel: number): MergeInput[] {
  return listLevelUpgrades(item, fromLevel, toLevel).flatMap((upgrade) => upgrade.mergeInputs);
}

/** Reverts what the levels above `level` did: their merges, and units that are still as granted. */
function revertLevels(state: VillageState, copy: Copy, level: number): VillageState {
  const inputs = listMergeInputs(getItem(copy.gameId), level, copy.level)
    .map((input) => ({
      ...input,
      level: getMaxLevel(getItem(input.gameId), getHallLevel(state, 'home')),
    }))
    .filter((input) => input.level > 0);
  const structures = state.structures.filter((structure) => {
    const item = getItem(structure.gameId);
    const isLocked =
      item.unlockedBy?.gameId === copy.gameId &&
      item.unlockedBy.level > getLevel(state, copy.gameId);
    return (
      !isLocked || structure.level > getFirstLevel(item) || countIdleCopies(state, structure) === 0
    );
  });
  return restoreMergeInputs({ ...state, structures }, inputs);
}

/** True when `copy` has the item's one gear-up, or no copy has or is getting it. */
export function canEditGearUp(state: VillageState, copy: Copy): boolean {
  const item = getItem(copy.gameId);
  const isRunning = state.timers.some(
    ({ gameId, kind }) => gameId === item.gameId && kind === 'gearUp',
  );
  return (
    copy.gearedUp || (item.gearUp !== undefined && !isRunning && !hasCompletedGearUp(state, item))
  );
}

/** Sets the level of one idle copy. A `copy` at level 0 is an unbuilt one. */
export function setCopyLevel(
  state: VillageState,
  copy: Copy,
  level: number,
  gearedUp = copy.gearedUp,
): VillageState {
  const item = getItem(copy.gameId);
  if (!isEditable(state, item, copy)) {
    throw new RefusalError(`Finish or cancel the ${item.name} upgrade first.`);
  }
  if (!listSettableLevels(state, item).includes(level)) {
    throw new RefusalError(`${item.name} can’t be level ${level} at this hall.`);
  }
  const structures = normalizeStructures([
    ...state.structures,
    { ...pickCopy(copy), count: copy.level === 0 ? 0 : -1 },
    { ...createCopy(copy.gameId, level), gearedUp, count: level === 0 ? 0 : 1 },
  ]);
  if (level < copy.level) {
    return revertLevels({ ...state, structures }, copy, level);
  }
  const merged = consumeMergeInputs(
    { ...state, structures },
    listMergeInputs(item, copy.level, level),
  );
  return grantUnlockedItems(merged, item.gameId);
}

export interface WallCount {
  level: number;
  count: number;
}

/** Returns why the game would not allow `counts`, or null. */
export function findWallCountProblem(
  state: VillageState,
  wall: GameItem,
  counts: WallCount[],
): string | null {
  const pieceLimit = getCopyLimit(wall, getHallLevel(state, wall.base));
  const pieceCount = sumBy(counts, ({ count }) => count);
  if (pieceCount > pieceLimit) {
    return `That is ${pieceCount} walls, and this hall allows ${pieceLimit}.`;
  }
  for (const { level, count } of counts) {
    const maxCount = findLevel(wall, level)?.maxCount ?? Infinity;
    if (count > maxCount) {
      return `Only ${maxCount} walls can be level ${level}.`;
    }
  }
  return null;
}

export function setWallCounts(
  state: VillageState,
  wall: GameItem,
  counts: WallCount[],
): VillageState {
  const problem = findWallCountProblem(state, wall, counts);
  if (problem) {
    throw new RefusalError(problem);
  }
  const others = state.structures.filter(({ gameId }) => gameId !== wall.gameId);
  const walls = counts.map(({ level, count }) => ({ ...createCopy(wall.gameId, level), count }));
  return { ...state, structures: normalizeStructures([...others, ...walls]) };
}
