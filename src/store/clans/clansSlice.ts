import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GameFailure } from '../../api/gameFailure';
import type { Clan, ClanResource } from '../../domain/clans/clan';

/** The latest request for one resource of one clan since the app started. */
export interface ClanRequest {
  startedAt: number;
  isPending: boolean;
  failure: GameFailure | null;
}

export const clansAdapter = createEntityAdapter({ selectId: (clan: Clan) => clan.tag });

const initialRequests: Record<string, ClanRequest> = {};

export function getRequestKey(tag: string, resource: ClanResource): string {
  return `${tag}/${resource}`;
}

export const clansSlice = createSlice({
  name: 'clans',
  initialState: clansAdapter.getInitialState({ requests: initialRequests }),
  reducers: {
    clansLoaded: (state, action: PayloadAction<Clan[]>) => clansAdapter.setAll(state, action),
    clanSaved: (state, action: PayloadAction<Clan>) => clansAdapter.setOne(state, action),
    clanRequestChanged(state, { payload }: PayloadAction<{ key: string; request: ClanRequest }>) {
      state.requests[payload.key] = payload.request;
    },
  },
});

export const { clansLoaded, clanSaved, clanRequestChanged } = clansSlice.actions;
