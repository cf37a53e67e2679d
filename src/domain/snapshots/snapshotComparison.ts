import { groupBy, sumBy } from '../../utils/collections';
import { AREAS, getArea } from '../catalog/areas';
import { getFirstLevel } from '../catalog/catalog';
import { AREA_LABELS, GROUP_LABELS, HALL_LABELS } from '../catalog/labels';
import { BASES, type Base, type GameItem } from '../catalog/types';
import { listLevelChanges, type LevelChange } from '../village/levelChanges';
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

/** Some Builder Base units start above level 1, and unlocking one is a single level. */
function countNetLevels({ item, kind, fromLevel, toLevel, count }: LevelChange): number {
  const absentLevel = kind === 'level' ? getFirstLevel(item) - 1 : 0;
  return (Math.max(absentLevel, toLevel) - Math.max(absentLevel, fromLevel)) * count;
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
      netLevelCount: sumBy(changes, countNetLevels),
      changes,
    }));
  });
}
