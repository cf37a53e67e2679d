import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HALL_LABELS } from '../../domain/catalog/labels';
import type { PlanningContext } from '../../domain/planner/planningContext';
import type { Schedule } from '../../domain/schedule/schedule';
import { getHallLevel } from '../../domain/village/structures';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCount, formatPercent } from '../../utils/formatNumber';
import { formatFullDate } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { Pill } from '../Common/Pill';
import { Touchable } from '../Common/Touchable';
import { describeAvailability } from './scheduleLabels';

interface ScheduleSummaryProps {
  context: PlanningContext;
  schedule: Schedule;
  onPress: () => void;
}

export function ScheduleSummary({
  context,
  schedule,
  onPress,
}: ScheduleSummaryProps): ReactElement {
  const hall = `${HALL_LABELS[schedule.base]} ${getHallLevel(context.state, schedule.base)}`;
  return (
    <Touchable accessibilityHint="Opens the schedule’s settings" onPress={onPress}>
      <Card gradient={HIGHLIGHT_GRADIENT} style={styles.card}>
        <View style={[layout.spreadWrapRow, styles.columns]}>
          <View>
            <AppText variant="secondary" color={colors.text}>{`${hall} maxed by`}</AppText>
            <AppText variant="title">{formatFullDate(schedule.finishesAt)}</AppText>
          </View>
          <View style={styles.availability}>
            <Pill
              icon="clock-edit-outline"
              label={describeAvailability(context.settings.availability)}
            />
            <AppText variant="caption">{`Builders idle ${formatPercent(100 * schedule.builderIdleRatio, 1)}`}</AppText>
          </View>
        </View>
        {schedule.blocked.length > 0 && (
          <AppText
            variant="caption"
            color={colors.warning}
          >{`Not counting ${formatCount(schedule.blocked.length, 'blocked upgrade')}, listed below`}</AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  columns: { columnGap: 0, rowGap: 6 },
  availability: { alignItems: 'center', gap: 4 },
  card: { gap: 2, padding: 12 },
});
