import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { Gradient } from '../../theme/colors';
import type { GlyphData } from '../../theme/glyphs/itemGlyphs';
import { layout } from '../../theme/layout';
import { Glyph } from './Glyph';

interface GlyphTileProps {
  glyph: GlyphData;
  gradient: Gradient;
  size?: number;
}

export function GlyphTile({ glyph, gradient, size = 48 }: GlyphTileProps): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[layout.centered, { width: size, height: size, borderRadius: size / 4 }]}
    >
      <Glyph glyph={glyph} size={(size * 2) / 3} />
    </LinearGradient>
  );
}
