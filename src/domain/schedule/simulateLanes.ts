import { millisecondsInSecond } from 'date-fns/constants';
import { getEffectivePrice } from '../costs/effectivePrice';
import type { PlanningContext } from '../planner/planningContext';
import type { AvailabilityLookup } from './availability';
import type { Lane, PlannedUpgrade } from './schedule';
import type { SelectionPolicy } from './selectionPolicies';
import type { Task } from './taskGraph';
import { TaskPool } from './TaskPool';

export interface Simulation {
  context: PlanningContext;
  tasks: Task[];
  /** Each lane's `planned` upgrades are fixed; the simulation fills the time around them. */
  lanes: Lane[];
  getAvailableAt: AvailabilityLookup;
}

interface OpenLane extends Lane {
  freeAt: number;
  fixed: PlannedUpgrade[];
}

function calculateRemainingMs(
  lane: OpenLane,
  lanes: OpenLane[],
  pool: TaskPool,
  instant: number,
): number {
  const { workerType } = lane.worker;
  let workMs = pool.unstartedWorkMs[workerType];
  let laneCount = 0;
  for (const { worker, freeAt } of lanes) {
    if (worker.workerType === workerType) {
      workMs += Math.max(0, freeAt - instant);
      laneCount += 1;
    }
  }
  return workMs / laneCount;
}

/** List scheduling: whenever the player is around, each free worker starts the task that `policy` selects. */
export function simulateLanes(simulation: Simulation, policy: SelectionPolicy): Lane[] {
  const { context, getAvailableAt } = simulation;
  const pool = new TaskPool(simulation.tasks);
  const allLanes = simulation.lanes.map(({ worker, planned }): OpenLane => ({
    worker,
    planned: [],
    fixed: [...planned],
    freeAt: worker.job?.finishesAt ?? context.now,
  }));
  const lanes = allLanes.filter((lane) => !lane.worker.isGoblin);

  function fillLane(lane: OpenLane, startsAt: number): void {
    const readyTasks = pool.readyTasks[lane.worker.workerType];
    // An instant upgrade leaves its worker free, so one lane can start several tasks at once.
    while (lane.freeAt <= startsAt && readyTasks[0]) {
      const remainingMs = calculateRemainingMs(lane, lanes, pool, startsAt);
      const { task, reason } = policy({
        firstTask: readyTasks[0],
        readyTasks,
        startsAt,
        remainingMs,
      });
      const price = getEffectivePrice(task.upgrade, context.settings, startsAt);
      const finishesAt = startsAt + price.seconds * millisecondsInSecond;
      const nextFixed = lane.fixed[0];
      if (nextFixed && nextFixed.startsAt < finishesAt) {
        lane.fixed.shift();
        lane.planned.push(nextFixed);
        lane.freeAt = nextFixed.finishesAt;
      } else {
        lane.planned.push({
          upgrade: task.upgrade,
          chain: task.chain,
          price,
          startsAt,
          finishesAt,
          reason,
        });
        lane.freeAt = finishesAt;
        pool.startTask(task, finishesAt);
        pool.releaseTasks(startsAt);
      }
    }
  }

  let nextEventAt = context.now;
  while (nextEventAt < Infinity) {
    const instant = getAvailableAt(nextEventAt);
    pool.releaseTasks(instant);
    nextEventAt = Infinity;
    for (const lane of lanes) {
      if (lane.freeAt <= instant) {
        fillLane(lane, instant);
      }
      if (lane.freeAt > instant && lane.freeAt < nextEventAt) {
        nextEventAt = lane.freeAt;
      }
    }
    nextEventAt = Math.min(nextEventAt, pool.getNextReleaseAt());
  }
  return allLanes.map(({ worker, planned, fixed }) => ({
    worker,
    planned: [...planned, ...fixed],
  }));
}
