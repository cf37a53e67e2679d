import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import { colors } from '../../theme/colors';
import type { GlyphData } from '../../theme/glyphs/itemGlyphs';

interface GlyphProps {
  glyph: GlyphData;
  size: number;
  color?: string;
}

export function Glyph({ glyph, size, color = colors.white }: GlyphProps): ReactElement {
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 512 512">${glyph.body}</svg>`}
      width={size}
      height={size}
      color={color}
    />
  );
}
