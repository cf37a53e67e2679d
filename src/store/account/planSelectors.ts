import { createSelector } from '@reduxjs/toolkit';
import { GUEST_PLAN, VILLAGE_LIMITS, type UserPlan } from '../../domain/plan/userPlan';
import type { RootState } from '../types';

export const selectUserPlan = createSelector(
  [(state: RootState) => state.account.entitlement],
  (entitlement): UserPlan =>
    entitlement
      ? {
          tier: entitlement.tier,
          trialEndsAt: null,
          villageLimit: VILLAGE_LIMITS[entitlement.tier],
        }
      : GUEST_PLAN,
);
