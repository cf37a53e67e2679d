import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/notifications';

const initialState: { permission: NotificationPermission } = { permission: 'undetermined' };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChanged(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
  },
});

export const { permissionChanged } = notificationsSlice.actions;
