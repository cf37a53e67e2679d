import type { VillageExport } from '../../domain/import/convertExport';
import { getImportedState } from '../../domain/import/importPreview';
import { parseVillageExport } from '../../domain/import/parseVillageExport';
import { RefusalError } from '../../domain/RefusalError';
import { createSnapshot, type Snapshot } from '../../domain/snapshots/snapshot';
import { decodeSnapshotBody } from '../../domain/snapshots/snapshotCodec';
import { getHallLevels } from '../../domain/village/structures';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { readRows } from '../../storage/table';
import { snapshotsTable } from '../../storage/tables/historyTables';
import { upsertVillageRows } from '../../storage/villageRows';
import { selectIsVillageActive } from '../account/villageAccess';
import { commitChange, type WriteContext } from '../commitChange';
import { updatePreferences } from '../preferencesSlice';
import type { AppThunk } from '../types';
import { changeVillage, getWritableRecord, writeVillageEdit } from './changeVillage';
import { selectVillageRecordByTag } from './villageSelectors';
import { villageAdded } from './villagesSlice';
import { insertVillage } from './villageThunks';

export async function saveSnapshot(
  { connection, now, createId }: WriteContext,
  record: VillageRecord,
  reason: Snapshot['reason'],
  nextExportAt?: number,
): Promise<void> {
  const snapshot = createSnapshot(record, { id: createId(), takenAt: now, reason }, nextExportAt);
  await upsertVillageRows(connection, snapshotsTable, record.village.id, [snapshot]);
}

/**
 * Applies an export to the village with its tag, which is added as `newName` if it is missing.
 * Resolves to the village's id, or to null when nothing changed.
 */
export function applyImport(
  villageExport: VillageExport,
  newName = '',
): AppThunk<Promise<string | null>> {
  const { playerTag, exportedAt } = villageExport;
  const writeImport = commitChange(async (context) => {
    const existing = selectVillageRecordByTag(context.state, playerTag);
    const record = existing
      ? getWritableRecord(context.state, existing.village.id)
      : await insertVillage(context, playerTag, newName);
    await saveSnapshot(context, record, 'import', exportedAt);
    const actions = await writeVillageEdit(context, record, {
      patch: {
        village: { ...record.village, importUpdatedAt: exportedAt },
        state: getImportedState(record, villageExport),
      },
      message: `${record.village.name} imported`,
      source: 'import',
    });
    return existing ? actions : [villageAdded(record), ...actions];
  });

  return async (dispatch, getState) => {
    const isApplied = await dispatch(writeImport);
    const record = selectVillageRecordByTag(getState(), playerTag);
    if (!isApplied || !record) {
      return null;
    }
    await dispatch(updatePreferences({ selectedVillageId: record.village.id }));
    return record.village.id;
  };
}

/** Returns the village to the snapshot that was taken before its last import. */
export function undoLastImport(villageId: string): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, async (record, context) => {
    const clause =
      'WHERE villageId = ? AND nextExportAt = ? ORDER BY takenAt DESC, rowid DESC LIMIT 1';
    const [snapshot] = await readRows(context.connection, snapshotsTable, clause, [
      villageId,
      record.village.importUpdatedAt,
    ]);
    if (!snapshot) {
      throw new RefusalError('The snapshot from before that import was deleted.');
    }
    await saveSnapshot(context, record, 'restore');
    const state = decodeSnapshotBody(snapshot.body);
    const { importUpdatedAt } = snapshot;
    return {
      patch: { state, village: { ...record.village, importUpdatedAt, ...getHallLevels(state) } },
      message: 'Last import undone',
      source: 'undo',
    };
  });
}

/** Reads the clipboard when Import on open is enabled, for a newer export of an active village. */
export function findNewerClipboardExport(): AppThunk<Promise<VillageExport | null>> {
  return async (_dispatch, getState, { services }) => {
    if (!getState().preferences.importOnOpen) {
      return null;
    }
    const result = parseVillageExport(await services.readClipboard().catch(() => ''));
    if (!result.ok) {
      return null;
    }
    const { villageExport } = result;
    const village = selectVillageRecordByTag(getState(), villageExport.playerTag)?.village;
    if (!village || !selectIsVillageActive(getState(), village.id)) {
      return null;
    }
    return villageExport.exportedAt > (village.importUpdatedAt ?? 0) ? villageExport : null;
  };
}
