import { postBackup } from '../../api/backupsApi';
import { listSnapshotIds } from '../../domain/backup/backupData';
import { createBackupDocument } from '../../storage/backup/backupFormat';
import {
  countDatabaseChanges,
  markSnapshotsSynced,
  readBackupData,
} from '../../storage/backup/backupRepository';
import { formatCount } from '../../utils/formatNumber';
import { hasErrorCode } from '../account/failureMessages';
import { sendSessionRequest } from '../account/sessionRequest';
import { commitChange } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { refreshBackupList } from './backupListThunks';
import {
  uploadAcknowledged,
  uploadEnded,
  uploadFailed,
  uploadProgressed,
  uploadStarted,
  type UploadAttempt,
} from './backupsSlice';

const READ_FAILURE_MESSAGE =
  'Your villages could not be read for the backup. Restart Buildkeep and try again.';

function uploadBackup(previous: UploadAttempt | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const { data, changeCount } = await database.runTransaction(async (connection) => ({
      data: await readBackupData(connection),
      changeCount: await countDatabaseChanges(connection),
    }));
    // The server keeps the first upload of an id. A retry reuses the id only for unchanged data.
    const backupId =
      previous?.changeCount === changeCount ? previous.backupId : services.createId();
    const backup = createBackupDocument(backupId, data);
    const result = await dispatch(
      sendSessionRequest((api) =>
        postBackup(api, backup, (fraction) => dispatch(uploadProgressed(fraction))),
      ),
    );
    if (!result.ok) {
      if (!hasErrorCode(result.failure, 'unauthorized')) {
        dispatch(uploadFailed({ backupId, changeCount, failure: result.failure }));
      }
      return;
    }
    dispatch(uploadAcknowledged(result.data));
    await dispatch(
      commitChange(async ({ connection }) => {
        await markSnapshotsSynced(connection, listSnapshotIds(data));
        return [];
      }),
    );
    dispatch(noticeShown({ message: `${formatCount(data.villages.length, 'village')} backed up` }));
    void dispatch(refreshBackupList());
  };
}

/** Does nothing while another upload is running. */
export function createBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { uploadFraction, failedUpload } = getState().account.backups;
    if (uploadFraction !== null) {
      return;
    }
    dispatch(uploadStarted());
    try {
      await dispatch(uploadBackup(failedUpload));
    } catch {
      dispatch(noticeShown({ message: READ_FAILURE_MESSAGE, isError: true }));
    } finally {
      dispatch(uploadEnded());
    }
  };
}
