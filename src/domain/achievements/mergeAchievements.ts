import { createRange } from '../../utils/collections';
import {
  isAchievementComplete,
  type Achievement,
  type AchievementHistory,
  type AchievementLogEntry,
  type ReportedAchievement,
} from './achievement';

function mergeAchievement(
  stored: Achievement | undefined,
  reported: ReportedAchievement,
  seenAt: number,
): Achievement {
  // The game never takes a star away, so a report with fewer stars is outdated.
  if (stored && reported.stars < stored.stars) {
    return stored;
  }
  if (!stored || !isAchievementComplete(reported)) {
    return { ...reported, completedAt: null };
  }
  return { ...reported, completedAt: isAchievementComplete(stored) ? stored.completedAt : seenAt };
}

/** Stars that an achievement has at its first refresh were earned on an unknown day. */
function listNewStars(
  stored: Achievement | undefined,
  { key, name, stars }: ReportedAchievement,
  seenAt: number,
): AchievementLogEntry[] {
  if (!stored || stars <= stored.stars) {
    return [];
  }
  return createRange(stars - stored.stars).map((index) => ({
    key,
    name,
    starNumber: stored.stars + index + 1,
    seenAt,
  }));
}

/** Returns the achievements to store and the entries to add to the log. */
export function mergeAchievements(
  storedAchievements: Achievement[],
  reports: ReportedAchievement[],
  seenAt: number,
): AchievementHistory {
  const storedByKey = new Map(storedAchievements.map((stored) => [stored.key, stored]));
  return {
    achievements: reports.map((report) =>
      mergeAchievement(storedByKey.get(report.key), report, seenAt),
    ),
    logEntries: reports.flatMap((report) =>
      listNewStars(storedByKey.get(report.key), report, seenAt),
    ),
  };
}
