import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '3000';

/**
 * The server runs on the computer that serves the bundle, so a phone finds it without setup. In a
 * browser, `?apiPort=` selects another port.
 */
export function getDevApiUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `http://${bundleUrl.hostname}:${bundleUrl.searchParams.get('apiPort') ?? DEFAULT_API_PORT}`;
}
