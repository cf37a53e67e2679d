import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BASE_LABELS, HALL_LABELS } from '../../domain/catalog/labels';
import { BASES, type Base } from '../../domain/catalog/types';
import { calculateBaseProgress } from '../../domain/progress/baseProgress';
import type { ComparedState } from '../../domain/snapshots/snapshotComparison';
import { getHallLevel } from '../../domain/village/structures';
import { baseColors } from '../../theme/baseColors';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatSignedNumber } from '../../utils/formatNumber';
import { formatClockTime, formatDay } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { HallShield } from '../Common/HallShield';
import { Icon } from '../Common/Icon';
import { StatCard } from '../Common/StatCard';
import { formatGain } from '../Progress/GainPill';

interface ComparedPair {
  before: ComparedState;
  after: ComparedState;
}

function ComparedSide({
  side: { takenAt, state },
  now,
}: {
  side: ComparedState;
  now: number;
}): ReactElement {
  return (
    <View accessible style={styles.side}>
      <HallShield townHall={getHallLevel(state, 'home')} size={38} />
      <AppText variant="strong" align="center" style={styles.day}>
        {takenAt === null ? 'Now' : formatDay(takenAt, now)}
      </AppText>
      <AppText variant="secondary">{formatClockTime(takenAt ?? now)}</AppText>
    </View>
  );
}

/** Percents at different halls are not comparable, so the halls are shown instead. */
function BaseGain({ before, after, base }: ComparedPair & { base: Base }): ReactElement {
  const hallGain = getHallLevel(after.state, base) - getHallLevel(before.state, base);
  if (hallGain !== 0) {
    return (
      <StatCard
        value={formatSignedNumber(hallGain)}
        label={HALL_LABELS[base]}
        color={baseColors[base]}
      />
    );
  }
  const gain =
    calculateBaseProgress(after.state, base).percent -
    calculateBaseProgress(before.state, base).percent;
  return <StatCard value={formatGain(gain)} label={BASE_LABELS[base]} color={baseColors[base]} />;
}

export function ComparisonSummary({
  before,
  after,
  netLevelCount,
  now,
}: ComparedPair & { netLevelCount: number; now: number }): ReactElement {
  return (
    <>
      <Card gradient={HIGHLIGHT_GRADIENT} style={layout.row}>
        <ComparedSide side={before} now={now} />
        <Icon name="arrow-right" color={colors.accentText} />
        <ComparedSide side={after} now={now} />
      </Card>
      <View style={layout.cardRow}>
        <StatCard
          value={formatSignedNumber(netLevelCount)}
          label={Math.abs(netLevelCount) === 1 ? 'level' : 'levels'}
          color={netLevelCount < 0 ? colors.danger : colors.success}
        />
        {BASES.filter((base) => getHallLevel(after.state, base) > 0).map((base) => (
          <BaseGain key={base} before={before} after={after} base={base} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center' },
  day: { marginTop: 4 },
});
