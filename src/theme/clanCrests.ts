import anchor from '@iconify-icons/game-icons/anchor';
import bearHead from '@iconify-icons/game-icons/bear-head';
import crossedAxes from '@iconify-icons/game-icons/crossed-axes';
import dragonHead from '@iconify-icons/game-icons/dragon-head';
import eagleEmblem from '@iconify-icons/game-icons/eagle-emblem';
import lion from '@iconify-icons/game-icons/lion';
import oak from '@iconify-icons/game-icons/oak';
import oldLantern from '@iconify-icons/game-icons/old-lantern';
import owl from '@iconify-icons/game-icons/owl';
import raven from '@iconify-icons/game-icons/raven';
import stagHead from '@iconify-icons/game-icons/stag-head';
import vikingHelmet from '@iconify-icons/game-icons/viking-helmet';
import wolfHead from '@iconify-icons/game-icons/wolf-head';
import { applyOpacity, type Gradient } from './colors';
import type { GlyphData } from './glyphs/itemGlyphs';

// The two lengths are coprime, so every pair of color and glyph occurs.
const CREST_COLORS = [
  '#1F9A9A',
  '#C9413F',
  '#3B7FD0',
  '#7B5BD8',
  '#CF7522',
  '#2F9663',
  '#BD4483',
] as const;
const CREST_GLYPHS = [
  oldLantern,
  wolfHead,
  eagleEmblem,
  lion,
  bearHead,
  stagHead,
  raven,
  oak,
  anchor,
  dragonHead,
  crossedAxes,
  vikingHelmet,
  owl,
] as const;

export function getClanCrest(tag: string): { color: string; glyph: GlyphData } {
  const tagNumber = Number.parseInt(tag.slice(1), 36);
  return {
    color: CREST_COLORS[tagNumber % CREST_COLORS.length] ?? CREST_COLORS[0],
    glyph: CREST_GLYPHS[tagNumber % CREST_GLYPHS.length] ?? CREST_GLYPHS[0],
  };
}

/** The crest's color, fading out across a card. */
export function getClanGradient(tag: string): Gradient {
  const { color } = getClanCrest(tag);
  return [applyOpacity(color, 0.26), applyOpacity(color, 0)];
}
