import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { listJobs } from '../../domain/workers/jobs';
import { getWorkerKey, getWorkerStatus } from '../../domain/workers/workers';
import { layout } from '../../theme/layout';
import { ListCard } from '../Common/ListCard';
import { SectionHeader } from '../Common/SectionHeader';
import { JobRow } from './JobRow';
import { STATUS_HEADERS } from './statusStyles';

interface JobSectionProps {
  status: 'finishingSoon' | 'busy';
  context: PlanningContext;
  onOpenJob: (workerKey: string) => void;
}

export function JobSection({ status, context, onOpenJob }: JobSectionProps): ReactElement | null {
  const jobs = listJobs(context.state).filter(
    (job) => getWorkerStatus(job.finishesAt, context.now) === status,
  );
  if (jobs.length === 0) {
    return null;
  }
  return (
    <View role="list" aria-label={STATUS_HEADERS[status].title} style={layout.cardStack}>
      <SectionHeader {...STATUS_HEADERS[status]} detail={jobs.length} />
      <ListCard>
        {jobs.map((job) => (
          <JobRow
            key={getWorkerKey(job.timer)}
            context={context}
            job={job}
            onPress={() => onOpenJob(getWorkerKey(job.timer))}
          />
        ))}
      </ListCard>
    </View>
  );
}
