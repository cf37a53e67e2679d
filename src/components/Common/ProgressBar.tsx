import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { colors } from '../../theme/colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = colors.accent }: ProgressBarProps): ReactElement {
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.background, overflow: 'hidden' },
  fill: { height: 6, borderRadius: 3 },
});
