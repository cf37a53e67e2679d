import { fetchProfile } from '../../api/gameApi';
import { describeGameFailure } from '../../api/gameFailure';
import type { Profile } from '../../domain/profiles/profile';
import { createProfilePatch, listChangedUnits } from '../../domain/profiles/profilePatch';
import { recordAchievements } from '../../storage/achievementRepository';
import { formatCount } from '../../utils/formatNumber';
import { selectIsVillageActive } from '../account/villageAccess';
import { commitChange } from '../commitChange';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { getWritableRecord, writeVillageEdit } from '../villages/changeVillage';
import { selectVillageRecord } from '../villages/villageSelectors';

interface RefreshOptions {
  /** Shows no notice for a success or a failed request. */
  isSilent?: boolean;
}

function describeRefresh(unitCount: number, starCount: number): string {
  const changes = [
    ...(unitCount > 0 ? [`${formatCount(unitCount, 'unit')} updated`] : []),
    ...(starCount > 0 ? [formatCount(starCount, 'new star')] : []),
  ];
  return changes.length > 0 ? `Profile refreshed: ${changes.join(', ')}` : 'Profile refreshed';
}

export function applyProfile(
  villageId: string,
  profile: Profile,
  { isSilent }: RefreshOptions = {},
): AppThunk<Promise<boolean>> {
  return commitChange(async (context) => {
    const record = getWritableRecord(context.state, villageId);
    const patch = createProfilePatch(record, profile);
    const actions = await writeVillageEdit(context, record, { patch, source: 'profile' });
    const { achievements, fetchedAt } = profile;
    const starCount = await recordAchievements(
      context.connection,
      villageId,
      achievements,
      fetchedAt,
    );
    const message = describeRefresh(listChangedUnits(record, profile).length, starCount);
    return isSilent ? actions : [...actions, noticeShown({ message })];
  });
}

/** Resolves to false when nothing changed because the request or the write failed. */
export function refreshProfile(
  villageId: string,
  { isSilent }: RefreshOptions = {},
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    const record = selectVillageRecord(getState(), villageId);
    if (!record) {
      return false;
    }
    const result = await fetchProfile(api, record.village.playerTag);
    if (isSilent && (!result.ok || !selectIsVillageActive(getState(), villageId))) {
      return false;
    }
    if (!result.ok) {
      dispatch(noticeShown({ message: describeGameFailure(result.failure), isError: true }));
      return false;
    }
    return dispatch(applyProfile(villageId, result.data, { isSilent }));
  };
}
