import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { clansSlice } from './clans/clansSlice';
import { clockSlice } from './clockSlice';
import { noticeSlice } from './noticeSlice';
import { preferencesSlice } from './preferencesSlice';
import { notificationsSlice } from './reminders/notificationsSlice';
import { villagesSlice } from './villages/villagesSlice';

export const rootReducer = combineSlices(
  accountSlice,
  clansSlice,
  clockSlice,
  noticeSlice,
  notificationsSlice,
  preferencesSlice,
  villagesSlice,
);
