import laurelsTrophy from '@iconify-icons/game-icons/laurels-trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HALL_LABELS } from '../../domain/catalog/labels';
import type { Base } from '../../domain/catalog/types';
import { applyOpacity, colors, type Gradient } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Glow } from '../Common/Glow';
import { Glyph } from '../Common/Glyph';

const GOLD_GRADIENT: Gradient = [
  applyOpacity(colors.warning, 0.22),
  applyOpacity(colors.warning, 0),
];

export function MaxedCard({ base, hallLevel }: { base: Base; hallLevel: number }): ReactElement {
  return (
    <Card gradient={GOLD_GRADIENT} style={layout.row}>
      <View aria-hidden style={[layout.centered, styles.trophy]}>
        <Glow color={colors.warning} />
        <Glyph glyph={laurelsTrophy} size={52} color={colors.warning} />
      </View>
      <View style={layout.fill}>
        <AppText variant="number" role="heading" color={colors.warning}>
          {HALL_LABELS[base]} {hallLevel} maxed
        </AppText>
        <AppText variant="secondary" color={colors.text}>
          Every permanent level of this hall is yours.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ trophy: { width: 68, height: 68 } });
