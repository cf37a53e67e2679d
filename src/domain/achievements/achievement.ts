import { z } from 'zod';
import { instantSchema } from '../fields';

const starCountSchema = z.int().min(0).max(10);

export const reportedAchievementSchema = z.object({
  key: z.string(),
  name: z.string(),
  description: z.string(),
  base: z.enum(['home', 'builder', 'capital']),
  stars: starCountSchema,
  value: z.int(),
  /** The next star's threshold, or the last one's once complete. */
  target: z.int(),
});
export type ReportedAchievement = z.infer<typeof reportedAchievementSchema>;

export const achievementSchema = reportedAchievementSchema.extend({
  /** Null while pending, and when it was already complete at its first refresh. */
  completedAt: instantSchema.nullable(),
});
export type Achievement = z.infer<typeof achievementSchema>;

/** One star, dated by the refresh that first showed it. The game reports no dates. */
export const achievementLogEntrySchema = z.object({
  key: z.string(),
  name: z.string(),
  starNumber: starCountSchema,
  seenAt: instantSchema,
});
export type AchievementLogEntry = z.infer<typeof achievementLogEntrySchema>;

export interface AchievementHistory {
  achievements: Achievement[];
  logEntries: AchievementLogEntry[];
}

/** Stars do not decide this: some achievements are complete with one. */
export function isAchievementComplete({ value, target }: ReportedAchievement): boolean {
  return value >= target;
}

/** Returns the progress towards the next star, from 0 to 1. */
export function getAchievementFraction(achievement: ReportedAchievement): number {
  if (isAchievementComplete(achievement)) {
    return 1;
  }
  return achievement.value > 0 ? achievement.value / achievement.target : 0;
}

/** Lists the incomplete achievements, nearest to their next star first. */
export function listPendingAchievements(achievements: Achievement[]): Achievement[] {
  return achievements
    .filter((achievement) => !isAchievementComplete(achievement))
    .sort(
      (first, second) =>
        getAchievementFraction(second) - getAchievementFraction(first) ||
        first.target - second.target,
    );
}
