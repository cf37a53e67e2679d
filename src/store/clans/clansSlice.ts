import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Clan } from '../../domain/clans/clan';

const clansAdapter = createEntityAdapter({ selectId: (clan: Clan) => clan.tag });

export const clansSlice = createSlice({
  name: 'clans',
  initialState: clansAdapter.getInitialState(),
  reducers: {
    clansLoaded: (state, action: PayloadAction<Clan[]>) => clansAdapter.setAll(state, action),
  },
});

export const { clansLoaded } = clansSlice.actions;
