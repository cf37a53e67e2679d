import { z } from 'zod';
import { idSchema, instantSchema, levelSchema } from '../fields';

export const PLAYSTYLES = ['farming', 'war', 'trophy', 'balanced'] as const;
export type Playstyle = (typeof PLAYSTYLES)[number];

export const MAX_NAME_LENGTH = 30;

export const villageSchema = z.object({
  id: idSchema,
  playerTag: z.string().regex(/^#[0-9A-Z]{3,12}$/),
  name: z.string().min(1),
  /** Hall levels at the last write; 0 until an import, a manual setup or a profile supplies them. */
  townHall: levelSchema,
  builderHall: levelSchema,
  playstyle: z.enum(PLAYSTYLES),
  active: z.boolean(),
  clanTag: z.string().nullable(),
  clanName: z.string().nullable(),
  profileUpdatedAt: instantSchema.nullable(),
  /** The `timestamp` of the last applied export. */
  importUpdatedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Village = z.infer<typeof villageSchema>;
