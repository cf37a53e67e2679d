import type { ReactElement } from 'react';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { calculateJobProgress } from '../../domain/workers/jobProgress';
import type { Job } from '../../domain/workers/jobs';
import { getWorkerStatus } from '../../domain/workers/workers';
import { useTickingValue } from '../../hooks/useTickingValue';
import { ProgressBar } from '../Common/ProgressBar';
import { STATUS_HEADERS } from './statusStyles';

export function JobProgressBar({
  context,
  job,
}: {
  context: PlanningContext;
  job: Job;
}): ReactElement {
  const percent = useTickingValue((now) =>
    Math.floor(100 * calculateJobProgress(context, job.timer, now)),
  );
  const { dotColor } = STATUS_HEADERS[getWorkerStatus(job.finishesAt, context.now)];
  return <ProgressBar fraction={percent / 100} color={dotColor} />;
}
