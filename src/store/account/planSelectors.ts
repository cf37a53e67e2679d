import { createSelector } from '@reduxjs/toolkit';
import { getEffectivePlan, type AccountPlan, type Entitlement } from '../../domain/plan/userPlan';
import type { RootState } from '../types';
import { selectSession } from './sessionSelectors';

export function selectAccountPlan(state: RootState): AccountPlan | null {
  return selectSession(state)?.plan ?? null;
}

export function selectEntitlement(state: RootState): Entitlement | null {
  return state.account.billing.entitlement;
}

export const selectUserPlan = createSelector(
  [selectAccountPlan, selectEntitlement, (state: RootState) => state.clock],
  (accountPlan, entitlement, clock) => getEffectivePlan(accountPlan, entitlement, clock.now),
);

export function selectCanStartTrial(state: RootState): boolean {
  return (
    selectUserPlan(state).tier === 'free' && selectAccountPlan(state)?.isTrialEligible === true
  );
}
