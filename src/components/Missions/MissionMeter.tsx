import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMissionStatus, type TrackedMission } from '../../domain/missions/mission';
import { colors, currencyColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCompactNumber, formatExactNumber } from '../../utils/formatNumber';
import { formatShortDate, formatTimeLeft } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { IconLabel } from '../Common/IconLabel';
import { ProgressBar } from '../Common/ProgressBar';
import { TickingText } from '../Common/TickingText';

interface MissionMeterProps {
  mission: TrackedMission;
  now: number;
}

/** An amount that would round up to the target is written in full. */
function formatProgress({ progress, target }: TrackedMission): string {
  const roundsToTarget =
    progress < target && formatCompactNumber(progress) === formatCompactNumber(target);
  return [progress, target]
    .map((amount) => (roundsToTarget ? formatExactNumber(amount) : formatCompactNumber(amount)))
    .join(' of ');
}

function StatusLabel({ mission, now }: MissionMeterProps): ReactElement {
  switch (getMissionStatus(mission, now)) {
    case 'active':
      return (
        <IconLabel icon="clock-outline">
          <TickingText
            variant="caption"
            getText={(instant) => `${formatTimeLeft(mission.endsAt, instant)} left`}
          />
        </IconLabel>
      );
    case 'completed':
      return (
        <IconLabel icon="check-circle" color={colors.success}>
          <AppText variant="captionStrong" color={colors.success}>
            Completed
          </AppText>
        </IconLabel>
      );
    case 'expired':
      return (
        <IconLabel icon="clock-remove-outline">
          <AppText variant="caption">Ended {formatShortDate(mission.endsAt - 1)}</AppText>
        </IconLabel>
      );
  }
}

/** A mission's bar, with its amounts and its time left or outcome. */
export function MissionMeter({ mission, now }: MissionMeterProps): ReactElement {
  const colorByStatus = {
    active: mission.currency ? currencyColors[mission.currency] : colors.accent,
    completed: colors.success,
    expired: colors.mutedText,
  };
  return (
    <>
      <ProgressBar
        fraction={mission.progress / mission.target}
        color={colorByStatus[getMissionStatus(mission, now)]}
      />
      <View style={layout.spreadWrapRow}>
        <AppText variant="caption" color={colors.text}>
          {formatProgress(mission)}
        </AppText>
        <StatusLabel mission={mission} now={now} />
      </View>
    </>
  );
}
