import { listChangedDays, measureDays, type DailyProgress } from '../domain/history/dailyProgress';
import { getUndoneExportAt } from '../domain/history/observation';
import { hasBuildings } from '../domain/village/structures';
import type { StateChange } from '../domain/village/villageRecord';
import type { SqlConnection } from './database';
import { readRows } from './table';
import { dailyProgressTable } from './tables/historyTables';
import { upsertVillageRows } from './villageRows';

/** Selects the rows from `minDate` on in date order, after the last row that precedes them. */
export function readDailyProgress(
  connection: SqlConnection,
  villageId: string,
  minDate: string,
): Promise<DailyProgress[]> {
  const clause = `WHERE villageId = ?1 AND date >= COALESCE(
      (SELECT MAX(date) FROM dailyProgress WHERE villageId = ?1 AND date <= ?2), '')
    ORDER BY date`;
  return readRows(connection, dailyProgressTable, clause, [villageId, minDate]);
}

/** Selects the first of the latest days that are all based on the export of `importUpdatedAt`. */
async function readFirstDateOfImport(
  connection: SqlConnection,
  villageId: string,
  importUpdatedAt: number | null,
): Promise<string | undefined> {
  const clause = `WHERE villageId = ?1 AND date > COALESCE(
      (SELECT MAX(date) FROM dailyProgress WHERE villageId = ?1 AND importUpdatedAt IS NOT ?2), '')
    ORDER BY date LIMIT 1`;
  const [day] = await readRows(connection, dailyProgressTable, clause, [
    villageId,
    importUpdatedAt,
  ]);
  return day?.date;
}

async function replaceDays(
  connection: SqlConnection,
  villageId: string,
  firstDate: string,
  days: DailyProgress[],
): Promise<void> {
  await connection.runAsync('DELETE FROM dailyProgress WHERE villageId = ? AND date >= ?', [
    villageId,
    firstDate,
  ]);
  await upsertVillageRows(connection, dailyProgressTable, villageId, days);
}

export async function recordDailyProgress(
  connection: SqlConnection,
  change: StateChange,
): Promise<void> {
  const { before, after, changedAt } = change;
  const villageId = after.village.id;
  const undoesImportOrSetup =
    getUndoneExportAt(change) !== null ||
    (hasBuildings(before.state) && !hasBuildings(after.state));
  const undoneDate =
    undoesImportOrSetup &&
    (await readFirstDateOfImport(connection, villageId, before.village.importUpdatedAt));
  if (undoneDate) {
    return replaceDays(
      connection,
      villageId,
      undoneDate,
      measureDays(after, undoneDate, changedAt),
    );
  }
  const [lastDay] = await readRows(
    connection,
    dailyProgressTable,
    'WHERE villageId = ? ORDER BY date DESC LIMIT 1',
    [villageId],
  );
  const days = listChangedDays(change, lastDay);
  if (days[0]) {
    await replaceDays(connection, villageId, days[0].date, days);
  }
}
