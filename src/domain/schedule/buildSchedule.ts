import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { Base, WorkerType } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import { getWorkerKey, listWorkers, type Worker } from '../workers/workers';
import { createAvailabilityLookup } from './availability';
import { measureLanes } from './measureLanes';
import type { Lane, Schedule } from './schedule';
import {
  createFastestPolicy,
  prioritizeUnlocks,
  chooseByQueueOrder,
  type SelectionPolicy,
} from './selectionPolicies';
import { simulateLanes } from './simulateLanes';
import { buildTaskGraph, type Task } from './taskGraph';

/**
 * The slacks that Fastest tries, as multiples of the longest single upgrade. A small slack leaves
 * more freedom to fit the player's day; a large one makes the builders finish more evenly.
 */
const SMALL_SLACK_FACTOR = 0.5;
const LARGE_SLACK_FACTOR = 2;

const WORKER_TYPES_BY_BASE: Record<Base, WorkerType[]> = {
  home: ['builder', 'lab', 'petHouse', 'builderBaseBuilder'],
  builder: ['builderBaseBuilder', 'starLab'],
};

/** A Laboratory or Pet House that is not built yet still gets a lane for the work that follows. */
function listLaneWorkers(context: PlanningContext, base: Base, tasks: Task[]): Worker[] {
  const workers = listWorkers(context.state);
  return WORKER_TYPES_BY_BASE[base].flatMap((workerType) => {
    const existing = workers.filter((worker) => worker.workerType === workerType);
    const needsLane =
      existing.every((worker) => worker.isGoblin) &&
      tasks.some((task) => task.upgrade.workerType === workerType);
    return needsLane
      ? [{ workerType, workerIndex: 0, isGoblin: false, job: null }, ...existing]
      : existing;
  });
}

function calculateDelayScore(schedule: Schedule): number {
  return schedule.finishesAt + schedule.buildersFinishAt + schedule.builderIdleMs;
}

/** Returns `baseline` unless a candidate improves on it without ending later. */
function chooseFastest(baseline: Schedule, candidates: Schedule[]): Schedule {
  let best = baseline;
  for (const candidate of candidates) {
    const isNoSlower =
      candidate.finishesAt <= baseline.finishesAt &&
      candidate.buildersFinishAt <= baseline.buildersFinishAt;
    if (isNoSlower && calculateDelayScore(candidate) < calculateDelayScore(best)) {
      best = candidate;
    }
  }
  return best;
}

function buildSchedule(context: PlanningContext, base: Base, fixedLanes: Lane[]): Schedule {
  const { tasks, blocked } = buildTaskGraph(context, base);
  const getAvailableAt = createAvailabilityLookup(context.settings.availability, context.now);
  const lanes = listLaneWorkers(context, base, tasks).map((worker) => ({
    worker,
    planned:
      fixedLanes.find((lane) => getWorkerKey(lane.worker) === getWorkerKey(worker))?.planned ?? [],
  }));

  function runPolicy(policy: SelectionPolicy): Schedule {
    const filledLanes = simulateLanes({ context, tasks, lanes, getAvailableAt }, policy);
    return { ...measureLanes(filledLanes, base, context.now), blocked };
  }

  const baseline = runPolicy(chooseByQueueOrder);
  if (context.settings.scheduleStrategy === 'priorities') {
    return baseline;
  }
  const longestMs = secondsToMilliseconds(Math.max(0, ...tasks.map((task) => task.price.seconds)));
  const maxPathMs = Math.max(0, ...tasks.map((task) => task.pathMs));
  const policies = [
    createFastestPolicy(SMALL_SLACK_FACTOR * longestMs, maxPathMs, getAvailableAt),
    prioritizeUnlocks(
      createFastestPolicy(LARGE_SLACK_FACTOR * longestMs, maxPathMs, getAvailableAt),
    ),
  ];
  return chooseFastest(baseline, policies.map(runPolicy));
}

const getHomeSchedule = memoizeByReference((context: PlanningContext) =>
  buildSchedule(context, 'home', []),
);

// The Home Village's schedule dates the gear-ups; the Builder Base plans its own work around them.
const getBuilderBaseSchedule = memoizeByReference((context: PlanningContext) =>
  buildSchedule(context, 'builder', getHomeSchedule(context).lanes),
);

/** Returns the schedule for the context's strategy and availability, built once for each context. */
export function getSchedule(context: PlanningContext, base: Base): Schedule {
  return base === 'home' ? getHomeSchedule(context) : getBuilderBaseSchedule(context);
}
