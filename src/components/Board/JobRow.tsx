import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { getTimerTarget } from '../../domain/planner/upgradeLabels';
import { calculateHelperSavingMs } from '../../domain/workers/finishTime';
import { HELPER_ID_BY_WORKER_TYPE } from '../../domain/workers/helperShifts';
import type { Job } from '../../domain/workers/jobs';
import { getWorkerName, getWorkerStatus } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatDayAndTime, formatDuration, formatTimeLeft } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { ItemTile } from '../Common/ItemTile';
import { TickingText } from '../Common/TickingText';
import { Touchable } from '../Common/Touchable';
import { UpgradeTitle } from '../Items/UpgradeTitle';
import { getHelperShortName } from './helperLabels';
import { JobProgressBar } from './JobProgressBar';

interface JobRowProps {
  context: PlanningContext;
  job: Job;
  /** Shown before the worker's name in a list of several villages. */
  villageName?: string;
  onPress: () => void;
}

export function JobRow({ context, job, villageName, onPress }: JobRowProps): ReactElement {
  const { timer, finishesAt } = job;
  const isFinishingSoon = getWorkerStatus(finishesAt, context.now) === 'finishingSoon';
  const helperId = HELPER_ID_BY_WORKER_TYPE[timer.workerType];
  const savedSeconds = millisecondsToSeconds(calculateHelperSavingMs(context.state, timer));
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ItemTile gameId={timer.gameId} level={timer.level} />
      <View style={styles.details}>
        <View style={layout.spreadRow}>
          <UpgradeTitle target={getTimerTarget(timer)} />
          <TickingText
            variant="number"
            color={isFinishingSoon ? colors.warning : colors.text}
            getText={(now) => formatTimeLeft(finishesAt, now)}
            style={styles.countdown}
          />
        </View>
        <JobProgressBar context={context} job={job} />
        <View style={layout.spreadWrapRow}>
          <AppText variant="caption" style={layout.shrink}>
            {villageName && <AppText variant="captionStrong">{villageName} · </AppText>}
            {getWorkerName(timer)}
            {helperId !== undefined && savedSeconds > 0 && (
              <AppText
                variant="caption"
                color={colors.success}
              >{` · ${getHelperShortName(helperId)} −${formatDuration(savedSeconds)}`}</AppText>
            )}
          </AppText>
          <AppText variant="caption">
            {timer.helperRepeatsAt !== null && '≈ '}
            {formatDayAndTime(finishesAt, context.now)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  details: { flex: 1, gap: 5 },
  countdown: { flexShrink: 0 },
});
