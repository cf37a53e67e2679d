import { z } from 'zod';
import { instantSchema } from '../fields';

export const achievementSchema = z.object({
  key: z.string(),
  stars: z.int().min(0),
  value: z.int(),
  target: z.int(),
  completedAt: instantSchema.nullable(),
});
export type Achievement = z.infer<typeof achievementSchema>;
