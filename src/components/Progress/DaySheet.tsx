import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findItem } from '../../domain/catalog/catalog';
import { BASE_LABELS } from '../../domain/catalog/labels';
import type { Base } from '../../domain/catalog/types';
import { getDayStart, type DailyProgress } from '../../domain/history/dailyProgress';
import { calculateGain, getDayPercent } from '../../domain/history/progressSeries';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { useStoredData } from '../../hooks/useStoredData';
import { loadFinishedUpgrades } from '../../store/history/historyThunks';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatPercent } from '../../utils/formatNumber';
import { formatDay } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { RoundButton } from '../Common/RoundButton';
import { SectionHeader } from '../Common/SectionHeader';
import { Sheet } from '../Common/Sheet';
import { UpgradeTitle } from '../Items/UpgradeTitle';
import { GainPill } from './GainPill';
import { StoredContent } from './StoredContent';

interface HistoryScope {
  record: VillageRecord;
  base: Base;
  now: number;
}

interface DaySheetProps extends HistoryScope {
  series: DailyProgress[];
  index: number;
  onSelectDay: (index: number) => void;
  onClose: () => void;
}

function FinishedUpgrades({
  record,
  base,
  now,
  date,
}: HistoryScope & { date: string }): ReactElement {
  const finished = useStoredData(
    useMemo(() => loadFinishedUpgrades(record, now, date), [record, now, date]),
  );
  return (
    <StoredContent result={finished} subject="That day">
      {(allUpgrades) => {
        const upgrades = allUpgrades.filter(({ gameId }) => findItem(gameId)?.base === base);
        return (
          <ListCard>
            {upgrades.length === 0 && (
              <ListRow icon="timer-sand" iconColor={colors.mutedText} title="No upgrade finished" />
            )}
            {upgrades.map((upgrade) => (
              <ListRow
                key={upgrade.stepKey}
                leading={<ItemTile gameId={upgrade.gameId} size={36} />}
                title={<UpgradeTitle target={upgrade} count={upgrade.count} />}
              />
            ))}
          </ListCard>
        );
      }}
    </StoredContent>
  );
}

export function DaySheet({
  series,
  index,
  onSelectDay,
  onClose,
  ...scope
}: DaySheetProps): ReactElement | null {
  const { base, now } = scope;
  const day = series[index];
  if (!day) {
    return null;
  }
  const gain = calculateGain(series.slice(Math.max(0, index - 1), index + 1), base);
  return (
    <Sheet
      title={formatDay(getDayStart(day.date), now)}
      subtitle={BASE_LABELS[base]}
      onClose={onClose}
    >
      <SectionHeader title="Finished" />
      <FinishedUpgrades {...scope} date={day.date} />
      {/* The arrows come last, so they stay under the thumb when the sheet's height changes. */}
      <Card gradient={HIGHLIGHT_GRADIENT} style={layout.spreadRow}>
        <RoundButton
          icon="chevron-left"
          label="Previous day"
          variant="plain"
          isDisabled={index === 0}
          onPress={() => onSelectDay(index - 1)}
        />
        <View style={[layout.wrapRow, layout.centered, layout.fill]}>
          <AppText variant="title">{formatPercent(getDayPercent(day, base), 1)}</AppText>
          {gain && <GainPill percent={gain.percent} />}
        </View>
        <RoundButton
          icon="chevron-right"
          label="Next day"
          variant="plain"
          isDisabled={index === series.length - 1}
          onPress={() => onSelectDay(index + 1)}
        />
      </Card>
    </Sheet>
  );
}
