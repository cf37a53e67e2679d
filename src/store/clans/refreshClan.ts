import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { fetchClanResource } from '../../api/gameApi';
import type { GameFailure } from '../../api/gameFailure';
import {
  cacheResponses,
  createClan,
  type ClanCache,
  type ClanIdentity,
  type ClanResource,
} from '../../domain/clans/clan';
import { saveClan } from '../../storage/clanRepository';
import type { AppThunk } from '../types';
import { selectClan, selectClanCache, selectClanRequest } from './clanSelectors';
import { clanRequestChanged, clanSaved, getRequestKey } from './clansSlice';

const STALE_AFTER_MS = secondsToMilliseconds(30);

/** Unlike `commitChange`, this background write shows no notice and causes no replanning. */
function saveResponses(
  identity: ClanIdentity,
  responses: ClanCache,
): AppThunk<Promise<GameFailure | null>> {
  return (dispatch, getState, { database, runExclusive }) =>
    runExclusive(async () => {
      const storedClan = selectClan(getState(), identity.tag) ?? createClan(identity);
      const clan = cacheResponses(storedClan, responses);
      try {
        await database.runTransaction((connection) => saveClan(connection, clan));
      } catch {
        return 'notSaved';
      }
      dispatch(clanSaved(clan));
      return null;
    });
}

/** Fetches and caches one resource, unless its request is pending. A failure keeps the cache. */
export function refreshClan(
  identity: ClanIdentity,
  resource: ClanResource,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    if (selectClanRequest(getState(), identity.tag, resource)?.isPending) {
      return;
    }
    const key = getRequestKey(identity.tag, resource);
    const startedAt = services.getNow();
    dispatch(clanRequestChanged({ key, request: { startedAt, isPending: true, failure: null } }));
    const result = await fetchClanResource(api, identity.tag, resource);
    const failure = result.ok
      ? await dispatch(saveResponses(identity, { [resource]: result.data }))
      : result.failure;
    dispatch(clanRequestChanged({ key, request: { startedAt, isPending: false, failure } }));
  };
}

/** Skips a resource that was fetched within STALE_AFTER_MS. */
export function refreshStaleClan(
  identity: ClanIdentity,
  resource: ClanResource,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const request = selectClanRequest(getState(), identity.tag, resource);
    const isCached = selectClanCache(getState(), identity.tag)[resource] !== undefined;
    const ageMs = Math.abs(services.getNow() - (request?.startedAt ?? 0));
    if (!isCached || request?.failure || ageMs >= STALE_AFTER_MS) {
      await dispatch(refreshClan(identity, resource));
    }
  };
}
