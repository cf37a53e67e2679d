import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VillagePatch, VillageRecord } from '../../domain/village/villageRecord';

export interface VillageChange {
  villageId: string;
  patch: VillagePatch;
}

export const villagesAdapter = createEntityAdapter({
  selectId: (record: VillageRecord) => record.village.id,
});

export const villagesSlice = createSlice({
  name: 'villages',
  initialState: villagesAdapter.getInitialState(),
  reducers: {
    villagesLoaded: (state, { payload }: PayloadAction<VillageRecord[]>) =>
      villagesAdapter.setAll(state, payload),
    villageAdded: (state, { payload }: PayloadAction<VillageRecord>) =>
      villagesAdapter.addOne(state, payload),
    villageChanged: (state, { payload }: PayloadAction<VillageChange>) =>
      villagesAdapter.updateOne(state, { id: payload.villageId, changes: payload.patch }),
    villageDeleted: (state, { payload }: PayloadAction<string>) =>
      villagesAdapter.removeOne(state, payload),
  },
});

export const { villagesLoaded, villageAdded, villageChanged, villageDeleted } =
  villagesSlice.actions;
