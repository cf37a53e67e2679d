import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { War } from '../../domain/clans/war';
import { colors } from '../../theme/colors';
import { textStyles } from '../../theme/typography';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';

interface WarScoreProps {
  war: War;
  variant: 'hero' | 'tabTitle' | 'title' | 'number';
}

export function WarScore({ war: { clan, opponent }, variant }: WarScoreProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${formatCount(clan.stars, 'star')} to ${opponent.stars}`}
      style={styles.score}
    >
      <AppText variant={variant} maxFontSizeMultiplier={1.1}>
        {clan.stars}
      </AppText>
      <Icon name="star" size={8 + textStyles[variant].fontSize * 0.42} color={colors.warning} />
      <AppText variant={variant} maxFontSizeMultiplier={1.1}>
        {opponent.stars}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ score: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
