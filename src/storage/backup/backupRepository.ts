import type { BackupData, BackupVillage } from '../../domain/backup/backupData';
import type { Clan } from '../../domain/clans/clan';
import type { SqlConnection } from '../database';
import { readRows, upsertRows } from '../table';
import { HISTORY_TABLES, snapshotsTable } from '../tables/historyTables';
import { clansTable } from '../tables/profileTables';
import { villagesTable } from '../tables/recordTables';
import { replaceVillageRows, readVillageRows, upsertVillageRows } from '../villageRows';
import { BACKUP_TABLES } from './backupFormat';

export async function readBackupData(connection: SqlConnection): Promise<BackupData> {
  const villages: BackupVillage[] = [];
  for (const village of await readRows(connection, villagesTable)) {
    const tables: BackupVillage['tables'] = {};
    for (const table of BACKUP_TABLES) {
      tables[table.name] = await readVillageRows(connection, table, village.id);
    }
    const snapshots = await readVillageRows(connection, snapshotsTable, village.id);
    villages.push({ village, snapshots, tables });
  }
  return { villages, clans: await readRows(connection, clansTable) };
}

/** Counts the rows written since the connection opened. An equal count means unchanged data. */
export async function countDatabaseChanges(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync('SELECT total_changes() AS changeCount', []);
  return Number(row?.changeCount);
}

/** A snapshot never changes, so one that the device already has is not written again. */
async function insertMissingSnapshots(
  connection: SqlConnection,
  { village, snapshots }: BackupVillage,
): Promise<void> {
  const rows = await connection.getAllAsync('SELECT id FROM snapshots WHERE villageId = ?', [
    village.id,
  ]);
  const storedIds = new Set(rows.map(({ id }) => id));
  const missing = snapshots.filter(({ id }) => !storedIds.has(id));
  await upsertVillageRows(connection, snapshotsTable, village.id, missing);
}

export async function writeBackupVillage(
  connection: SqlConnection,
  source: BackupVillage,
): Promise<void> {
  await upsertRows(connection, villagesTable, [source.village]);
  await insertMissingSnapshots(connection, source);
  for (const table of BACKUP_TABLES) {
    const writeRows = HISTORY_TABLES.includes(table) ? upsertVillageRows : replaceVillageRows;
    await writeRows(connection, table, source.village.id, source.tables[table.name] ?? []);
  }
}

/** A clan that the device already follows keeps its own cache. */
export async function writeBackupClans(connection: SqlConnection, clans: Clan[]): Promise<void> {
  const followedClans = await readRows(connection, clansTable, 'WHERE followed = 1');
  const otherClans = clans.filter((clan) => !followedClans.some(({ tag }) => tag === clan.tag));
  await upsertRows(connection, clansTable, otherClans);
}

export async function markSnapshotsSynced(
  connection: SqlConnection,
  snapshotIds: string[],
): Promise<void> {
  await connection.runAsync(
    `UPDATE snapshots SET cloudSynced = 1
     WHERE cloudSynced = 0 AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(snapshotIds)],
  );
}

export async function markSnapshotsUnsynced(
  connection: SqlConnection,
  lastBackupAt: number,
): Promise<void> {
  await connection.runAsync('UPDATE snapshots SET cloudSynced = 0 WHERE takenAt > ?', [
    lastBackupAt,
  ]);
}
