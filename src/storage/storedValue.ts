import type { z } from 'zod';
import type { KeyValueStorage } from '../services/services';

/** Returns null for a missing or unreadable value, so that a setting never blocks the start. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
