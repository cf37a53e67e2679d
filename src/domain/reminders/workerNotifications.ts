import { formatCompactNumber } from '../../utils/formatNumber';
import { formatDayAndTime } from '../../utils/formatTime';
import { CURRENCY_LABELS } from '../catalog/labels';
import type { WorkerType } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import { CATEGORY_BY_WORKER_TYPE } from '../planner/priority';
import { describeTarget, getTimerTarget, getUpgradeTarget } from '../planner/upgradeLabels';
import { getUpgradeQueues, type QueueRow } from '../planner/upgradeQueues';
import { getSchedule } from '../schedule/buildSchedule';
import { resolveState } from '../village/resolveState';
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

/** The schedule leaves out halls and walls, which the board suggests when nothing else is left. */
function findUnscheduledUpgrade(
  context: PlanningContext,
  { workerType }: Worker,
  freeAt: number,
): QueueRow | undefined {
  const freeContext = { ...context, state: resolveState(context.state, freeAt), now: freeAt };
  const { rows, wallRows } = getUpgradeQueues(freeContext)[CATEGORY_BY_WORKER_TYPE[workerType]];
  const hallRows = rows.filter((row) => row.upgrade.item.group === 'hall');
  return [...hallRows, ...wallRows].find((row) => row.upgrade.workerType === workerType);
}

function describeNextUpgrade(context: PlanningContext, worker: Worker, freeAt: number): string {
  const { lanes } = getSchedule(context, getWorkerBase(worker.workerType));
  const planned = lanes.find((lane) => getWorkerKey(lane.worker) === getWorkerKey(worker))
    ?.planned[0];
  const next = planned ?? findUnscheduledUpgrade(context, worker, freeAt);
  if (!next) {
    return 'Nothing else is planned.';
  }
  const target = describeTarget(getUpgradeTarget(next.upgrade));
  const cost = `${formatCompactNumber(next.price.cost)} ${CURRENCY_LABELS[next.price.currency]}`;
  return planned && planned.startsAt > freeAt
    ? `Up next: ${target} for ${cost} (${formatDayAndTime(planned.startsAt, freeAt)}).`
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
