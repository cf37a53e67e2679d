import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectVillageRecords } from '../villages/villageSelectors';
import { selectUserPlan } from './planSelectors';

export function selectVillageLimit(state: RootState): number {
  return selectUserPlan(state).villageLimit;
}

const selectChosenVillageIds = createSelector([selectVillageRecords], (records) =>
  records.filter(({ village }) => village.active).map(({ village }) => village.id),
);

/** A lowered limit applies at once. Until the player chooses, the oldest villages stay active. */
export const selectActiveVillageIds = createSelector(
  [selectChosenVillageIds, selectVillageLimit],
  (villageIds, villageLimit) => villageIds.slice(0, villageLimit),
);

/** False for a read-only village. Use this instead of reading `village.active`. */
export function selectIsVillageActive(state: RootState, villageId: string): boolean {
  return selectActiveVillageIds(state).includes(villageId);
}

export function selectActiveVillageCount(state: RootState): number {
  return selectActiveVillageIds(state).length;
}

export function selectFreeSlotCount(state: RootState): number {
  return selectVillageLimit(state) - selectActiveVillageCount(state);
}

export function selectCanAddVillage(state: RootState): boolean {
  return selectFreeSlotCount(state) > 0;
}

export function selectIsOverLimit(state: RootState): boolean {
  return selectChosenVillageIds(state).length > selectVillageLimit(state);
}
