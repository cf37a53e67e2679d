import Constants from 'expo-constants';
import { z } from 'zod';

/** Returns the server address that app.config.ts read from `API_URL` at build time. */
export function getApiUrl(): string {
  return z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra).apiUrl;
}
