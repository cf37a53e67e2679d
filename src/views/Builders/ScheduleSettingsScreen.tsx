import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Common/AppText';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { StatCard } from '../../components/Common/StatCard';
import { AvailabilityTimes } from '../../components/Schedule/AvailabilityTimes';
import { AVAILABILITY_LABELS } from '../../components/Schedule/scheduleLabels';
import { StrategyControl } from '../../components/Schedule/StrategyControl';
import { DEFAULT_AVAILABILITIES } from '../../domain/schedule/availabilityChoices';
import { getSchedule } from '../../domain/schedule/buildSchedule';
import type { Availability } from '../../domain/village/settings';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/villages/villageThunks';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatPercent } from '../../utils/formatNumber';
import { formatFullDate } from '../../utils/formatTime';

const AVAILABILITY_TYPES = Object.values(DEFAULT_AVAILABILITIES).map(({ type }) => type);

export function ScheduleSettingsScreen({
  record,
  params: { villageId },
}: VillageScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const context = usePlanningContext(record);
  const isReadOnly = useIsReadOnly(villageId);
  const { availability } = record.settings;
  const schedule = getSchedule(context, 'home');

  function saveAvailability(newAvailability: Availability): void {
    void dispatch(updateSettings(villageId, { availability: newAvailability }, 'Schedule updated'));
  }

  return (
    <Screen header={<StackHeader title="Your day" />}>
      <ReadOnlyBanner villageId={villageId} />
      <View style={layout.cardRow}>
        <StatCard value={formatFullDate(schedule.finishesAt)} label="Town Hall maxed" />
        <StatCard
          value={formatPercent(100 * schedule.builderIdleRatio, 1)}
          label="builder idle time"
          color={colors.accentText}
        />
      </View>
      <SectionHeader title="When are you around?" />
      <SegmentedControl
        values={AVAILABILITY_TYPES}
        selected={availability.type}
        getLabel={(type) => AVAILABILITY_LABELS[type]}
        onSelect={(type) =>
          type !== availability.type && saveAvailability(DEFAULT_AVAILABILITIES[type])
        }
        isDisabled={isReadOnly}
      />
      <AvailabilityTimes
        availability={availability}
        onChange={saveAvailability}
        isDisabled={isReadOnly}
      />
      <StrategyControl villageId={villageId} context={context} base="home" />
      <AppText variant="caption">
        My priorities follows the planner’s queue. Fastest starts long chains early and, among equal
        priorities, picks what ends just before you are next around.
      </AppText>
    </Screen>
  );
}
