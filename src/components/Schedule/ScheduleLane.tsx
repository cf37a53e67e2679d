import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ScheduleWeek, WeekEntry, WeekLane } from '../../domain/schedule/scheduleWeek';
import { buildWeekBars } from '../../domain/schedule/weekBars';
import { getWorkerName } from '../../domain/workers/workers';
import { applyOpacity, colors } from '../../theme/colors';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { ScheduleBar } from './ScheduleBar';

interface ScheduleLaneProps {
  lane: WeekLane;
  week: ScheduleWeek;
  /** Called without an entry to list the lane's whole week. */
  onOpen: (entry?: WeekEntry) => void;
}

export function ScheduleLane({ lane, week, onOpen }: ScheduleLaneProps): ReactElement {
  const isEmpty = lane.entries.length === 0;
  const workerName = getWorkerName(lane.worker);
  return (
    <View>
      <Touchable
        aria-label={isEmpty ? undefined : `${workerName}, this week’s upgrades`}
        disabled={isEmpty}
        onPress={() => onOpen()}
        style={styles.label}
      >
        <AppText variant="caption">
          {isEmpty ? `${workerName} · nothing this week` : workerName}
        </AppText>
        {!isEmpty && <Icon name="chevron-right" size={14} color={colors.mutedText} />}
      </Touchable>
      <Pressable
        accessible={false}
        disabled={isEmpty}
        onPress={() => onOpen()}
        style={[styles.track, isEmpty && styles.emptyTrack]}
      >
        {week.days.map((day, index) => (
          <View key={day} style={[styles.day, index > 0 && styles.dayDivider]} />
        ))}
        {buildWeekBars(lane.entries, week).map((bar, index) => (
          <ScheduleBar
            key={index}
            bar={bar}
            onPress={() => onOpen(bar.entries.length === 1 ? bar.entries[0] : undefined)}
          />
        ))}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', paddingTop: 7, paddingBottom: 3 },
  track: {
    flexDirection: 'row',
    height: 32,
    borderRadius: 8,
    backgroundColor: applyOpacity(colors.background, 0.35),
  },
  emptyTrack: { height: 8 },
  day: { flex: 1 },
  dayDivider: { borderLeftWidth: 1, borderLeftColor: colors.surface },
});
