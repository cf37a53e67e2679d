import { getArea } from '../catalog/areas';
import { catalog, findLevel, getCopyLimit, getMaxLevel } from '../catalog/catalog';
import { GAME_IDS, HALL_IDS } from '../catalog/gameIds';
import type { Base, GameItem } from '../catalog/types';
import { countMergedCopies } from './merges';
import { createCopy, normalizeStructures } from './structures';
import { EMPTY_VILLAGE_STATE, type Structure, type VillageState } from './villageState';

/** These buildings each add a builder, so the caller decides how many exist. */
const OPTIONAL_BUILDER_IDS: number[] = [
  GAME_IDS.buildersHut,
  GAME_IDS.bobsHut,
  GAME_IDS.botosShack,
];

function createMaxedGroups(item: GameItem, hallLevel: number): Structure[] {
  const level = getMaxLevel(item, hallLevel);
  const count = getCopyLimit(item, hallLevel);
  const maxedCount = Math.min(count, findLevel(item, level)?.maxCount ?? count);
  return [
    { ...createCopy(item.gameId, level), count: maxedCount },
    { ...createCopy(item.gameId, level - 1), count: count - maxedCount },
  ];
}

/** Returns a base with every level and merge of `hallLevel`, without gear-ups or builders' huts. */
export function createMaxedStructures(base: Base, hallLevel: number): Structure[] {
  if (hallLevel === 0) {
    return [];
  }
  const groups = catalog.items
    .filter((item) => item.base === base && getArea(item) !== null)
    .filter((item) => !OPTIONAL_BUILDER_IDS.includes(item.gameId))
    .flatMap((item) => createMaxedGroups(item, hallLevel));
  const hall = { ...createCopy(HALL_IDS[base], hallLevel), count: 1 };
  const unmerged: VillageState = {
    ...EMPTY_VILLAGE_STATE,
    structures: normalizeStructures([hall, ...groups]),
  };
  return normalizeStructures(
    unmerged.structures.map((structure) => ({
      ...structure,
      count: structure.count - countMergedCopies(unmerged, structure.gameId),
    })),
  );
}
