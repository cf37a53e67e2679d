import archeryTarget from '@iconify-icons/game-icons/archery-target';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppButton } from '../../components/Common/AppButton';
import { CardSectionList } from '../../components/Common/CardSectionList';
import { EmptyState } from '../../components/Common/EmptyState';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { RoundButton } from '../../components/Common/RoundButton';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { MissionRow } from '../../components/Missions/MissionRow';
import { MissionSheet } from '../../components/Missions/MissionSheet';
import { StoredContent } from '../../components/Progress/StoredContent';
import { getMissionStatus, type MissionStatus } from '../../domain/missions/mission';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMissions } from '../../hooks/useMissions';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';

const SECTIONS: { key: MissionStatus; title: string; dotColor: string }[] = [
  { key: 'active', title: 'Running', dotColor: colors.accent },
  { key: 'completed', title: 'Completed', dotColor: colors.success },
  { key: 'expired', title: 'Expired', dotColor: colors.mutedText },
];

export function MissionsScreen({ record }: VillageScreenProps): ReactElement {
  const navigation = useNavigation();
  const villageId = record.village.id;
  const now = useAppSelector(selectNow);
  const isReadOnly = useIsReadOnly(villageId);
  const result = useMissions(record, now);
  const [openMissionId, setOpenMissionId] = useState<string | null>(null);

  function openNewMission(): void {
    navigation.navigate('NewMission', { villageId });
  }

  if (result.status !== 'ready' || result.data.length === 0) {
    return (
      <Screen header={<StackHeader title="Missions" />}>
        <ReadOnlyBanner villageId={villageId} />
        <StoredContent result={result} subject="Your missions">
          {() => (
            <EmptyState
              glyph={archeryTarget}
              title="Set yourself a mission"
              message="Pick a goal for helper shifts or resources. It fills up as you import and log upgrades."
            >
              <AppButton
                icon="plus"
                label="New mission"
                isDisabled={isReadOnly}
                onPress={openNewMission}
              />
            </EmptyState>
          )}
        </StoredContent>
      </Screen>
    );
  }
  const openMission = result.data.find(({ id }) => id === openMissionId);
  const sections = SECTIONS.map((section) => {
    const data = result.data.filter((mission) => getMissionStatus(mission, now) === section.key);
    return {
      ...section,
      detail: data.length,
      data: section.key === 'active' ? data : data.reverse(),
    };
  });
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title="Missions">
          <RoundButton
            icon="plus"
            label="New mission"
            variant="accent"
            isDisabled={isReadOnly}
            onPress={openNewMission}
          />
        </StackHeader>
      }
    >
      <CardSectionList
        header={<ReadOnlyBanner villageId={villageId} />}
        sections={sections}
        getRowKey={({ id }) => id}
        renderRow={(mission) => (
          <MissionRow mission={mission} now={now} onPress={() => setOpenMissionId(mission.id)} />
        )}
      />
      {openMission && (
        <MissionSheet
          villageId={villageId}
          mission={openMission}
          now={now}
          onClose={() => setOpenMissionId(null)}
        />
      )}
    </Screen>
  );
}
