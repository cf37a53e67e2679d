import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { formatPercent } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { ProgressBar } from '../Common/ProgressBar';

export function TransferProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = formatPercent(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={percent}
      style={styles.progress}
    >
      <View style={layout.spreadRow}>
        <AppText variant="label">{label}…</AppText>
        <AppText variant="strong">{percent}</AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: 8, minHeight: 64 },
});
