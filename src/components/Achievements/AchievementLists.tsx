import scrollQuill from '@iconify-icons/game-icons/scroll-quill';
import starMedal from '@iconify-icons/game-icons/star-medal';
import trophyCup from '@iconify-icons/game-icons/trophy-cup';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isAchievementComplete,
  listPendingAchievements,
  type Achievement,
  type AchievementHistory,
} from '../../domain/achievements/achievement';
import type { Village } from '../../domain/village/village';
import { useProfileRefresh } from '../../hooks/useProfileRefresh';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumber';
import { formatAge } from '../../utils/formatTime';
import { CardList } from '../Common/CardList';
import { renderRefreshControl } from '../Common/renderRefreshControl';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { Icon } from '../Common/Icon';
import { ProgressRing } from '../Common/ProgressRing';
import { SectionHeader } from '../Common/SectionHeader';
import { TickingText } from '../Common/TickingText';
import { AchievementLogRow, AchievementRow } from './AchievementRow';

export const ACHIEVEMENT_VIEWS = ['pending', 'done', 'log'] as const;
export type AchievementView = (typeof ACHIEVEMENT_VIEWS)[number];

const EMPTY_STATES = {
  pending: {
    glyph: trophyCup,
    title: 'Every achievement is done',
    message: 'There is no star left to earn. Well played, Chief.',
  },
  done: {
    glyph: starMedal,
    title: 'None finished yet',
    message: 'An achievement moves here with its last star.',
  },
  log: {
    glyph: scrollQuill,
    title: 'No new stars yet',
    message: 'Each star you earn from now on is logged on the day a refresh first shows it.',
  },
};

function AchievementSummary({
  achievements,
  updatedAt,
}: {
  achievements: Achievement[];
  updatedAt: number | null;
}): ReactElement {
  const doneCount = achievements.filter(isAchievementComplete).length;
  return (
    <Card gradient={HIGHLIGHT_GRADIENT} style={styles.summary}>
      <ProgressRing size={68} color={colors.warning} fraction={doneCount / achievements.length}>
        <Icon name="star" size={30} color={colors.warning} />
      </ProgressRing>
      <View style={layout.fill}>
        <AppText variant="title">
          {formatCount(
            sumBy(achievements, ({ stars }) => stars),
            'star',
          )}
        </AppText>
        <AppText variant="secondary" color={colors.text}>
          {doneCount} of {achievements.length} done
        </AppText>
        {updatedAt !== null && (
          <TickingText
            variant="caption"
            getText={(now) => `Profile ${formatAge(updatedAt, now)}`}
          />
        )}
      </View>
    </Card>
  );
}

interface AchievementListsProps {
  village: Village;
  history: AchievementHistory;
  view: AchievementView;
}

export function AchievementLists({
  village,
  history: { achievements, logEntries },
  view,
}: AchievementListsProps): ReactElement {
  const [startRefresh, isRefreshing] = useProfileRefresh(village.id);
  const listProps = {
    header: (
      <>
        <AchievementSummary achievements={achievements} updatedAt={village.profileUpdatedAt} />
        {view === 'log' && logEntries.length > 0 && (
          <SectionHeader title="New stars" detail="by the day first seen" />
        )}
      </>
    ),
    emptyState: <EmptyState {...EMPTY_STATES[view]} color={colors.warning} />,
    refreshControl: renderRefreshControl(isRefreshing, startRefresh),
  };
  if (view === 'log') {
    return (
      <CardList
        {...listProps}
        rows={logEntries}
        getRowKey={({ key, starNumber }) => `${key}/${starNumber}`}
        renderRow={(entry) => <AchievementLogRow entry={entry} />}
      />
    );
  }
  return (
    <CardList
      {...listProps}
      rows={
        view === 'pending'
          ? listPendingAchievements(achievements)
          : achievements.filter(isAchievementComplete)
      }
      getRowKey={({ key }) => key}
      renderRow={(achievement) => <AchievementRow achievement={achievement} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
