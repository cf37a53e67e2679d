import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountPlan } from '../../domain/plan/userPlan';
import type { Session } from '../../storage/sessionStorage';

/** `current` is null for a guest. */
const initialState: { current: Session | null } = { current: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<Session>) {
      state.current = action.payload;
    },
    sessionEnded(state) {
      state.current = null;
    },
    planReceived(state, action: PayloadAction<AccountPlan>) {
      if (state.current) {
        state.current.plan = action.payload;
      }
    },
  },
});

export const { sessionStarted, sessionEnded, planReceived } = sessionSlice.actions;
