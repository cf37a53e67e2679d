import { fetchClanResource } from '../../api/gameApi';
import { describeGameFailure } from '../../api/gameFailure';
import {
  cacheResponses,
  createClan,
  MAX_FOLLOWED_CLAN_COUNT,
  type ClanCache,
  type ClanIdentity,
} from '../../domain/clans/clan';
import { RefusalError } from '../../domain/RefusalError';
import { deleteUnfollowedClans, saveClan } from '../../storage/clanRepository';
import { commitChange } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { selectClan, selectFollowedClans } from './clanSelectors';
import { clanSaved, clansLoaded } from './clansSlice';

const LIMIT_MESSAGE = `You can follow ${MAX_FOLLOWED_CLAN_COUNT} clans. Unfollow one first.`;

/** Works offline. `responses` are cached with the clan. */
export function followClan(
  identity: ClanIdentity,
  responses: ClanCache = {},
): AppThunk<Promise<boolean>> {
  return commitChange(async ({ connection, state }) => {
    const storedClan = selectClan(state, identity.tag) ?? createClan(identity);
    if (!storedClan.followed && selectFollowedClans(state).length >= MAX_FOLLOWED_CLAN_COUNT) {
      throw new RefusalError(LIMIT_MESSAGE);
    }
    const clan = { ...cacheResponses(storedClan, responses), followed: true };
    await saveClan(connection, clan);
    return [clanSaved(clan), noticeShown({ message: `Following ${clan.name}` })];
  });
}

/** Looks the tag up and follows its clan. Resolves to null, or to the problem in the player's words. */
export function followClanByTag(tag: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { api }) => {
    const storedClan = selectClan(getState(), tag);
    if (storedClan?.followed) {
      return `You already follow ${storedClan.name}.`;
    }
    if (selectFollowedClans(getState()).length >= MAX_FOLLOWED_CLAN_COUNT) {
      return LIMIT_MESSAGE;
    }
    const result = await fetchClanResource(api, tag, 'details');
    if (!result.ok) {
      return result.failure === 'notFound'
        ? `No clan has the tag ${tag}. Check that it is not a player’s tag.`
        : describeGameFailure(result.failure);
    }
    const isSaved = await dispatch(followClan(result.data, { details: result.data }));
    return isSaved ? null : describeGameFailure('notSaved');
  };
}

/** Keeps the cache, so that the clan's open screen stays filled and can follow it again. */
export function unfollowClan(identity: ClanIdentity): AppThunk<Promise<boolean>> {
  return commitChange(async ({ connection, state }) => {
    const clan = { ...(selectClan(state, identity.tag) ?? createClan(identity)), followed: false };
    await saveClan(connection, clan);
    return [clanSaved(clan), noticeShown({ message: `No longer following ${clan.name}` })];
  });
}

export function clearUnfollowedClans(): AppThunk<Promise<boolean>> {
  return commitChange(async ({ connection, state }) => {
    await deleteUnfollowedClans(connection);
    return [
      clansLoaded(selectFollowedClans(state)),
      noticeShown({ message: 'Saved copies cleared' }),
    ];
  });
}
