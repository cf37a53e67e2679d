import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ProgressBar } from '../Common/ProgressBar';
import { Touchable } from '../Common/Touchable';

interface ProgressRowProps {
  tile: ReactNode;
  label: string;
  value: string;
  /** From 0 to 100. */
  percent: number;
  color: string;
  onPress: () => void;
}

export function ProgressRow({
  tile,
  label,
  value,
  percent,
  color,
  onPress,
}: ProgressRowProps): ReactElement {
  const isMaxed = percent === 100;
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.row}>
      {tile}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText style={layout.fill}>{label}</AppText>
          {isMaxed && <Icon name="crown" size={16} color={colors.warning} />}
          <AppText variant="strong" color={isMaxed ? colors.warning : colors.text}>
            {value}
          </AppText>
        </View>
        <ProgressBar fraction={percent / 100} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44, marginVertical: -3 },
  content: { flex: 1, gap: 4 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
