import { createSelector } from '@reduxjs/toolkit';
import { createPlanningContext, type PlanningContext } from '../../domain/planner/planningContext';
import type { VillageRecord } from '../../domain/village/villageRecord';
import type { RootState } from '../types';
import { villagesAdapter } from './villagesSlice';

export const { selectAll: selectVillageRecords } = villagesAdapter.getSelectors(
  (state: RootState) => state.villages,
);

export function selectVillageRecord(
  state: RootState,
  villageId: string,
): VillageRecord | undefined {
  return state.villages.entities[villageId];
}

export function selectVillageRecordByTag(
  state: RootState,
  playerTag: string,
): VillageRecord | undefined {
  return selectVillageRecords(state).find(({ village }) => village.playerTag === playerTag);
}

/** Selects the village that the Builders and Progress tabs show: the last one opened, or the first. */
export function selectCurrentRecord(state: RootState): VillageRecord | undefined {
  return (
    selectVillageRecord(state, state.preferences.selectedVillageId ?? '') ??
    selectVillageRecords(state)[0]
  );
}

/** The clock object, not its number, is the cache key, so outdated results are garbage collected. */
export const selectPlanningContext = createSelector(
  [(state: RootState) => state.clock, (_state: RootState, record: VillageRecord) => record],
  (clock, record): PlanningContext => createPlanningContext(record, clock.now),
);
