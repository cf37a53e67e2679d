import { groupBy } from '../../utils/collections';
import { createPlanningContext, type PlanningContext } from '../planner/planningContext';
import type { Village } from '../village/village';
import type { VillageRecord } from '../village/villageRecord';
import { getWorkerStatus, listWorkers, type Worker, type WorkerStatus } from './workers';

/** One busy worker, or all free workers of one village. */
export interface WorkerGroup {
  village: Village;
  context: PlanningContext;
  status: WorkerStatus;
  workers: [Worker, ...Worker[]];
}

/** Lists the workers of all `records`, soonest first, without building any schedule. */
export function listWorkerGroups(records: VillageRecord[], now: number): WorkerGroup[] {
  return records
    .flatMap((record) => {
      const context = createPlanningContext(record, now);
      const workersByJob = groupBy(listWorkers(context.state), (worker) => worker.job);
      return [...workersByJob].map(([job, workers]) => ({
        village: record.village,
        context,
        status: getWorkerStatus(job?.finishesAt ?? null, now),
        workers,
      }));
    })
    .sort(
      (first, second) =>
        (first.workers[0].job?.finishesAt ?? 0) - (second.workers[0].job?.finishesAt ?? 0),
    );
}
