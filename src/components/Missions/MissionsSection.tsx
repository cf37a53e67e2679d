import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { useMissions } from '../../hooks/useMissions';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { StoredContent } from '../Progress/StoredContent';
import { MissionRow } from './MissionRow';

const MAX_ROW_COUNT = 2;

/** The missions that end next, on the Progress tab. */
export function MissionsSection({
  record,
  now,
}: {
  record: VillageRecord;
  now: number;
}): ReactElement {
  const navigation = useNavigation();
  const result = useMissions(record, now);

  function openMissions(): void {
    navigation.navigate('Missions', { villageId: record.village.id });
  }

  return (
    <>
      <SectionHeader title="Missions" action={{ label: 'All missions', onPress: openMissions }} />
      <StoredContent result={result} subject="Your missions">
        {(missions) => {
          const current = missions.filter(({ endsAt }) => endsAt > now).slice(0, MAX_ROW_COUNT);
          return (
            <ListCard>
              {current.length === 0 && (
                <ListRow
                  icon="flag-checkered"
                  title="No mission running"
                  subtitle="Set a goal for helpers or resources"
                  onPress={openMissions}
                />
              )}
              {current.map((mission) => (
                <MissionRow key={mission.id} mission={mission} now={now} onPress={openMissions} />
              ))}
            </ListCard>
          );
        }}
      </StoredContent>
    </>
  );
}
