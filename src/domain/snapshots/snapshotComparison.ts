import { groupBy } from '../../utils/collections';
import { AREAS, getArea } from '../catalog/areas';
import { AREA_LABELS, GROUP_LABELS, HALL_LABELS } from '../catalog/labels';
import { BASES, type Base, type GameItem } from '../catalog/types';
import { countNetLevels, listLevelChanges, type LevelChange } from '../village/levelChanges';
import type { VillageState } from '../village/villageState';

/** One side of a comparison. */
export interface ComparedState {
  /** Null for the village as it is now. */
  takenAt: number | null;
  state: VillageState;
}

export interface AreaDifference {
  base: Base;
  title: string;
  /** Levels gained minus levels lost. */
  netLevelCount: number;
  changes: LevelChange[];
}

/** The hall comes first, then the areas, then what no area counts. */
function getAreaRank(item: GameItem): number {
  if (item.group === 'hall') {
    return -1;
  }
  const area = getArea(item);
  return area ? AREAS.indexOf(area) : AREAS.length;
}

function getAreaTitle(item: GameItem): string {
  if (item.group === 'hall') {
    return HALL_LABELS[item.base];
  }
  const area = getArea(item);
  return area ? AREA_LABELS[area] : GROUP_LABELS[item.group];
}

/** Groups the level differences by base and area, in display order. */
export function listAreaDifferences(before: VillageState, after: VillageState): AreaDifference[] {
  const allChanges = listLevelChanges(before, after).sort(
    (first, second) => getAreaRank(first.item) - getAreaRank(second.item),
  );
  return BASES.flatMap((base) => {
    const changesByTitle = groupBy(
      allChanges.filter(({ item }) => item.base === base),
      ({ item }) => getAreaTitle(item),
    );
    return [...changesByTitle].map(([title, changes]) => ({
      base,
      title,
      netLevelCount: countNetLevels(changes),
      changes,
    }));
  });
}
