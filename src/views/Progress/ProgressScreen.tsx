import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AchievementsSection } from '../../components/Achievements/AchievementsSection';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { RoundButton } from '../../components/Common/RoundButton';
import { Screen } from '../../components/Common/Screen';
import { TabHeader } from '../../components/Common/ScreenHeader';
import { VillageSwitcher } from '../../components/Common/VillageSwitcher';
import { VillageProgress } from '../../components/Progress/VillageProgress';
import { NoVillageData } from '../../components/Villages/NoVillageData';
import { NoVillages } from '../../components/Villages/NoVillages';
import { hasBuildings } from '../../domain/village/structures';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentRecord } from '../../store/villages/villageSelectors';

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const record = useAppSelector(selectCurrentRecord);
  if (!record) {
    return (
      <Screen header={<TabHeader title="Progress" />}>
        <NoVillages />
      </Screen>
    );
  }
  const villageId = record.village.id;
  const hasData = hasBuildings(record.state);
  return (
    <Screen
      header={
        <TabHeader title="Progress">
          <VillageSwitcher record={record} />
          {hasData && (
            <RoundButton
              icon="share-variant"
              label="Share progress"
              onPress={() => navigation.navigate('ShareCard', { villageId })}
            />
          )}
        </TabHeader>
      }
    >
      <ReadOnlyBanner villageId={villageId} />
      {hasData ? (
        <VillageProgress key={villageId} record={record} />
      ) : (
        <NoVillageData villageId={villageId} />
      )}
      {!hasData && record.village.profileUpdatedAt !== null && (
        <AchievementsSection record={record} />
      )}
    </Screen>
  );
}
