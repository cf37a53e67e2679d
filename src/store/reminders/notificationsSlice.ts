import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/notifications';

interface NotificationsState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  hasSyncFailed: boolean;
  /** Each permission check also starts a reconciliation, which retries a failed one. */
  checkCount: number;
}

const initialState: NotificationsState = { permission: null, hasSyncFailed: false, checkCount: 0 };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
      state.checkCount += 1;
    },
    syncSucceeded(state) {
      state.hasSyncFailed = false;
    },
    syncFailed(state) {
      state.hasSyncFailed = true;
    },
  },
});

export const { permissionChecked, syncSucceeded, syncFailed } = notificationsSlice.actions;
