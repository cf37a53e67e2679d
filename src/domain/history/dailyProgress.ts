import { z } from 'zod';

export const dailyProgressSchema = z.object({
  /** Local calendar day as yyyy-MM-dd. */
  date: z.iso.date(),
  percentHome: z.number().min(0).max(100),
  percentBuilder: z.number().min(0).max(100),
});
export type DailyProgress = z.infer<typeof dailyProgressSchema>;
