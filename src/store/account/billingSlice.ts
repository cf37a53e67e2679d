import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../domain/plan/userPlan';

const initialState: { entitlement: Entitlement | null } = { entitlement: null };

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    entitlementChanged(state, action: PayloadAction<Entitlement | null>) {
      state.entitlement = action.payload;
    },
  },
});

export const { entitlementChanged } = billingSlice.actions;
