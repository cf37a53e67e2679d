import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onForeground` each time the app returns from the background. The `inactive` state that iOS
 * enters for a system prompt does not count, so a callback that opens a prompt cannot loop.
 */
export function useForegroundEffect(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') {
        wasInBackground = true;
      } else if (status === 'active' && wasInBackground) {
        wasInBackground = false;
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
