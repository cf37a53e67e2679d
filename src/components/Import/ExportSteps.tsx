import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../theme/colors';
import { layout, radii, TINT_OPACITY } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';

const STEPS = [
  'In the game, open Settings, then More Settings',
  'Under Data Export, tap Copy',
  'Come back here and paste',
];

export function ExportSteps(): ReactElement {
  return (
    <Card style={layout.cardStack}>
      {STEPS.map((step, index) => (
        <View key={step} style={layout.row}>
          <View style={[layout.centered, styles.number]}>
            <AppText variant="secondaryStrong" color={colors.accentText} allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText variant="secondary" color={colors.text} style={layout.fill}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, TINT_OPACITY),
  },
});
