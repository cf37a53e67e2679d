import crossedSwords from '@iconify-icons/game-icons/crossed-swords';
import magicPotion from '@iconify-icons/game-icons/magic-potion';
import stoneCrafting from '@iconify-icons/game-icons/stone-crafting';
import woodenCrate from '@iconify-icons/game-icons/wooden-crate';
import type { Area } from '../../domain/catalog/areas';
import { catalog, findItem, getItemName } from '../../domain/catalog/catalog';
import type { GameItem, ItemKind } from '../../domain/catalog/types';
import { BUILDING_GLYPHS } from './buildingGlyphs';
import { HERO_GLYPHS } from './heroGlyphs';
import { TROOP_GLYPHS } from './troopGlyphs';

/** An icon of `@iconify-icons/game-icons`, drawn in a 512 by 512 view box. */
export interface GlyphData {
  body: string;
}

const GLYPHS_BY_NAME: Record<string, GlyphData> = {
  ...BUILDING_GLYPHS,
  ...TROOP_GLYPHS,
  ...HERO_GLYPHS,
};

const GLYPHS_BY_KIND: Partial<Record<ItemKind, GlyphData>> = {
  troop: crossedSwords,
  spell: magicPotion,
  module: stoneCrafting,
};

export const AREA_GLYPHS: Record<Area, GlyphData> = {
  heroes: HERO_GLYPHS['Barbarian King'],
  defenses: BUILDING_GLYPHS.Cannon,
  laboratory: BUILDING_GLYPHS.Laboratory,
  pets: HERO_GLYPHS['L.A.S.S.I'],
  army: BUILDING_GLYPHS.Barracks,
  resources: BUILDING_GLYPHS['Gold Storage'],
  traps: BUILDING_GLYPHS.Bomb,
  walls: BUILDING_GLYPHS.Wall,
};

const craftedDefenses = catalog.craftedSeasons.flatMap((season) => season.defenses);

/** A super troop uses its base troop's glyph, and a module its defense's. */
function getGlyphName(item: GameItem): string {
  const defense = craftedDefenses.find(({ gameId }) => gameId === item.craftedDefenseId);
  return defense?.name ?? getItemName(item.baseTroopId ?? item.gameId);
}

export function getItemGlyph(gameId: number): GlyphData {
  const item = findItem(gameId);
  if (!item) {
    return woodenCrate;
  }
  return GLYPHS_BY_NAME[getGlyphName(item)] ?? GLYPHS_BY_KIND[item.kind] ?? woodenCrate;
}
