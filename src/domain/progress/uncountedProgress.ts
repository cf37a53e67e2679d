import { sumBy } from '../../utils/collections';
import { catalog, findCraftedSeason, getLastLevel, getMaxLevel } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { GameItem } from '../catalog/types';
import { countCopies, getHallLevel, getLevel, getStructures } from '../village/structures';
import type { VillageState } from '../village/villageState';
import { createProgress, sumProgress, type ItemProgress, type LevelProgress } from './baseProgress';

export type UncountedGroup = 'equipment' | 'supercharges' | 'crafted';

export interface UncountedProgress extends LevelProgress {
  group: UncountedGroup;
  items: ItemProgress[];
}

/** Equipment and modules start at level 1, also when the last export predates them. */
function measureLevels(state: VillageState, item: GameItem): ItemProgress {
  const maxLevel = getMaxLevel(item, getHallLevel(state, 'home'));
  const level = Math.min(maxLevel, Math.max(1, getLevel(state, item.gameId)));
  return { item, ...createProgress(level, maxLevel - level) };
}

function measureCharges(state: VillageState, item: GameItem): ItemProgress {
  const townHall = getHallLevel(state, 'home');
  const charges =
    getMaxLevel(item, townHall) === getLastLevel(item) ? (item.supercharges ?? []) : [];
  const chargeCount = charges.filter((charge) => charge.thRequired <= townHall).length;
  const completedCount = sumBy(
    getStructures(state, item.gameId),
    ({ count, superchargeLevel }) => count * Math.min(chargeCount, superchargeLevel),
  );
  return {
    item,
    ...createProgress(
      completedCount,
      chargeCount * countCopies(state, item.gameId) - completedCount,
    ),
  };
}

/** Measures the Home Village's upgrades that no percent includes. `state` must be resolved. */
export function listUncountedProgress(state: VillageState, now: number): UncountedProgress[] {
  const season =
    countCopies(state, GAME_IDS.craftingStation) > 0 ? findCraftedSeason(now) : undefined;
  const moduleIds = season?.defenses.flatMap((defense) => defense.moduleIds) ?? [];
  const ownedItems = catalog.items.filter((item) => countCopies(state, item.gameId) > 0);
  const groups: [UncountedGroup, GameItem[], typeof measureLevels][] = [
    [
      'equipment',
      ownedItems.filter((item) => item.kind === 'equipment' && !item.temporary),
      measureLevels,
    ],
    ['supercharges', ownedItems.filter((item) => item.supercharges), measureCharges],
    ['crafted', catalog.items.filter((item) => moduleIds.includes(item.gameId)), measureLevels],
  ];
  return groups.flatMap(([group, groupItems, measureItem]) => {
    const items = groupItems
      .map((item) => measureItem(state, item))
      .filter((progress) => progress.completedLevelCount + progress.remainingLevelCount > 0);
    return items.length > 0 ? { group, items, ...sumProgress(items) } : [];
  });
}
