import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from './types';

/**
 * The instant at which selectors evaluate timers. It advances on a write, on a status change and on
 * returning to the foreground. Countdown text ticks separately, through `useTickingValue`.
 */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0 },
  reducers: {
    clockAdvanced(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
  },
  selectors: { selectNow: (clock) => clock.now },
});

export const { selectNow } = clockSlice.selectors;

export function advanceClock(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(clockSlice.actions.clockAdvanced(services.getNow()));
  };
}
