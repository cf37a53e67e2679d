import { millisecondsInSecond } from 'date-fns/constants';
import { groupBy } from '../../utils/collections';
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

/** Returns the average time that `lanes` need for their current jobs and `unstartedWorkMs`. */
function calculateRemainingMs(lanes: OpenLane[], unstartedWorkMs: number, instant: number): number {
  // A single worker ends at the same time in any order, so none of its chains is critical.
  if (lanes.length === 1) {
    return Infinity;
  }
  let workMs = unstartedWorkMs;
  for (const { freeAt } of lanes) {
    workMs += freeAt > instant ? freeAt - instant : 0;
  }
  return workMs / lanes.length;
}

/** List scheduling: whenever the player is around, each free worker starts what `policy` selects. */
export function simulateLanes(simulation: Simulation, policy: SelectionPolicy): Lane[] {
  const { context, getAvailableAt } = simulation;
  const pool = new TaskPool(simulation.tasks);
  const allLanes = simulation.lanes.map(({ worker, planned }): OpenLane => ({
    worker,
    planned: [],
    fixed: [...planned],
    freeAt: worker.job?.finishesAt ?? context.now,
  }));
  const lanesByType = groupBy(
    allLanes.filter(({ worker }) => !worker.isGoblin),
    (lane) => lane.worker.workerType,
  );
  // Builders choose before researchers, because an instant construction can unlock research. Within a
  // type, the workers that are free now choose first, so that their lanes agree with the board.
  const lanes = [...lanesByType.values()].flatMap((group) =>
    group.sort((first, second) => first.freeAt - second.freeAt),
  );

  function startNextTask(lane: OpenLane, firstTask: Task, startsAt: number): void {
    const { workerType } = lane.worker;
    const remainingMs = calculateRemainingMs(
      lanesByType.get(workerType) ?? [],
      pool.unstartedWorkMs[workerType],
      startsAt,
    );
    const { task, reason } = policy({
      firstTask,
      readyTasks: pool.readyTasks[workerType],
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
      return;
    }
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
    if (finishesAt === startsAt) {
      pool.releaseTasks(startsAt);
    }
  }

  let nextEventAt = context.now;
  while (nextEventAt < Infinity) {
    const instant = getAvailableAt(nextEventAt);
    pool.releaseTasks(instant);
    nextEventAt = Infinity;
    for (const lane of lanes) {
      // An instant upgrade leaves its worker free, so one lane can start several tasks at once.
      while (lane.freeAt <= instant) {
        const firstTask = pool.readyTasks[lane.worker.workerType][0];
        if (!firstTask) {
          break;
        }
        startNextTask(lane, firstTask, instant);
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
