import type { ReactElement, ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
  type ImageSourcePropType,
} from 'react-native';
import { colors } from '../../theme/colors';
import type { GlyphData } from '../../theme/glyphs/itemGlyphs';
import { layout } from '../../theme/layout';
import { AppText } from './AppText';
import { Glow } from './Glow';
import { Glyph } from './Glyph';

const IMAGE_HEIGHT_RATIO = 0.25;

interface EmptyStateProps {
  image?: ImageSourcePropType;
  glyph?: GlyphData;
  color?: string;
  title: string;
  message: string;
  /** The actions that fill the screen. */
  children?: ReactNode;
}

export function EmptyState({
  image,
  glyph,
  color = colors.accentText,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {image !== undefined && (
        <Image
          aria-hidden
          source={image}
          resizeMode="contain"
          style={[styles.image, { height: height * IMAGE_HEIGHT_RATIO }]}
        />
      )}
      {glyph && (
        <View aria-hidden style={[layout.centered, styles.glyph]}>
          <Glow color={color} />
          <Glyph glyph={glyph} size={76} color={color} />
        </View>
      )}
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center" color={colors.mutedText} style={styles.message}>
        {message}
      </AppText>
      <View style={layout.cardStack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingVertical: 8 },
  image: { width: '100%', marginBottom: 8 },
  glyph: { alignSelf: 'center', width: 150, height: 140 },
  message: { marginBottom: 12, paddingHorizontal: 16 },
});
