import type { AchievementHistory, ReportedAchievement } from '../domain/achievements/achievement';
import { mergeAchievements } from '../domain/achievements/mergeAchievements';
import type { SqlConnection } from './database';
import { readRows } from './table';
import { achievementLogTable, achievementsTable } from './tables/profileTables';
import { replaceVillageRows, readVillageRows, upsertVillageRows } from './villageRows';

/** The log is sorted newest first. */
export async function readAchievementHistory(
  connection: SqlConnection,
  villageId: string,
): Promise<AchievementHistory> {
  const logClause = 'WHERE villageId = ? ORDER BY seenAt DESC, key, starNumber DESC';
  return {
    achievements: await readVillageRows(connection, achievementsTable, villageId),
    logEntries: await readRows(connection, achievementLogTable, logClause, [villageId]),
  };
}

/** Stores a profile's achievements and resolves to the number of stars added to the log. */
export async function recordAchievements(
  connection: SqlConnection,
  villageId: string,
  reports: ReportedAchievement[],
  seenAt: number,
): Promise<number> {
  const storedAchievements = await readVillageRows(connection, achievementsTable, villageId);
  const { achievements, logEntries } = mergeAchievements(storedAchievements, reports, seenAt);
  await replaceVillageRows(connection, achievementsTable, villageId, achievements);
  await upsertVillageRows(connection, achievementLogTable, villageId, logEntries);
  return logEntries.length;
}
