import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, groupGradients } from '../../theme/colors';
import type { GlyphData } from '../../theme/glyphs/itemGlyphs';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { GlyphTile } from '../Common/GlyphTile';

interface SignInHeadingProps {
  glyph: GlyphData;
  title: string;
  children: ReactNode;
}

/** Short enough to leave the input visible above the keyboard of a small phone. */
export function SignInHeading({ glyph, title, children }: SignInHeadingProps): ReactElement {
  return (
    <Card gradient={HIGHLIGHT_GRADIENT} style={styles.card}>
      <GlyphTile glyph={glyph} gradient={groupGradients.pet} size={56} />
      <View style={layout.fill}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.text}>
          {children}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 4 },
});
