import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { Pill, type PillProps } from '../Common/Pill';

/** A pill on a dark base, which keeps its text contrast on any card gradient. */
export function SolidPill(props: PillProps): ReactElement {
  return (
    <View style={styles.base}>
      <Pill {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  base: { maxWidth: '100%', borderRadius: radii.pill, backgroundColor: colors.background },
});
