import { z } from 'zod';
import { instantSchema } from '../fields';

export const clanSchema = z.object({
  tag: z.string(),
  name: z.string(),
  followed: z.boolean(),
  cachedJson: z.string(),
  fetchedAt: instantSchema,
});
export type Clan = z.infer<typeof clanSchema>;
