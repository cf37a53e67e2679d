import starMedal from '@iconify-icons/game-icons/star-medal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  listPendingAchievements,
  type AchievementHistory,
} from '../../domain/achievements/achievement';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { useAchievements } from '../../hooks/useAchievements';
import { colors, groupGradients } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Banner } from '../Common/Banner';
import { Card } from '../Common/Card';
import { GlyphTile } from '../Common/GlyphTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { Skeleton } from '../Common/Skeleton';
import { AchievementRow } from './AchievementRow';
import { LoadAchievementsButton } from './LoadAchievementsButton';

const PREVIEW_ROW_COUNT = 3;

function NearestAchievements({
  villageId,
  history,
}: {
  villageId: string;
  history: AchievementHistory;
}): ReactElement {
  const navigation = useNavigation();
  if (history.achievements.length === 0) {
    return (
      <Card style={layout.cardStack}>
        <View style={layout.cardRow}>
          <GlyphTile glyph={starMedal} gradient={groupGradients.resource} size={42} />
          <AppText variant="secondary" style={layout.fill}>
            Achievements are not in the export. They come from the village’s public profile.
          </AppText>
        </View>
        <LoadAchievementsButton villageId={villageId} variant="secondary" isCompact />
      </Card>
    );
  }
  const pending = listPendingAchievements(history.achievements);
  return (
    <ListCard>
      {pending.slice(0, PREVIEW_ROW_COUNT).map((achievement) => (
        <AchievementRow key={achievement.key} achievement={achievement} />
      ))}
      {pending.length === 0 && (
        <ListRow icon="trophy" iconColor={colors.warning} title="Every achievement is done" />
      )}
      <ListRow
        icon="history"
        title="Achievement log"
        subtitle={`${formatCount(history.logEntries.length, 'new star')} so far`}
        onPress={() => navigation.navigate('Achievements', { villageId, view: 'log' })}
      />
    </ListCard>
  );
}

export function AchievementsSection({ record }: { record: VillageRecord }): ReactElement {
  const navigation = useNavigation();
  const villageId = record.village.id;
  const query = useAchievements(record.village);
  const hasAchievements = query.status === 'ready' && query.data.achievements.length > 0;
  const seeAll = {
    label: 'See all',
    onPress: (): void => navigation.navigate('Achievements', { villageId }),
  };
  return (
    <View style={layout.cardStack}>
      <SectionHeader title="Achievements" action={hasAchievements ? seeAll : undefined} />
      {query.status === 'loading' && <Skeleton rowCount={PREVIEW_ROW_COUNT} />}
      {query.status === 'failed' && (
        <Banner tone="danger" action={{ label: 'Try again', onPress: query.reload }}>
          Achievements could not be read from this phone.
        </Banner>
      )}
      {query.status === 'ready' && (
        <NearestAchievements villageId={villageId} history={query.data} />
      )}
    </View>
  );
}
