import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../services/billing';

interface AccountState {
  entitlement: Entitlement | null;
}

const initialState: AccountState = { entitlement: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    entitlementChanged(state, action: PayloadAction<Entitlement | null>) {
      state.entitlement = action.payload;
    },
  },
});

export const { entitlementChanged } = accountSlice.actions;
