import { createSelector } from '@reduxjs/toolkit';
import {
  getClanCache,
  type Clan,
  type ClanCache,
  type ClanIdentity,
  type ClanResource,
} from '../../domain/clans/clan';
import { groupBy } from '../../utils/collections';
import type { RootState } from '../types';
import { selectVillageRecords } from '../villages/villageSelectors';
import { clansAdapter, getRequestKey, type ClanRequest } from './clansSlice';

export interface SuggestedClan extends ClanIdentity {
  villageNames: string[];
}

const EMPTY_CACHE: ClanCache = {};

export const { selectAll: selectClans } = clansAdapter.getSelectors(
  (state: RootState) => state.clans,
);

export const selectFollowedClans = createSelector([selectClans], (clans) =>
  clans.filter(({ followed }) => followed),
);

export function selectClan(state: RootState, tag: string): Clan | undefined {
  return state.clans.entities[tag];
}

export function selectIsFollowed(state: RootState, tag: string): boolean {
  return selectClan(state, tag)?.followed ?? false;
}

export function selectClanCache(state: RootState, tag: string): ClanCache {
  const clan = selectClan(state, tag);
  return clan ? getClanCache(clan) : EMPTY_CACHE;
}

export function selectClanRequest(
  state: RootState,
  tag: string,
  resource: ClanResource,
): ClanRequest | undefined {
  return state.clans.requests[getRequestKey(tag, resource)];
}

export const selectOwnTags = createSelector(
  [selectVillageRecords],
  (records) => new Set(records.map(({ village }) => village.playerTag)),
);

/** Selects the clans of the player's villages that are not followed yet. */
export const selectSuggestedClans = createSelector(
  [selectVillageRecords, selectFollowedClans],
  (records, followedClans): SuggestedClan[] => {
    const villages = records.map(({ village }) => village);
    return [...groupBy(villages, ({ clanTag }) => clanTag)].flatMap(([tag, members]) => {
      if (tag === null || followedClans.some((clan) => clan.tag === tag)) {
        return [];
      }
      return {
        tag,
        name: members[0].clanName ?? tag,
        villageNames: members.map(({ name }) => name),
      };
    });
  },
);
