import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one interval, so countdowns change together. */
function subscribeToTick(listener: () => void): () => void {
  listeners.add(listener);
  interval ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
      interval = undefined;
    }
  };
}

/** Evaluates `getValue` every second and re-renders the caller only when the value changes. */
export function useTickingValue<Value extends string | number | boolean>(
  getValue: (now: number) => Value,
): Value {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToTick, () => getValue(getNow()));
}
