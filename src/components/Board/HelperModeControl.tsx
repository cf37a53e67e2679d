import type { ReactElement } from 'react';
import { getItemName } from '../../domain/catalog/catalog';
import { findHelperId } from '../../domain/logging/assignHelper';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { getLevel } from '../../domain/village/structures';
import type { Timer } from '../../domain/village/villageState';
import { findUpcomingShift } from '../../domain/workers/helperStatus';
import { useAppDispatch } from '../../store/hooks';
import { logHelperMode, type HelperMode } from '../../store/villages/loggingThunks';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { SectionHeader } from '../Common/SectionHeader';
import { SegmentedControl } from '../Common/SegmentedControl';

const MODE_LABELS: Record<HelperMode, string> = {
  none: 'No helper',
  once: 'One shift',
  daily: 'Every day',
};

interface HelperModeControlProps {
  villageId: string;
  context: PlanningContext;
  timer: Timer;
}

function getMode(timer: Timer, shiftAt: number | undefined): HelperMode {
  if (shiftAt === undefined) {
    return 'none';
  }
  return timer.helperRepeatsAt === null ? 'once' : 'daily';
}

export function HelperModeControl({
  villageId,
  context: { state, now },
  timer,
}: HelperModeControlProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const helperId = findHelperId(state, timer);
  if (helperId === undefined) {
    return null;
  }
  const shiftAt = findUpcomingShift(timer, now);
  // The game cannot recall a helper from a running shift.
  const isWorking = shiftAt !== undefined && shiftAt <= now;
  return (
    <>
      <SectionHeader
        title={getItemName(helperId)}
        detail={`Saves ${getLevel(state, helperId)}h a shift`}
      />
      <SegmentedControl<HelperMode>
        values={isWorking ? ['once', 'daily'] : ['none', 'once', 'daily']}
        selected={getMode(timer, shiftAt)}
        getLabel={(mode) => MODE_LABELS[mode]}
        onSelect={(mode) => void dispatch(logHelperMode(villageId, timer, mode))}
      />
      {shiftAt !== undefined && (
        <AppText variant="caption">
          {isWorking ? 'Working on this now.' : `Next shift: ${formatDayAndTime(shiftAt, now)}.`}
          {timer.helperRepeatsAt !== null && ' Daily shifts make the finish time an estimate.'}
        </AppText>
      )}
    </>
  );
}
