import { fetchBackupList, sendBackupDeletion, type BackupEntry } from '../../api/backupsApi';
import { markSnapshotsUnsynced } from '../../storage/backup/backupRepository';
import { describeFailure } from '../account/failureMessages';
import { sendSessionRequest } from '../account/sessionRequest';
import { commitChange } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { selectVillageRecords } from '../villages/villageSelectors';
import { backupDeleted, listFailed, listReceived } from './backupsSlice';

export function refreshBackupList(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(sendSessionRequest(fetchBackupList));
    dispatch(result.ok ? listReceived(result.data) : listFailed(result.failure));
  };
}

/** Resolves to the account's latest backup when the device has no villages. */
export function findBackupToOffer(): AppThunk<Promise<BackupEntry | undefined>> {
  return async (dispatch, getState) => {
    if (selectVillageRecords(getState()).length > 0) {
      return undefined;
    }
    await dispatch(refreshBackupList());
    return getState().account.backups.list?.backups[0];
  };
}

/** Clears `cloudSynced` on the snapshots that are newer than all of `remainingBackups`. */
export function resetCloudSynced(remainingBackups: BackupEntry[]): AppThunk<Promise<boolean>> {
  return commitChange(async ({ connection }) => {
    const lastBackupAt = Math.max(0, ...remainingBackups.map(({ createdAt }) => createdAt));
    await markSnapshotsUnsynced(connection, lastBackupAt);
    return [];
  });
}

export function deleteBackup(backupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const result = await dispatch(sendSessionRequest((api) => sendBackupDeletion(api, backupId)));
    if (!result.ok) {
      dispatch(noticeShown({ message: describeFailure(result.failure), isError: true }));
      return;
    }
    dispatch(backupDeleted(backupId));
    dispatch(noticeShown({ message: 'Backup deleted' }));
    await dispatch(resetCloudSynced(getState().account.backups.list?.backups ?? []));
  };
}
