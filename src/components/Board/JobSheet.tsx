import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { describeTarget, getTimerTarget } from '../../domain/planner/upgradeLabels';
import { calculateRemainingWorkMs } from '../../domain/workers/finishTime';
import { listJobs } from '../../domain/workers/jobs';
import { getWorkerKey, getWorkerName } from '../../domain/workers/workers';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import {
  logRemainingTime,
  logUpgradeCancellation,
  logUpgradeFinish,
} from '../../store/villages/loggingThunks';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatDayAndTime, formatTimeLeft } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Sheet } from '../Common/Sheet';
import { TickingText } from '../Common/TickingText';
import { HelperModeControl } from './HelperModeControl';
import { JobProgressBar } from './JobProgressBar';
import { RemainingTimeEditor } from './RemainingTimeEditor';

interface JobSheetProps {
  villageId: string;
  context: PlanningContext;
  workerKey: string;
  onClose: () => void;
}

/** The running upgrade of one worker. It closes itself when the upgrade ends. */
export function JobSheet({
  villageId,
  context,
  workerKey,
  onClose,
}: JobSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { getNow } = useServices();
  const isReadOnly = useIsReadOnly(villageId);
  const [isEditing, setIsEditing] = useState(false);
  const job = listJobs(context.state).find(({ timer }) => getWorkerKey(timer) === workerKey);
  const [logAndClose] = useAsyncAction(async (thunk: AppThunk<Promise<boolean>>) => {
    if (await dispatch(thunk)) {
      onClose();
    }
  });

  useEffect(() => {
    if (!job) {
      onClose();
    }
  }, [job, onClose]);

  if (!job) {
    return null;
  }
  const { timer, finishesAt } = job;
  return (
    <Sheet
      title={describeTarget(getTimerTarget(timer))}
      subtitle={getWorkerName(timer)}
      leading={<ItemTile gameId={timer.gameId} level={timer.level} />}
      onClose={onClose}
    >
      <Card gradient={HIGHLIGHT_GRADIENT}>
        <View style={layout.spreadWrapRow}>
          <TickingText variant="tabTitle" getText={(now) => formatTimeLeft(finishesAt, now)} />
          <AppText variant="secondary">{formatDayAndTime(finishesAt, context.now)}</AppText>
        </View>
        <JobProgressBar context={context} job={job} />
      </Card>
      {isEditing && (
        <RemainingTimeEditor
          initialMs={calculateRemainingWorkMs(context.state, timer, getNow())}
          onSave={(remainingMs) => logAndClose(logRemainingTime(villageId, timer, remainingMs))}
        />
      )}
      {!isEditing && !isReadOnly && (
        <>
          <ListCard>
            <ListRow
              icon="clock-edit-outline"
              title="Edit finish time"
              onPress={() => setIsEditing(true)}
            />
            <ListRow
              icon="check-circle-outline"
              iconColor={colors.success}
              title="Mark finished"
              hasChevron={false}
              onPress={() => logAndClose(logUpgradeFinish(villageId, timer))}
            />
            <ListRow
              icon="close-circle-outline"
              iconColor={colors.danger}
              title="Cancel upgrade"
              hasChevron={false}
              onPress={() => logAndClose(logUpgradeCancellation(villageId, timer))}
            />
          </ListCard>
          <HelperModeControl villageId={villageId} context={context} timer={timer} />
        </>
      )}
    </Sheet>
  );
}
