import lockedChest from '@iconify-icons/game-icons/locked-chest';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { SignedOutState } from '../../components/Account/SignedOutState';
import { BackupFailureBanner } from '../../components/Backups/BackupFailureBanner';
import { BackupListItem } from '../../components/Backups/BackupListItem';
import { BackupStatusRow } from '../../components/Backups/BackupStatusRow';
import { EmptyState } from '../../components/Common/EmptyState';
import { ListCard } from '../../components/Common/ListCard';
import { renderRefreshControl } from '../../components/Common/renderRefreshControl';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackupListRefresh } from '../../hooks/useBackupListRefresh';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectIsSignedIn } from '../../store/account/sessionSelectors';
import { refreshBackupList } from '../../store/backups/backupListThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';

function EmptyList(): ReactElement {
  const isOnline = useIsOnline();
  const { list, listFailure } = useAppSelector((state) => state.account.backups);
  if (list) {
    return (
      <EmptyState
        glyph={lockedChest}
        title="Make your first backup"
        message="It holds every village with its snapshots, history, priorities and reminders."
      />
    );
  }
  if (listFailure || !isOnline) {
    return (
      <EmptyState
        glyph={lockedChest}
        color={colors.warning}
        title="Your backups did not load"
        message="They are still in your account. Pull down to try again."
      />
    );
  }
  return <Skeleton rowCount={3} />;
}

export function BackupsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const list = useAppSelector((state) => state.account.backups.list);
  const [refreshList, isRefreshing] = useAsyncAction(() => dispatch(refreshBackupList()));
  const header = <StackHeader title="Backups" />;
  useBackupListRefresh();

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignedOutState />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={list?.backups}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <BackupListItem entry={item} />}
        contentContainerStyle={layout.screenContent}
        refreshControl={renderRefreshControl(isRefreshing, refreshList)}
        ListHeaderComponent={
          <View style={layout.cardStack}>
            <BackupFailureBanner />
            <ListCard>
              <BackupStatusRow />
            </ListCard>
            {list && list.backups.length > 0 && (
              <SectionHeader
                title="In your account"
                detail={`${list.backups.length} of ${list.maxBackupCount}`}
              />
            )}
          </View>
        }
        ListEmptyComponent={<EmptyList />}
      />
    </Screen>
  );
}
