import { groupBy, sumBy } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoizeByReference';
import { HALL_IDS } from '../catalog/gameIds';
import type { Base } from '../catalog/types';
import type { Copy, Structure, VillageState } from './villageState';

export function createCopy(gameId: number, level: number): Copy {
  return { gameId, level, superchargeLevel: 0, gearedUp: false };
}

export function pickCopy({ gameId, level, superchargeLevel, gearedUp }: Copy): Copy {
  return { gameId, level, superchargeLevel, gearedUp };
}

function compareCopies(first: Copy, second: Copy): number {
  return (
    first.gameId - second.gameId ||
    first.level - second.level ||
    first.superchargeLevel - second.superchargeLevel ||
    Number(first.gearedUp) - Number(second.gearedUp)
  );
}

export function isSameCopy(first: Copy, second: Copy): boolean {
  return compareCopies(first, second) === 0;
}

/** Sorts by id and level, sums the counts of equal copies and drops groups without a copy. */
export function normalizeStructures(structures: Structure[]): Structure[] {
  const merged: Structure[] = [];
  for (const structure of [...structures].sort(compareCopies)) {
    const previous = merged.at(-1);
    if (previous && isSameCopy(previous, structure)) {
      previous.count += structure.count;
    } else {
      merged.push({ ...structure });
    }
  }
  return merged.filter((structure) => structure.count > 0);
}

/** A negative `count` removes copies. */
export function addCopies(structures: Structure[], copy: Copy, count: number): Structure[] {
  return normalizeStructures([...structures, { ...pickCopy(copy), count }]);
}

const groupByGameId = memoizeByReference((structures: Structure[]) =>
  groupBy(structures, (structure) => structure.gameId),
);

/** Returns the item's groups in ascending level order. */
export function getStructures(state: VillageState, gameId: number): Structure[] {
  return groupByGameId(state.structures).get(gameId) ?? [];
}

/** Returns the highest completed level among the item's copies, or 0 without a copy. */
export function getLevel(state: VillageState, gameId: number): number {
  return getStructures(state, gameId).at(-1)?.level ?? 0;
}

export function getHallLevel(state: VillageState, base: Base): number {
  return getLevel(state, HALL_IDS[base]);
}

export function getHallLevels(state: VillageState): { townHall: number; builderHall: number } {
  return { townHall: getHallLevel(state, 'home'), builderHall: getHallLevel(state, 'builder') };
}

/** False until an import or a manual setup. A profile alone supplies no buildings. */
export function hasBuildings(state: VillageState): boolean {
  return getHallLevel(state, 'home') > 0;
}

/** Includes copies under construction. */
export function countCopies(state: VillageState, gameId: number): number {
  return sumBy(getStructures(state, gameId), (structure) => structure.count);
}

export function countIdleCopies(state: VillageState, structure: Structure): number {
  return structure.count - state.timers.filter((timer) => isSameCopy(timer, structure)).length;
}
