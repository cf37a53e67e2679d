import { sumBy } from '../../utils/collections';
import { findItem, getFirstLevel, getLastLevel } from '../catalog/catalog';
import type { GameItem } from '../catalog/types';
import { countMergedCopies } from './merges';
import { getStructures } from './structures';
import type { VillageState } from './villageState';

/** `count` copies of an item moved from one level, or supercharge level, to another. */
export interface LevelChange {
  item: GameItem;
  kind: 'level' | 'supercharge';
  /** 0 for a copy that did not exist. */
  fromLevel: number;
  /** 0 for a copy that no longer exists. */
  toLevel: number;
  count: number;
}

/** Lists one value for each copy, highest first. Merged copies count at their last level. */
function listCopyLevels(state: VillageState, item: GameItem, kind: LevelChange['kind']): number[] {
  const mergedCount = kind === 'level' ? countMergedCopies(state, item.gameId) : 0;
  const levels = Array<number>(mergedCount).fill(getLastLevel(item));
  for (const { count, level, superchargeLevel } of getStructures(state, item.gameId)) {
    levels.push(...Array<number>(count).fill(kind === 'level' ? level : superchargeLevel));
  }
  return levels.sort((first, second) => second - first);
}

function listItemChanges(
  before: VillageState,
  after: VillageState,
  item: GameItem,
  kind: LevelChange['kind'],
): LevelChange[] {
  const fromLevels = listCopyLevels(before, item, kind);
  const toLevels = listCopyLevels(after, item, kind);
  const changes: LevelChange[] = [];
  for (let index = 0; index < Math.max(fromLevels.length, toLevels.length); index++) {
    const fromLevel = fromLevels[index] ?? 0;
    const toLevel = toLevels[index] ?? 0;
    const previous = changes.at(-1);
    if (previous?.fromLevel === fromLevel && previous.toLevel === toLevel) {
      previous.count += 1;
    } else if (fromLevel !== toLevel) {
      changes.push({ item, kind, fromLevel, toLevel, count: 1 });
    }
  }
  return changes;
}

/** Compares two states. Copies have no identity, so they are paired in descending level order. */
export function listLevelChanges(before: VillageState, after: VillageState): LevelChange[] {
  const gameIds = new Set([...before.structures, ...after.structures].map(({ gameId }) => gameId));
  return [...gameIds]
    .flatMap((gameId) => findItem(gameId) ?? [])
    .flatMap((item) => [
      ...listItemChanges(before, after, item, 'level'),
      ...listItemChanges(before, after, item, 'supercharge'),
    ]);
}

/** Counts levels gained minus levels lost. Unlocking a unit that starts above level 1 is one level. */
export function countNetLevels(changes: LevelChange[]): number {
  return sumBy(changes, ({ item, kind, fromLevel, toLevel, count }) => {
    const absentLevel = kind === 'level' ? getFirstLevel(item) - 1 : 0;
    return (Math.max(absentLevel, toLevel) - Math.max(absentLevel, fromLevel)) * count;
  });
}
