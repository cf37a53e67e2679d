import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CURRENCY_LABELS } from '../../domain/catalog/labels';
import type { PlanningContext } from '../../domain/planner/planningContext';
import type { Schedule } from '../../domain/schedule/schedule';
import {
  buildScheduleWeek,
  countWeeks,
  type WeekEntry,
  type WeekLane,
} from '../../domain/schedule/scheduleWeek';
import { getWorkerKey } from '../../domain/workers/workers';
import { currencyColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCompactNumber } from '../../utils/formatNumber';
import { JobSheet } from '../Board/JobSheet';
import { Card } from '../Common/Card';
import { SectionHeader } from '../Common/SectionHeader';
import { StatCard } from '../Common/StatCard';
import { LaneSheet } from './LaneSheet';
import { PlannedSheet } from './PlannedSheet';
import { ScheduleLane } from './ScheduleLane';
import { WeekHeader } from './WeekHeader';

interface WeekGridProps {
  villageId: string;
  context: PlanningContext;
  schedule: Schedule;
}

export function WeekGrid({ villageId, context, schedule }: WeekGridProps): ReactElement {
  const [chosenWeekIndex, setWeekIndex] = useState(0);
  const [selection, setSelection] = useState<{ lane: WeekLane; entry?: WeekEntry } | null>(null);
  const weekCount = countWeeks(schedule);
  const weekIndex = Math.min(chosenWeekIndex, weekCount - 1);
  const week = useMemo(() => buildScheduleWeek(schedule, weekIndex), [schedule, weekIndex]);

  function renderSheet(lane: WeekLane, entry?: WeekEntry): ReactElement {
    const sheetProps = { villageId, context, onClose: () => setSelection(null) };
    if (!entry) {
      return (
        <LaneSheet
          lane={lane}
          now={context.now}
          onOpenEntry={(chosen) => setSelection({ lane, entry: chosen })}
          onClose={sheetProps.onClose}
        />
      );
    }
    if (entry.planned) {
      return <PlannedSheet {...sheetProps} worker={lane.worker} planned={entry.planned} />;
    }
    return <JobSheet {...sheetProps} workerKey={getWorkerKey(lane.worker)} />;
  }

  return (
    <>
      <Card style={styles.grid}>
        <WeekHeader
          week={week}
          weekIndex={weekIndex}
          weekCount={weekCount}
          now={context.now}
          onChangeWeek={setWeekIndex}
        />
        {week.lanes.map((lane) => (
          <ScheduleLane
            key={getWorkerKey(lane.worker)}
            lane={lane}
            week={week}
            onOpen={(entry) => setSelection({ lane, entry })}
          />
        ))}
      </Card>
      <SectionHeader title="Loot needed this week" />
      <View style={layout.cardRow}>
        {week.costs.map(({ currency, cost }) => (
          <StatCard
            key={currency}
            value={formatCompactNumber(cost)}
            label={CURRENCY_LABELS[currency]}
            color={currencyColors[currency]}
          />
        ))}
      </View>
      {selection && renderSheet(selection.lane, selection.entry)}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, padding: 12 },
});
