import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import type { Base } from '../../domain/catalog/types';
import { getDayStart, type DailyProgress } from '../../domain/history/dailyProgress';
import { getDayPercent } from '../../domain/history/progressSeries';
import { baseColors } from '../../theme/baseColors';
import { colors } from '../../theme/colors';
import { layout, spacing } from '../../theme/layout';
import { textStyles } from '../../theme/typography';
import { createRange } from '../../utils/collections';
import { formatPercent } from '../../utils/formatNumber';
import { formatShortDate } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { calculatePercentAxis, downsampleValues, SECTION_COUNT } from './chartScale';

const AXIS_WIDTH = 40;
/** Keeps the dots at both ends of the line inside the plot. */
const LINE_INSET = 6;
const MAX_DOTTED_POINT_COUNT = 8;

interface HistoryChartProps {
  /** Two or more consecutive days that end today. */
  series: DailyProgress[];
  base: Base;
  onSelectDay: (index: number) => void;
}

export function HistoryChart({ series, base, onSelectDay }: HistoryChartProps): ReactElement {
  const plotWidth =
    useWindowDimensions().width - 2 * (spacing.screen + spacing.cardPadding) - AXIS_WIDTH;
  const lineWidth = plotWidth - 2 * LINE_INSET;
  const percents = downsampleValues(series.map((day) => getDayPercent(day, base)));
  const axis = calculatePercentAxis(percents);
  const lastIndex = series.length - 1;
  // A few days without a middle one would put the middle label between two dots.
  const hasMiddleLabel = lastIndex % 2 === 0 || series.length > MAX_DOTTED_POINT_COUNT;
  const labelledDays = series.filter(
    (_, index) => index === 0 || (hasMiddleLabel && index === Math.floor(lastIndex / 2)),
  );

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const fraction = (nativeEvent.locationX - AXIS_WIDTH - LINE_INSET) / lineWidth;
    onSelectDay(Math.round(Math.min(1, Math.max(0, fraction)) * lastIndex));
  }

  return (
    <View>
      <View aria-hidden>
        <LineChart
          areaChart
          disableScroll
          data={percents.map((percent, index) => ({
            value: percent - axis.min,
            hideDataPoint: percents.length > MAX_DOTTED_POINT_COUNT && index < percents.length - 1,
          }))}
          height={92}
          width={plotWidth}
          spacing={lineWidth / (percents.length - 1)}
          initialSpacing={LINE_INSET}
          endSpacing={0}
          maxValue={axis.step * SECTION_COUNT}
          stepValue={axis.step}
          noOfSections={SECTION_COUNT}
          yAxisLabelTexts={createRange(SECTION_COUNT + 1).map(
            (index) => `${axis.min + index * axis.step}%`,
          )}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={styles.axisText}
          yAxisLabelContainerStyle={styles.axisLabel}
          allowFontScaling={false}
          yAxisThickness={0}
          xAxisLabelsHeight={0}
          xAxisColor={colors.border}
          xAxisType="dashed"
          rulesColor={colors.border}
          color={baseColors[base]}
          thickness={2.5}
          startFillColor={baseColors[base]}
          endFillColor={baseColors[base]}
          startOpacity={0.4}
          endOpacity={0.02}
          dataPointsColor={colors.white}
          dataPointsRadius={4}
        />
        <View style={[layout.spreadRow, styles.dates]}>
          {labelledDays.map(({ date }) => (
            <AppText key={date} variant="caption">
              {formatShortDate(getDayStart(date))}
            </AppText>
          ))}
          <AppText variant="caption">Today</AppText>
        </View>
      </View>
      {/* A responder, unlike the chart's own pointer, leaves a vertical drag to the screen. */}
      <View
        accessible
        role="img"
        aria-label={`History chart, from ${formatPercent(percents[0] ?? 0, 1)} to ${formatPercent(percents.at(-1) ?? 0, 1)}`}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  axisText: { ...textStyles.caption, color: colors.mutedText },
  axisLabel: { justifyContent: 'flex-start' },
  dates: { marginTop: 8, marginLeft: AXIS_WIDTH },
});
