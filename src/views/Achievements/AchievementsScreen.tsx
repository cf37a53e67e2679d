import starMedal from '@iconify-icons/game-icons/star-medal';
import { useState, type ReactElement } from 'react';
import {
  ACHIEVEMENT_VIEWS,
  AchievementLists,
  type AchievementView,
} from '../../components/Achievements/AchievementLists';
import { LoadAchievementsButton } from '../../components/Achievements/LoadAchievementsButton';
import { AppButton } from '../../components/Common/AppButton';
import { EmptyState } from '../../components/Common/EmptyState';
import { OfflineBanner } from '../../components/Common/OfflineBanner';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { Skeleton } from '../../components/Common/Skeleton';
import { ProfileRefreshButton } from '../../components/Profile/ProfileRefreshButton';
import { useAchievements, type AchievementsQuery } from '../../hooks/useAchievements';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { VillageParams, VillageScreenProps } from '../../navigation/withVillage';
import { colors } from '../../theme/colors';

const VIEW_LABELS = { pending: 'Pending', done: 'Done', log: 'Log' };

export interface AchievementsParams extends VillageParams {
  view?: AchievementView;
}

function Placeholder({
  villageId,
  query,
}: {
  villageId: string;
  query: AchievementsQuery;
}): ReactElement {
  if (query.status === 'loading') {
    return <Skeleton headerHeight={96} />;
  }
  if (query.status === 'failed') {
    return (
      <EmptyState
        glyph={starMedal}
        color={colors.danger}
        title="Achievements did not load"
        message="They could not be read from this phone."
      >
        <AppButton icon="refresh" label="Try again" onPress={query.reload} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      glyph={starMedal}
      color={colors.warning}
      title="No achievements yet"
      message="They come from the village’s public profile."
    >
      <LoadAchievementsButton villageId={villageId} />
    </EmptyState>
  );
}

export function AchievementsScreen({
  record,
  params,
}: VillageScreenProps<AchievementsParams>): ReactElement {
  const { village } = record;
  const [view, setView] = useState(params.view ?? 'pending');
  const query = useAchievements(village);
  const isOnline = useIsOnline();
  const hasAchievements = query.status === 'ready' && query.data.achievements.length > 0;
  return (
    <Screen
      isScrollable={!hasAchievements}
      header={
        <StackHeader title="Achievements">
          <ProfileRefreshButton record={record} />
        </StackHeader>
      }
      toolbar={
        <>
          <ReadOnlyBanner villageId={village.id} />
          {!isOnline && <OfflineBanner>The profile can’t refresh.</OfflineBanner>}
          {hasAchievements && (
            <SegmentedControl
              values={ACHIEVEMENT_VIEWS}
              selected={view}
              getLabel={(value) => VIEW_LABELS[value]}
              onSelect={setView}
            />
          )}
        </>
      }
    >
      {hasAchievements ? (
        <AchievementLists key={view} village={village} history={query.data} view={view} />
      ) : (
        <Placeholder villageId={village.id} query={query} />
      )}
    </Screen>
  );
}
