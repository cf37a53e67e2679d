import clockwork from '@iconify-icons/game-icons/clockwork';
import fizzingFlask from '@iconify-icons/game-icons/fizzing-flask';
import heartBottle from '@iconify-icons/game-icons/heart-bottle';
import hotMeal from '@iconify-icons/game-icons/hot-meal';
import meat from '@iconify-icons/game-icons/meat';
import potionBall from '@iconify-icons/game-icons/potion-ball';
import standingPotion from '@iconify-icons/game-icons/standing-potion';
import type { Base, BoostKey } from '../../domain/catalog/types';
import { groupGradients, type Gradient } from '../../theme/colors';
import type { GlyphData } from '../../theme/glyphs/itemGlyphs';

export const POTION_KEYS: Record<Base, [BoostKey, ...BoostKey[]]> = {
  home: [
    'builderPotion',
    'researchPotion',
    'petPotion',
    'resourcePotion',
    'builderBite',
    'studySoup',
  ],
  builder: ['clockTowerPotion'],
};

interface PotionOption {
  label: string;
  glyph: GlyphData;
  gradient: Gradient;
}

export const POTION_OPTIONS: Record<BoostKey, PotionOption> = {
  builderPotion: { label: 'Builder', glyph: potionBall, gradient: groupGradients.spell },
  researchPotion: { label: 'Research', glyph: fizzingFlask, gradient: groupGradients.elixir },
  petPotion: { label: 'Pet', glyph: heartBottle, gradient: groupGradients.pet },
  resourcePotion: { label: 'Resource', glyph: standingPotion, gradient: groupGradients.resource },
  builderBite: { label: 'Builder Bite', glyph: meat, gradient: groupGradients.defense },
  studySoup: { label: 'Study Soup', glyph: hotMeal, gradient: groupGradients.hero },
  clockTowerPotion: { label: 'Clock Tower', glyph: clockwork, gradient: groupGradients.army },
};
