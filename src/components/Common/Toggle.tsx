import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { DISABLED_OPACITY, radii } from '../../theme/layout';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const DURATION_MS = 150;

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch that looks the same on both platforms. Android's own is not Material 3. */
export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={8}
      onPress={() => onChange(!value)}
      style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.mutedText },
  checkedThumb: { backgroundColor: colors.white },
  disabled: { opacity: DISABLED_OPACITY },
});
