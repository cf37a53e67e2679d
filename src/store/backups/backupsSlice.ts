import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BackupEntry, BackupList } from '../../api/backupsApi';
import type { ApiFailure } from '../../api/client';
import { sessionEnded, sessionStarted } from '../account/sessionSlice';

export interface UploadAttempt {
  backupId: string;
  /** From `countDatabaseChanges`, when the data was read. */
  changeCount: number;
}

interface BackupsState {
  /** Null until the server has answered. */
  list: BackupList | null;
  listFailure: ApiFailure | null;
  /** From 0 to 1 during an upload. */
  uploadFraction: number | null;
  failedUpload: (UploadAttempt & { failure: ApiFailure }) | null;
}

const initialState: BackupsState = {
  list: null,
  listFailure: null,
  uploadFraction: null,
  failedUpload: null,
};

function removeEntry({ list }: BackupsState, backupId: string): void {
  if (list) {
    list.backups = list.backups.filter(({ id }) => id !== backupId);
  }
}

export const backupsSlice = createSlice({
  name: 'backups',
  initialState,
  reducers: {
    listReceived(state, action: PayloadAction<BackupList>) {
      state.list = action.payload;
      state.listFailure = null;
    },
    listFailed(state, action: PayloadAction<ApiFailure>) {
      state.listFailure = action.payload;
    },
    uploadStarted(state) {
      state.uploadFraction = 0;
      state.failedUpload = null;
    },
    uploadProgressed(state, action: PayloadAction<number>) {
      // Progress events are throttled, so one can arrive after the upload has ended.
      if (state.uploadFraction !== null) {
        state.uploadFraction = action.payload;
      }
    },
    uploadAcknowledged(state, action: PayloadAction<BackupEntry>) {
      removeEntry(state, action.payload.id);
      state.list?.backups.unshift(action.payload);
    },
    uploadFailed(state, action: PayloadAction<BackupsState['failedUpload']>) {
      state.failedUpload = action.payload;
    },
    uploadEnded(state) {
      state.uploadFraction = null;
    },
    backupDeleted(state, action: PayloadAction<string>) {
      removeEntry(state, action.payload);
      state.failedUpload = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, () => initialState).addCase(sessionEnded, () => initialState);
  },
});

export const {
  listReceived,
  listFailed,
  uploadStarted,
  uploadProgressed,
  uploadAcknowledged,
  uploadFailed,
  uploadEnded,
  backupDeleted,
} = backupsSlice.actions;
