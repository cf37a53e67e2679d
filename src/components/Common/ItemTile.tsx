import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findItem } from '../../domain/catalog/catalog';
import { colors, groupGradients } from '../../theme/colors';
import { getItemGlyph } from '../../theme/glyphs/itemGlyphs';
import { AppText } from './AppText';
import { GlyphTile } from './GlyphTile';

interface ItemTileProps {
  /** An id outside the catalog gets a generic glyph. */
  gameId: number;
  size?: number;
  /** Shown in a badge when above 0. */
  level?: number;
  isMaxed?: boolean;
}

export const ItemTile = memo(function ItemTile({
  gameId,
  size,
  level = 0,
  isMaxed = false,
}: ItemTileProps): ReactElement {
  const gradient = groupGradients[findItem(gameId)?.group ?? 'equipment'];
  return (
    <View aria-hidden>
      <GlyphTile glyph={getItemGlyph(gameId)} gradient={gradient} size={size} />
      {level > 0 && (
        <View style={[styles.badge, isMaxed && styles.maxedBadge]}>
          <AppText
            variant="captionStrong"
            color={isMaxed ? colors.onAccent : colors.text}
            allowFontScaling={false}
          >
            {level}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  maxedBadge: { borderColor: colors.warning, backgroundColor: colors.warning },
});
