import {
  snapshotSummarySchema,
  type Snapshot,
  type SnapshotSummary,
} from '../domain/snapshots/snapshot';
import type { SqlConnection } from './database';
import { decodeRow, defineTable, readRows } from './table';
import { snapshotsTable } from './tables/historyTables';

const summariesTable = defineTable(snapshotsTable.name, snapshotSummarySchema);
const SUMMARY_COLUMNS = Object.keys(snapshotSummarySchema.shape).join();
const BY_IDS_CLAUSE = 'WHERE villageId = ? AND id IN (SELECT value FROM json_each(?))';

/** Selects the village's snapshots without their bodies, newest first. */
export async function readSnapshotSummaries(
  connection: SqlConnection,
  villageId: string,
): Promise<SnapshotSummary[]> {
  const rows = await connection.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM snapshots WHERE villageId = ? ORDER BY takenAt DESC, rowid DESC`,
    [villageId],
  );
  return rows.map((row) => decodeRow(summariesTable, row));
}

/** Selects the snapshots with the given ids, oldest first. */
export function readSnapshots(
  connection: SqlConnection,
  villageId: string,
  snapshotIds: string[],
): Promise<Snapshot[]> {
  return readRows(connection, snapshotsTable, `${BY_IDS_CLAUSE} ORDER BY takenAt, rowid`, [
    villageId,
    JSON.stringify(snapshotIds),
  ]);
}

export async function deleteSnapshotRows(
  connection: SqlConnection,
  villageId: string,
  snapshotIds: string[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM snapshots ${BY_IDS_CLAUSE}`, [
    villageId,
    JSON.stringify(snapshotIds),
  ]);
}
