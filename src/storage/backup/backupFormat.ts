import { z } from 'zod';
import type { Backup } from '../../api/backupsApi';
import { listSnapshotIds, type BackupData } from '../../domain/backup/backupData';
import { VILLAGE_TABLES } from '../tables';
import { snapshotsTable } from '../tables/historyTables';
import { clansTable } from '../tables/profileTables';
import { villagesTable } from '../tables/recordTables';

/** Increase this with every migration, so that an older app refuses data that it would drop. */
export const BACKUP_FORMAT_VERSION = 1;

/** The tables of `BackupVillage.tables`. */
export const BACKUP_TABLES = VILLAGE_TABLES.filter((table) => table !== snapshotsTable);

export type BackupResult = { ok: true; data: BackupData } | { ok: false; message: string };

/** Decoding thousands of snapshot bodies would take many seconds, so only their syntax is checked. */
function isJsonText(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

function areVillagesDistinct({ villages }: BackupData): boolean {
  return (['id', 'playerTag'] as const).every(
    (field) => new Set(villages.map(({ village }) => village[field])).size === villages.length,
  );
}

const envelopeSchema = z.object({ formatVersion: z.int().min(1), data: z.unknown() });

const backupVillageSchema = z.object({
  village: villagesTable.schema,
  snapshots: z.array(snapshotsTable.schema.refine(({ body }) => isJsonText(body))),
  tables: z.object(
    Object.fromEntries(BACKUP_TABLES.map(({ name, schema }) => [name, z.array(schema)])),
  ),
});

const backupDataSchema = z
  .object({ villages: z.array(backupVillageSchema), clans: z.array(clansTable.schema) })
  .refine(areVillagesDistinct);

export function createBackupDocument(id: string, data: BackupData): Backup {
  const villages = data.villages.map(({ village: { name, townHall } }) => ({ name, townHall }));
  return {
    id,
    formatVersion: BACKUP_FORMAT_VERSION,
    summary: {
      villageCount: villages.length,
      snapshotCount: listSnapshotIds(data).length,
      villages,
    },
    data,
  };
}

export function parseBackup(document: unknown): BackupResult {
  const envelope = envelopeSchema.safeParse(document).data;
  if (envelope && envelope.formatVersion > BACKUP_FORMAT_VERSION) {
    return { ok: false, message: 'Update Buildkeep to restore this. A newer version made it.' };
  }
  const { data } = backupDataSchema.safeParse(envelope?.data);
  return data
    ? { ok: true, data }
    : { ok: false, message: 'This backup is damaged. Choose another one.' };
}
