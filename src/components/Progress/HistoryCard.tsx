import progression from '@iconify-icons/game-icons/progression';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HALL_LABELS } from '../../domain/catalog/labels';
import type { Base } from '../../domain/catalog/types';
import type { DailyProgress } from '../../domain/history/dailyProgress';
import { calculateGain, getDayHallLevel } from '../../domain/history/progressSeries';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { useStoredData } from '../../hooks/useStoredData';
import { loadProgressSeries } from '../../store/history/historyThunks';
import { baseColors } from '../../theme/baseColors';
import { colors } from '../../theme/colors';
import { layout, radii } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { ChipGroup } from '../Common/ChipGroup';
import { Glow } from '../Common/Glow';
import { Glyph } from '../Common/Glyph';
import { RoundButton } from '../Common/RoundButton';
import { DaySheet } from './DaySheet';
import { GainPill } from './GainPill';
import { HistoryChart } from './HistoryChart';
import { StoredContent } from './StoredContent';

const RANGES = [7, 30, 90, 'all'] as const;

interface HistoryCardProps {
  record: VillageRecord;
  base: Base;
  now: number;
}

/** Explains a step in the line that is not progress. */
function describeDiscontinuity(series: DailyProgress[], base: Base): string | null {
  const [first] = series;
  const last = series.at(-1);
  if (!first || !last) {
    return null;
  }
  if (getDayHallLevel(first, base) !== getDayHallLevel(last, base)) {
    return `A new hall adds levels, so the gain counts from ${HALL_LABELS[base]} ${getDayHallLevel(last, base)}.`;
  }
  return first.importUpdatedAt === null && last.importUpdatedAt !== null
    ? 'The gain counts from your first import.'
    : null;
}

function FirstDay({ color }: { color: string }): ReactElement {
  return (
    <View style={layout.row}>
      <View aria-hidden style={[layout.centered, styles.glyph]}>
        <Glow color={color} />
        <Glyph glyph={progression} size={42} color={color} />
      </View>
      <View style={layout.fill}>
        <AppText variant="strong">Your history starts today</AppText>
        <AppText variant="secondary">
          Every day adds a point from tomorrow, even when you don’t open Buildkeep.
        </AppText>
      </View>
    </View>
  );
}

export function HistoryCard({ record, base, now }: HistoryCardProps): ReactElement {
  const [range, setRange] = useState<(typeof RANGES)[number]>(30);
  const [dayIndex, setDayIndex] = useState<number | null>(null);
  const history = useStoredData(
    useMemo(
      () => loadProgressSeries(record, now, range === 'all' ? null : range),
      [record, now, range],
    ),
  );
  const series = history.status === 'ready' ? history.data : [];
  const gain = calculateGain(series, base);
  const discontinuity = describeDiscontinuity(series, base);

  if (series.length === 1) {
    return (
      <Card>
        <FirstDay color={baseColors[base]} />
      </Card>
    );
  }
  return (
    <Card>
      <View style={[layout.spreadRow, styles.header]}>
        <AppText variant="strong" role="heading">
          {range === 'all' ? 'All time' : `Last ${range} days`}
        </AppText>
        {gain && <GainPill percent={gain.percent} />}
      </View>
      <StoredContent
        result={history}
        subject="Your history"
        skeleton={
          <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton} />
        }
      >
        {() => <HistoryChart series={series} base={base} onSelectDay={setDayIndex} />}
      </StoredContent>
      {discontinuity && <AppText variant="caption">{discontinuity}</AppText>}
      <View style={layout.spreadRow}>
        <View style={layout.fill}>
          <ChipGroup
            values={RANGES}
            selected={range}
            getLabel={(value) => (value === 'all' ? 'All' : `${value}d`)}
            onSelect={setRange}
          />
        </View>
        <RoundButton
          icon="calendar-search"
          label="See what finished each day"
          color={colors.accentText}
          isDisabled={series.length === 0}
          onPress={() => setDayIndex(series.length - 1)}
        />
      </View>
      {dayIndex !== null && (
        <DaySheet
          record={record}
          base={base}
          now={now}
          series={series}
          index={dayIndex}
          onSelectDay={setDayIndex}
          onClose={() => setDayIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 24 },
  glyph: { width: 76, height: 76 },
  skeleton: { height: 126, borderRadius: radii.control, backgroundColor: colors.raisedSurface },
});
