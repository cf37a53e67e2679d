import { z } from 'zod';
import type { KeyValueStorage } from '../services/services';
import { readStoredValue, writeStoredValue } from './storedValue';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  hasOnboarded: z.boolean().default(false),
  selectedVillageId: z.string().nullable().default(null),
  importOnOpen: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return (
    (await readStoredValue(storage, PREFERENCES_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES
  );
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return writeStoredValue(storage, PREFERENCES_KEY, preferences);
}
