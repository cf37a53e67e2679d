import { millisecondsInSecond } from 'date-fns/constants';
import type { AvailabilityLookup } from './availability';
import type { SelectionReason } from './schedule';
import type { Task } from './taskGraph';

export interface Decision {
  /** The first of `readyTasks`. */
  firstTask: Task;
  /** The tasks that the free worker could start, in queue order. */
  readyTasks: Task[];
  startsAt: number;
  /** How long the workers of this type need for all their work if it is spread evenly. */
  remainingMs: number;
}

export interface Selection {
  task: Task;
  reason: SelectionReason;
}

export type SelectionPolicy = (decision: Decision) => Selection;

export function chooseByQueueOrder({ firstTask }: Decision): Selection {
  return { task: firstTask, reason: 'queueOrder' };
}

function findLongestPath({ readyTasks }: Decision): Task {
  return readyTasks.reduce((longest, task) => (task.pathMs > longest.pathMs ? task : longest));
}

/** Among the tasks of the highest weight, finds the one that leaves its worker waiting least. */
function findShortestWait(decision: Decision, getAvailableAt: AvailabilityLookup): Task {
  let best = decision.firstTask;
  let bestWaitMs = Infinity;
  let previousSeconds = -1;
  for (const task of decision.readyTasks) {
    if (task.weight < best.weight || bestWaitMs === 0) {
      break;
    }
    // Neighbors in the queue are often copies with the same duration.
    if (task.price.seconds === previousSeconds) {
      continue;
    }
    previousSeconds = task.price.seconds;
    const finishesAt = decision.startsAt + task.price.seconds * millisecondsInSecond;
    const waitMs = getAvailableAt(finishesAt) - finishesAt;
    if (waitMs < bestWaitMs) {
      best = task;
      bestWaitMs = waitMs;
    }
  }
  return best;
}

/**
 * Starts the longest chain once it would end within `slackMs` of all the remaining work, because
 * delaying it further delays the whole schedule. Until then, weights decide. `maxPathMs` is the
 * longest chain of the whole graph, and saves the search while no chain can be that long.
 */
export function createFastestPolicy(
  slackMs: number,
  maxPathMs: number,
  getAvailableAt: AvailabilityLookup,
): SelectionPolicy {
  return (decision) => {
    const criticalMs = decision.remainingMs - slackMs;
    const longest = maxPathMs >= criticalMs ? findLongestPath(decision) : null;
    if (longest && longest.pathMs >= criticalMs) {
      return { task: longest, reason: 'longChain' };
    }
    const task = findShortestWait(decision, getAvailableAt);
    return { task, reason: task === decision.firstTask ? 'queueOrder' : 'shortWait' };
  };
}

/** Keeps `policy` from delaying the queue's first task when another kind of worker waits for it. */
export function prioritizeUnlocks(policy: SelectionPolicy): SelectionPolicy {
  return (decision) => {
    const { successors, upgrade } = decision.firstTask;
    const isUnlock = successors.some((task) => task.upgrade.workerType !== upgrade.workerType);
    return isUnlock ? chooseByQueueOrder(decision) : policy(decision);
  };
}
