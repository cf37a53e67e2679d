import type { RootState } from '../types';
import { selectVillageRecord, selectVillageRecords } from '../villages/villageSelectors';
import { selectUserPlan } from './planSelectors';

/** False for a read-only village. Use this instead of reading `village.active`. */
export function selectIsVillageActive(state: RootState, villageId: string): boolean {
  return selectVillageRecord(state, villageId)?.village.active ?? false;
}

export function selectActiveVillageCount(state: RootState): number {
  return selectVillageRecords(state).filter(({ village }) =>
    selectIsVillageActive(state, village.id),
  ).length;
}

export function selectCanAddVillage(state: RootState): boolean {
  return selectActiveVillageCount(state) < selectUserPlan(state).villageLimit;
}
