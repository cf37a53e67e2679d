import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { createRange } from '../../utils/collections';

interface VillageMeterProps {
  activeCount: number;
  villageLimit: number;
}

/** One segment for each village of the limit. Decorative: the text beside it states the count. */
export function VillageMeter({ activeCount, villageLimit }: VillageMeterProps): ReactElement {
  return (
    <View aria-hidden style={styles.meter}>
      {createRange(villageLimit).map((index) => (
        <View key={index} style={[styles.segment, index < activeCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.background },
  filled: { backgroundColor: colors.accent },
});
