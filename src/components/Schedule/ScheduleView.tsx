import laurelsTrophy from '@iconify-icons/game-icons/laurels-trophy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BASE_LABELS, HALL_LABELS } from '../../domain/catalog/labels';
import { BASES, type Base } from '../../domain/catalog/types';
import { getSchedule } from '../../domain/schedule/buildSchedule';
import { getHallLevel } from '../../domain/village/structures';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { ChipGroup } from '../Common/ChipGroup';
import { EmptyState } from '../Common/EmptyState';
import { ReadOnlyBanner } from '../Common/ReadOnlyBanner';
import { BlockedList } from './BlockedList';
import { ScheduleSummary } from './ScheduleSummary';
import { StrategyControl } from './StrategyControl';
import { WeekGrid } from './WeekGrid';

export function ScheduleView({ record }: { record: VillageRecord }): ReactElement {
  const navigation = useNavigation();
  const context = usePlanningContext(record);
  const villageId = record.village.id;
  const [chosenBase, setBase] = useState<Base>('home');
  const hasBuilderBase = getHallLevel(context.state, 'builder') > 0;
  const base = hasBuilderBase ? chosenBase : 'home';
  const schedule = getSchedule(context, base);
  return (
    <ScrollView contentContainerStyle={layout.screenContent}>
      <ReadOnlyBanner villageId={villageId} />
      {hasBuilderBase && (
        <ChipGroup
          values={BASES}
          selected={base}
          getLabel={(value) => BASE_LABELS[value]}
          onSelect={setBase}
        />
      )}
      {schedule.finishesAt > schedule.startsAt ? (
        <>
          <ScheduleSummary
            context={context}
            schedule={schedule}
            onPress={() => navigation.navigate('ScheduleSettings', { villageId })}
          />
          <WeekGrid key={base} villageId={villageId} context={context} schedule={schedule} />
          <StrategyControl villageId={villageId} context={context} base={base} />
          <AppText variant="caption">
            Solid bars are running and dashed ones are planned. The dates assume that you always
            have the loot. Walls and the next {HALL_LABELS[base]} are left out.
          </AppText>
        </>
      ) : (
        <EmptyState
          glyph={laurelsTrophy}
          color={colors.warning}
          title="Nothing left to schedule"
          message={`Every timed upgrade open to you at this ${HALL_LABELS[base]} is done. Well played, Chief.`}
        />
      )}
      <BlockedList blocked={schedule.blocked} />
    </ScrollView>
  );
}
