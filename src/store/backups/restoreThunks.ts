import { fetchBackup, type BackupEntry, type ProgressListener } from '../../api/backupsApi';
import { listSnapshotIds, type BackupData } from '../../domain/backup/backupData';
import { createRestorePreview, type RestoredVillage } from '../../domain/backup/restorePreview';
import { parseBackup, type BackupResult } from '../../storage/backup/backupFormat';
import {
  markSnapshotsSynced,
  writeBackupClans,
  writeBackupVillage,
} from '../../storage/backup/backupRepository';
import { loadVillageRecords } from '../../storage/villageRepository';
import { formatCount } from '../../utils/formatNumber';
import { describeFailure } from '../account/failureMessages';
import { sendSessionRequest } from '../account/sessionRequest';
import { selectFreeSlotCount } from '../account/villageAccess';
import { loadClans } from '../clans/loadClans';
import { commitChange, type WriteContext } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { saveSnapshot } from '../villages/importThunks';
import { selectVillageRecord, selectVillageRecords } from '../villages/villageSelectors';
import { villagesLoaded } from '../villages/villagesSlice';

export function downloadBackup(
  entry: BackupEntry,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): AppThunk<Promise<BackupResult>> {
  return async (dispatch) => {
    const result = await dispatch(
      sendSessionRequest((api) => fetchBackup(api, entry, onProgress, signal)),
    );
    return result.ok
      ? parseBackup(result.data)
      : { ok: false, message: describeFailure(result.failure) };
  };
}

async function restoreVillage(
  context: WriteContext,
  { source, replaced, active }: RestoredVillage,
): Promise<void> {
  const replacedRecord = replaced && selectVillageRecord(context.state, replaced.id);
  if (replacedRecord) {
    await saveSnapshot(context, replacedRecord, 'restore');
  }
  const isIdTaken = selectVillageRecord(context.state, source.village.id) !== undefined;
  const id = replaced?.id ?? (isIdTaken ? context.createId() : source.village.id);
  await writeBackupVillage(context.connection, {
    ...source,
    village: { ...source.village, id, active },
  });
}

/** Applies `data` in one transaction. */
export function restoreBackup(data: BackupData): AppThunk<Promise<boolean>> {
  const writeBackup = commitChange(async (context) => {
    const { connection, state } = context;
    const localVillages = selectVillageRecords(state).map(({ village }) => village);
    const { restored } = createRestorePreview(data, localVillages, selectFreeSlotCount(state));
    for (const village of restored) {
      await restoreVillage(context, village);
    }
    await writeBackupClans(connection, data.clans);
    await markSnapshotsSynced(connection, listSnapshotIds(data));
    return [
      villagesLoaded(await loadVillageRecords(connection)),
      noticeShown({ message: `${formatCount(restored.length, 'village')} restored` }),
    ];
  });

  return async (dispatch) => {
    const isRestored = await dispatch(writeBackup);
    if (isRestored) {
      await dispatch(loadClans());
    }
    return isRestored;
  };
}
