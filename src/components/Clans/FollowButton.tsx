import type { ReactElement } from 'react';
import type { ClanIdentity } from '../../domain/clans/clan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsFollowed } from '../../store/clans/clanSelectors';
import { followClan, unfollowClan } from '../../store/clans/followThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { RoundButton } from '../Common/RoundButton';

export function FollowButton({ clan }: { clan: ClanIdentity }): ReactElement {
  const dispatch = useAppDispatch();
  const isFollowed = useAppSelector((state) => selectIsFollowed(state, clan.tag));
  const [toggleFollow] = useAsyncAction(() =>
    dispatch(isFollowed ? unfollowClan(clan) : followClan(clan)),
  );
  return isFollowed ? (
    <RoundButton
      icon="star"
      color={colors.warning}
      label={`Unfollow ${clan.name}`}
      onPress={toggleFollow}
    />
  ) : (
    <RoundButton icon="star-plus-outline" label={`Follow ${clan.name}`} onPress={toggleFollow} />
  );
}
