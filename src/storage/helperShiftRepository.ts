import {
  excludeKnownShifts,
  listRecordShifts,
  listReportedShifts,
  type HelperShift,
} from '../domain/history/helperShiftLog';
import { getUndoneExportAt } from '../domain/history/observation';
import type { Mission } from '../domain/missions/mission';
import type { StateChange, VillageRecord } from '../domain/village/villageRecord';
import { HELPER_COOLDOWN_MS } from '../domain/workers/helperShifts';
import type { SqlConnection } from './database';
import { readRows } from './table';
import { helperShiftsTable } from './tables/historyTables';
import { upsertVillageRows } from './villageRows';

/** Selects the stored shifts that can equal a shift that starts at or after `startsAt`. */
function readShifts(
  connection: SqlConnection,
  villageId: string,
  startsAt: number,
): Promise<HelperShift[]> {
  const clause = 'WHERE villageId = ? AND workDayEndsAt > ? ORDER BY rowid';
  return readRows(connection, helperShiftsTable, clause, [
    villageId,
    startsAt - HELPER_COOLDOWN_MS,
  ]);
}

export async function recordHelperShifts(
  connection: SqlConnection,
  change: StateChange,
): Promise<void> {
  const villageId = change.after.village.id;
  const undoneExportAt = getUndoneExportAt(change);
  if (undoneExportAt !== null) {
    await connection.runAsync(
      'DELETE FROM helperShifts WHERE villageId = ? AND importUpdatedAt = ?',
      [villageId, undoneExportAt],
    );
  }
  const reported = listReportedShifts(change);
  if (reported.length > 0) {
    const stored = await readShifts(
      connection,
      villageId,
      Math.min(...reported.map((shift) => shift.startsAt)),
    );
    await upsertVillageRows(
      connection,
      helperShiftsTable,
      villageId,
      excludeKnownShifts(reported, stored),
    );
  }
}

/** Counts the stored shifts, and those of the current state, that started during the mission. */
export async function countHelperShifts(
  connection: SqlConnection,
  record: VillageRecord,
  mission: Mission,
  now: number,
): Promise<number> {
  const stored = await readShifts(connection, record.village.id, mission.startsAt);
  const candidates = [...stored, ...listRecordShifts(record, now)].filter(
    ({ startsAt }) => startsAt < mission.endsAt,
  );
  return excludeKnownShifts(candidates, []).filter(({ startsAt }) => startsAt >= mission.startsAt)
    .length;
}
