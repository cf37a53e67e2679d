import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScheduleWeek } from '../../domain/schedule/scheduleWeek';
import { colors } from '../../theme/colors';
import { layout, radii, sizes } from '../../theme/layout';
import { formatShortDate, formatWeekday } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { RoundButton } from '../Common/RoundButton';
import { Touchable } from '../Common/Touchable';

interface WeekHeaderProps {
  week: ScheduleWeek;
  weekIndex: number;
  weekCount: number;
  now: number;
  onChangeWeek: (weekIndex: number) => void;
}

export function WeekHeader({
  week,
  weekIndex,
  weekCount,
  now,
  onChangeWeek,
}: WeekHeaderProps): ReactElement {
  const isFirstWeek = weekIndex === 0;
  return (
    <View>
      <View style={[layout.spreadRow, styles.pager]}>
        <RoundButton
          icon="chevron-left"
          label="Previous week"
          variant="plain"
          isDisabled={isFirstWeek}
          onPress={() => onChangeWeek(weekIndex - 1)}
        />
        <Touchable
          disabled={isFirstWeek}
          onPress={() => onChangeWeek(0)}
          style={[layout.centered, styles.title]}
        >
          <AppText variant="strong">{`${formatShortDate(week.startsAt)} – ${formatShortDate(week.endsAt - 1)}`}</AppText>
          {!isFirstWeek && (
            <AppText
              variant="caption"
              color={colors.accentText}
            >{`Week ${weekIndex + 1} of ${weekCount} · Today`}</AppText>
          )}
        </Touchable>
        <RoundButton
          icon="chevron-right"
          label="Next week"
          variant="plain"
          isDisabled={weekIndex >= weekCount - 1}
          onPress={() => onChangeWeek(weekIndex + 1)}
        />
      </View>
      <View aria-hidden style={styles.days}>
        {week.days.map((day) => {
          const isToday = isSameDay(day, now);
          return (
            <View key={day} style={[styles.day, isToday && styles.today]}>
              <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                {formatWeekday(day)}
              </AppText>
              <AppText variant="strong" color={isToday ? colors.accentText : colors.text}>
                {new Date(day).getDate()}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -10, marginTop: -10 },
  title: { flex: 1, minHeight: sizes.touchTarget },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 4, borderRadius: radii.control - 2 },
  today: { backgroundColor: colors.background },
});
