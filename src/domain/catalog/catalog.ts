import catalogJson from './catalog.json';
import type {
  BoostDefinition,
  BoostKey,
  Catalog,
  CraftedSeason,
  GameItem,
  GameLevel,
} from './types';

// JSON imports widen string unions. scripts/buildCatalog.ts writes this file from a Catalog value.
export const catalog = catalogJson as Catalog;

const itemsById = new Map(catalog.items.map((item) => [item.gameId, item]));

export function findItem(gameId: number): GameItem | undefined {
  return itemsById.get(gameId);
}

export function getItem(gameId: number): GameItem {
  const item = itemsById.get(gameId);
  if (!item) {
    throw new Error(`gameId ${gameId} is not in the catalog`);
  }
  return item;
}

export function getItemName(gameId: number): string {
  return findItem(gameId)?.name ?? 'New item';
}

export function getFirstLevel(item: GameItem): number {
  return item.levels[0]?.level ?? 1;
}

/** Returns the highest level in the game, at any hall. */
export function getLastLevel(item: GameItem): number {
  return item.levels.at(-1)?.level ?? 1;
}

export function findLevel(item: GameItem, level: number): GameLevel | undefined {
  return item.levels[level - getFirstLevel(item)];
}

/** Returns the highest level that `hallLevel` allows, or 0 when the item is not available yet. */
export function getMaxLevel(item: GameItem, hallLevel: number): number {
  const lockedIndex = item.levels.findIndex((level) => level.thRequired > hallLevel);
  const allowedCount = lockedIndex === -1 ? item.levels.length : lockedIndex;
  return item.levels[allowedCount - 1]?.level ?? 0;
}

/** Returns the number of copies that `hallLevel` allows before merges. */
export function getCopyLimit(item: GameItem, hallLevel: number): number {
  if ((item.levels[0]?.thRequired ?? Infinity) > hallLevel) {
    return 0;
  }
  if (!item.countByHall) {
    return 1;
  }
  return item.countByHall[Math.min(hallLevel, item.countByHall.length) - 1] ?? 0;
}

export function getBoostDefinition(key: BoostKey): BoostDefinition {
  const definition = catalog.boosts.find((boost) => boost.key === key);
  if (!definition) {
    throw new Error(`boost key ${key} is not in the catalog`);
  }
  return definition;
}

export function findCraftedSeason(now: number): CraftedSeason | undefined {
  return catalog.craftedSeasons.find((season) => season.startsAt <= now && now < season.endsAt);
}
