import { z } from 'zod';
import { idSchema } from '../fields';

export const reminderSchema = z.object({
  id: idSchema,
  kind: z.enum(['builderFree', 'labFree', 'petFree', 'session']),
  /** Local time as HH:mm for a session; null for the other kinds. */
  time: z.iso.time({ precision: -1 }).nullable(),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
