import { millisecondsInSecond } from 'date-fns/constants';
import type { WorkerType } from '../catalog/types';
import { compareRankedUpgrades } from '../planner/upgradeQueues';
import type { Task } from './taskGraph';

function findInsertionIndex(sortedTasks: Task[], task: Task): number {
  let low = 0;
  let high = sortedTasks.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const middleTask = sortedTasks[middle];
    if (middleTask && compareRankedUpgrades(middleTask, task) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Tracks the unstarted tasks of one simulation: which are ready, and when the others will be. */
export class TaskPool {
  /** Tasks that can start, in queue order. */
  readonly readyTasks: Record<WorkerType, Task[]> = {
    builder: [],
    lab: [],
    petHouse: [],
    builderBaseBuilder: [],
    starLab: [],
  };
  readonly unstartedWorkMs: Record<WorkerType, number> = {
    builder: 0,
    lab: 0,
    petHouse: 0,
    builderBaseBuilder: 0,
    starLab: 0,
  };
  private readonly finishTimes = new Map<Task, number>();
  /** Tasks whose predecessors have all started, latest `readyAt` first. */
  private readonly pending: { task: Task; readyAt: number }[];

  constructor(tasks: Task[]) {
    for (const { upgrade, price } of tasks) {
      this.unstartedWorkMs[upgrade.workerType] += price.seconds * millisecondsInSecond;
    }
    this.pending = tasks
      .filter((task) => task.predecessors.length === 0)
      .map((task) => ({ task, readyAt: task.releasedAt }))
      .sort((first, second) => second.readyAt - first.readyAt);
  }

  getNextReleaseAt(): number {
    return this.pending[this.pending.length - 1]?.readyAt ?? Infinity;
  }

  /** Moves the tasks that can start at `instant` into `readyTasks`. */
  releaseTasks(instant: number): void {
    while (this.getNextReleaseAt() <= instant) {
      const task = this.pending.pop()?.task;
      if (task) {
        const readyTasks = this.readyTasks[task.upgrade.workerType];
        readyTasks.splice(findInsertionIndex(readyTasks, task), 0, task);
      }
    }
  }

  startTask(task: Task, finishesAt: number): void {
    const { workerType } = task.upgrade;
    this.readyTasks[workerType].splice(this.readyTasks[workerType].indexOf(task), 1);
    this.unstartedWorkMs[workerType] -= task.price.seconds * millisecondsInSecond;
    this.finishTimes.set(task, finishesAt);
    for (const successor of task.successors) {
      const readyAt = this.calculateReadyTime(successor);
      if (readyAt < Infinity && !successor.blockReason) {
        this.insertPending(successor, readyAt);
      }
    }
  }

  private insertPending(task: Task, readyAt: number): void {
    let index = 0;
    while ((this.pending[index]?.readyAt ?? 0) > readyAt) {
      index += 1;
    }
    this.pending.splice(index, 0, { task, readyAt });
  }

  /** Returns Infinity while a predecessor has not started. */
  private calculateReadyTime(task: Task): number {
    let readyAt = task.releasedAt;
    for (const predecessor of task.predecessors) {
      readyAt = Math.max(readyAt, this.finishTimes.get(predecessor) ?? Infinity);
    }
    return readyAt;
  }
}
