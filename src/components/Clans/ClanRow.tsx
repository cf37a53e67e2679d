import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ClanIdentity } from '../../domain/clans/clan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsFollowed } from '../../store/clans/clanSelectors';
import { followClan } from '../../store/clans/followThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout } from '../../theme/layout';
import { AppButton } from '../Common/AppButton';
import { ListRow } from '../Common/ListRow';
import { ClanCrest } from './ClanCrest';

interface ClanRowProps {
  clan: ClanIdentity;
  subtitle: string;
}

/** Opens the clan, and offers to follow it until it is followed. */
export function ClanRow({ clan: { tag, name }, subtitle }: ClanRowProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFollowed = useAppSelector((state) => selectIsFollowed(state, tag));
  const [startFollowing] = useAsyncAction(() => dispatch(followClan({ tag, name })));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <ListRow
          leading={<ClanCrest tag={tag} size={38} />}
          title={name}
          subtitle={subtitle}
          hasChevron={isFollowed}
          accessibilityLabel={`Open ${name}`}
          onPress={() => navigation.navigate('Clan', { tag, name })}
        />
      </View>
      {!isFollowed && (
        <AppButton
          isCompact
          variant="secondary"
          label="Follow"
          accessibilityLabel={`Follow ${name}`}
          onPress={startFollowing}
        />
      )}
    </View>
  );
}
