import { z } from 'zod';
import { reportedAchievementSchema } from '../achievements/achievement';
import { BASES } from '../catalog/types';
import { instantSchema, levelSchema } from '../fields';

export const profileSchema = z.object({
  tag: z.string(),
  name: z.string(),
  townHall: levelSchema,
  builderHall: levelSchema,
  clan: z.object({ tag: z.string(), name: z.string() }).nullable(),
  units: z.array(z.object({ name: z.string(), base: z.enum(BASES), level: levelSchema })),
  achievements: z.array(reportedAchievementSchema),
  /** By the server's clock, so it compares with an export's timestamp whatever the phone's says. */
  fetchedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
