import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/Common/AppButton';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { MissionForm } from '../../components/Missions/MissionForm';
import { MissionTile } from '../../components/Missions/MissionTile';
import { getMissionTitle, type MissionDraft } from '../../domain/missions/mission';
import { getPresetEnd, listMissionPresets } from '../../domain/missions/missionPresets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { useAppDispatch } from '../../store/hooks';
import { startMission } from '../../store/missions/missionThunks';
import { layout } from '../../theme/layout';
import { formatShortDate } from '../../utils/formatTime';

const TABS = ['Suggested', 'Your own'] as const;

export function NewMissionScreen({ record }: VillageScreenProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const context = usePlanningContext(record);
  const presets = listMissionPresets(context);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Suggested');
  const showsPresets = presets.length > 0 && tab === 'Suggested';
  const [saveMission, isSaving] = useAsyncAction(async (draft: MissionDraft) => {
    if (await dispatch(startMission(record.village.id, draft))) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StackHeader title="New mission" />}
      toolbar={
        presets.length > 0 && (
          <SegmentedControl values={TABS} selected={tab} getLabel={String} onSelect={setTab} />
        )
      }
    >
      {showsPresets && (
        <>
          <SectionHeader
            title="The week ahead"
            detail={`Until ${formatShortDate(getPresetEnd(context.now) - 1)}`}
          />
          <ListCard>
            {presets.map((preset) => (
              <ListRow
                key={getMissionTitle(preset)}
                leading={<MissionTile currency={preset.currency} />}
                title={getMissionTitle(preset)}
                subtitle={preset.currency ? 'From your schedule' : 'A shift every day'}
                trailing={
                  <AppButton
                    isCompact
                    variant="success"
                    label="Start"
                    accessibilityLabel={`Start: ${getMissionTitle(preset)}`}
                    onPress={() => saveMission(preset)}
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
      {/* The form stays mounted, so that switching tabs keeps what was typed. */}
      <View style={[layout.cardStack, showsPresets && styles.hidden]}>
        <MissionForm now={context.now} isSaving={isSaving} onSubmit={saveMission} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
