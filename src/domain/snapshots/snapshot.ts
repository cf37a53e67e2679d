import { z } from 'zod';
import { idSchema, instantSchema, levelSchema } from '../fields';
import { resolveState } from '../village/resolveState';
import { getHallLevel } from '../village/structures';
import type { VillageRecord } from '../village/villageRecord';
import { encodeSnapshotBody } from './snapshotCodec';

export const snapshotSchema = z.object({
  id: idSchema,
  takenAt: instantSchema,
  /** An `import` or `restore` snapshot holds the state before that event. */
  reason: z.enum(['import', 'manual', 'restore']),
  /** 0 for the empty village before its first import. */
  townHall: levelSchema,
  importUpdatedAt: instantSchema.nullable(),
  /** The timestamp of the export whose import this snapshot undoes. */
  nextExportAt: instantSchema.nullable(),
  cloudSynced: z.boolean(),
  /** The village's state at `takenAt`, from `encodeSnapshotBody`. */
  body: z.string(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotSummarySchema = snapshotSchema.omit({ body: true });
export type SnapshotSummary = z.infer<typeof snapshotSummarySchema>;

export function createSnapshot(
  record: VillageRecord,
  fields: Pick<Snapshot, 'id' | 'takenAt' | 'reason'>,
  nextExportAt: number | null = null,
): Snapshot {
  const state = resolveState(record.state, fields.takenAt);
  return {
    ...fields,
    townHall: getHallLevel(state, 'home'),
    importUpdatedAt: record.village.importUpdatedAt,
    nextExportAt,
    cloudSynced: false,
    body: encodeSnapshotBody(state),
  };
}
