import { combineSlices } from '@reduxjs/toolkit';
import { backupsSlice } from '../backups/backupsSlice';
import { billingSlice } from './billingSlice';
import { sessionSlice } from './sessionSlice';

export const accountSlice = {
  reducerPath: 'account',
  reducer: combineSlices(backupsSlice, billingSlice, sessionSlice),
} as const;
