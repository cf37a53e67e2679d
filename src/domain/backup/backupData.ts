import type { Clan } from '../clans/clan';
import type { Snapshot } from '../snapshots/snapshot';
import type { Village } from '../village/village';

export interface BackupVillage {
  village: Village;
  snapshots: Snapshot[];
  /** The village's rows in every other table, keyed by table name. */
  tables: Record<string, Record<string, unknown>[]>;
}

export type BackupData = { villages: BackupVillage[]; clans: Clan[] };

export function listSnapshotIds({ villages }: BackupData): string[] {
  return villages.flatMap(({ snapshots }) => snapshots.map(({ id }) => id));
}
