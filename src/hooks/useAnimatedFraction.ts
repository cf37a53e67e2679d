import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const DURATION_MS = 500;

/** Animates from 0 to `fraction`, clamped to 0..1. Reanimated skips this under reduced motion. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animated = useSharedValue(0);
  useEffect(() => {
    animated.set(withTiming(Math.min(1, Math.max(0, fraction)), { duration: DURATION_MS }));
  }, [animated, fraction]);
  return animated;
}
