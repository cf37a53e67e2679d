import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../theme/colors';
import { createRange } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumber';
import { Icon } from './Icon';

const UNEARNED_COLOR = applyOpacity(colors.mutedText, 0.45);

interface StarRatingProps {
  starCount: number;
  maxStarCount?: number;
  size?: number;
}

export function StarRating({
  starCount,
  maxStarCount = 3,
  size = 16,
}: StarRatingProps): ReactElement {
  return (
    <View accessible role="img" aria-label={formatCount(starCount, 'star')} style={styles.row}>
      {createRange(Math.max(starCount, maxStarCount)).map((index) =>
        index < starCount ? (
          <Icon key={index} name="star" size={size} color={colors.warning} />
        ) : (
          <Icon key={index} name="star-outline" size={size} color={UNEARNED_COLOR} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
