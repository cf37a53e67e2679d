import { groupBy } from '../../utils/collections';
import { catalog, findCraftedSeason, getMaxLevel } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { Base, GameItem, ItemGroup } from '../catalog/types';
import { calculateBaseProgress, sumProgress, type LevelProgress } from '../progress/baseProgress';
import { countUnbuiltCopies } from './merges';
import { countCopies, getHallLevel, getStructures } from './structures';
import type { VillageState } from './villageState';

export const SECTION_GROUPS: ItemGroup[] = [
  'hero',
  'guardian',
  'defense',
  'elixir',
  'dark',
  'squad',
  'spell',
  'siege',
  'pet',
  'army',
  'resource',
  'trap',
  'wall',
  'equipment',
  'crafted',
  'helper',
];

export interface ItemSummary {
  item: GameItem;
  /** The lowest completed level among the copies; 0 when none is complete. */
  level: number;
  isOwned: boolean;
  isMaxed: boolean;
  isUpgrading: boolean;
}

export interface ItemSection {
  group: ItemGroup;
  items: ItemSummary[];
  /** Null for the groups that do not count towards progress. */
  progress: LevelProgress | null;
}

function isListed(state: VillageState, item: GameItem, now: number): boolean {
  const isPastModule =
    item.kind === 'module' &&
    !findCraftedSeason(now)?.defenses.some(({ gameId }) => gameId === item.craftedDefenseId);
  return !isPastModule && countCopies(state, item.gameId) + countUnbuiltCopies(state, item) > 0;
}

function summarizeItem(state: VillageState, item: GameItem, progress?: LevelProgress): ItemSummary {
  const level = getStructures(state, item.gameId).find((copy) => copy.level > 0)?.level ?? 0;
  // A Crafting Station offers the season's modules even when the last export predates the season.
  const ownerId = item.kind === 'module' ? GAME_IDS.craftingStation : item.gameId;
  return {
    item,
    level,
    isOwned: countCopies(state, ownerId) > 0,
    isMaxed: progress
      ? progress.remainingLevelCount === 0
      : level >= getMaxLevel(item, getHallLevel(state, item.base)),
    isUpgrading: state.timers.some((timer) => timer.gameId === item.gameId),
  };
}

/** Groups every item that the base owns or its hall allows, other than the hall itself. */
export function listItemSections(state: VillageState, base: Base, now: number): ItemSection[] {
  const itemProgress = calculateBaseProgress(state, base).areas.flatMap((area) => area.items);
  const progressByItem = new Map(itemProgress.map((progress) => [progress.item, progress]));
  const itemsByGroup = groupBy(
    catalog.items.filter((item) => item.base === base && isListed(state, item, now)),
    (item): ItemGroup => (item.group === 'guardian' ? 'hero' : item.group),
  );
  return SECTION_GROUPS.flatMap((group) => {
    const items = itemsByGroup.get(group);
    if (!items) {
      return [];
    }
    const parts = items.flatMap((item) => progressByItem.get(item) ?? []);
    return {
      group,
      items: items.map((item) => summarizeItem(state, item, progressByItem.get(item))),
      progress: parts.length > 0 ? sumProgress(parts) : null,
    };
  });
}
