import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, writePreferences, type Preferences } from '../storage/preferences';
import { noticeShown } from './noticeSlice';
import type { AppThunk } from './types';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

/** Applies `changes` at once, so that a failed write cannot block navigation. */
export function updatePreferences(changes: Partial<Preferences>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(preferencesChanged(changes));
    try {
      await writePreferences(services.keyValueStorage, getState().preferences);
    } catch {
      const message = 'Buildkeep could not remember that for next time. Check your free storage.';
      dispatch(noticeShown({ message, isError: true }));
    }
  };
}
