import { formatCompactNumber } from '../../utils/formatNumber';
import { formatDayAndTime } from '../../utils/formatTime';
import { CURRENCY_LABELS } from '../catalog/labels';
import type { WorkerType } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import { describeTarget, getTimerTarget, getUpgradeTarget } from '../planner/upgradeLabels';
import { getSchedule } from '../schedule/buildSchedule';
import type { VillageRecord } from '../village/villageRecord';
import {
  getWorkerBase,
  getWorkerKey,
  getWorkerName,
  listWorkers,
  type Worker,
} from '../workers/workers';
import type { DatedNotification } from './notification';
import { isReminderEnabled, type WorkerReminderKind } from './reminder';

const KIND_BY_WORKER_TYPE: Record<WorkerType, WorkerReminderKind> = {
  builder: 'builderFree',
  lab: 'labFree',
  petHouse: 'petFree',
  builderBaseBuilder: 'builderBaseFree',
  starLab: 'builderBaseFree',
};

export interface WorkerNotification extends DatedNotification {
  /** The item that finishes. */
  gameId: number;
}

function describeNextUpgrade(context: PlanningContext, worker: Worker, freeAt: number): string {
  const { lanes } = getSchedule(context, getWorkerBase(worker.workerType));
  const next = lanes.find((lane) => getWorkerKey(lane.worker) === getWorkerKey(worker))?.planned[0];
  if (!next) {
    return 'Nothing else is planned.';
  }
  const target = describeTarget(getUpgradeTarget(next.upgrade));
  const cost = `${formatCompactNumber(next.price.cost)} ${CURRENCY_LABELS[next.price.currency]}`;
  return next.startsAt > freeAt
    ? `Up next: ${target} for ${cost} (${formatDayAndTime(next.startsAt, freeAt)}).`
    : `Up next: ${target} for ${cost}.`;
}

/** Lists a notification for each running job that a reminder covers, soonest first. */
export function listWorkerNotifications(
  { village, reminders }: VillageRecord,
  context: PlanningContext,
): WorkerNotification[] {
  return listWorkers(context.state)
    .flatMap((worker): WorkerNotification | [] => {
      if (!worker.job || !isReminderEnabled(reminders, KIND_BY_WORKER_TYPE[worker.workerType])) {
        return [];
      }
      const { timer, finishesAt } = worker.job;
      const outcome = `${describeTarget(getTimerTarget(timer))} finished.`;
      // A Goblin leaves after its job, so it is never free and has no next upgrade.
      return {
        type: 'date',
        id: `${village.id}-${getWorkerKey(worker)}`,
        villageId: village.id,
        title: `${village.name}: ${getWorkerName(worker)} is ${worker.isGoblin ? 'done' : 'free'}`,
        body: worker.isGoblin
          ? outcome
          : `${outcome} ${describeNextUpgrade(context, worker, finishesAt)}`,
        firesAt: finishesAt,
        gameId: timer.gameId,
      };
    })
    .sort((first, second) => first.firesAt - second.firesAt);
}
