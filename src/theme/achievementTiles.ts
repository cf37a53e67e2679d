import axeInStump from '@iconify-icons/game-icons/axe-in-stump';
import castle from '@iconify-icons/game-icons/castle';
import crossedSwords from '@iconify-icons/game-icons/crossed-swords';
import drop from '@iconify-icons/game-icons/drop';
import present from '@iconify-icons/game-icons/present';
import starMedal from '@iconify-icons/game-icons/star-medal';
import towerFall from '@iconify-icons/game-icons/tower-fall';
import trophyCup from '@iconify-icons/game-icons/trophy-cup';
import twoCoins from '@iconify-icons/game-icons/two-coins';
import { groupGradients, type Gradient } from './colors';
import type { GlyphData } from './glyphs/itemGlyphs';

interface AchievementTile {
  glyph: GlyphData;
  gradient: Gradient;
}

const { army, dark, defense, elixir, hero, pet, resource, spell, squad, wall } = groupGradients;

/** The game gives achievements no category, so words of the name pick the tile. First match wins. */
const TILE_RULES: [namePattern: RegExp, glyph: GlyphData, gradient: Gradient][] = [
  [/Gold|Coffers|Wealth|Capitalism/, twoCoins, resource],
  [/Elixir/, drop, elixir],
  [/Heist/, drop, dark],
  [/Friend|Shar(er|ing)|Clanmate/, present, squad],
  [/War |Conqueror|Goblins|Slayer/, crossedSwords, hero],
  [/League|Victory|Champion/, trophyCup, spell],
  [/Tidy/, axeInStump, army],
  [/Bust|Mauler|Masher|Crusher|erminator|Finisher|Trampler|Humiliator/, towerFall, defense],
  [/Firefighter|Artillery|Shattered|Un-Build|Nightmare|Not So Easy/, towerFall, defense],
  [/Bigger|Builder|Engineering|Gear|Unbreakable|Supercharger|Crafting/, castle, wall],
];

export function getAchievementTile(name: string): AchievementTile {
  const [, glyph = starMedal, gradient = pet] =
    TILE_RULES.find(([namePattern]) => namePattern.test(name)) ?? [];
  return { glyph, gradient };
}
