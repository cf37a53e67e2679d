import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { isSameCopy } from '../village/structures';
import type { Timer, VillageState } from '../village/villageState';
import { calculateFinishTime } from '../workers/finishTime';
import { listJobs } from '../workers/jobs';
import { getWorkerKey } from '../workers/workers';

/** Two exports of one job give finish times up to about two minutes apart. */
const MAX_DRIFT_MS = minutesToMilliseconds(3);

export function sortByFinishTime(state: VillageState): Timer[] {
  return listJobs(state).map((job) => job.timer);
}

/**
 * Maps each timer of `after` to the same job in `before`. Finish times drift between exports, so
 * equal jobs are paired by their order and not by their instants.
 */
export function matchTimers(before: VillageState, after: VillageState): Map<Timer, Timer> {
  const unmatched = new Set(sortByFinishTime(before));
  const matches = new Map<Timer, Timer>();
  for (const timer of sortByFinishTime(after)) {
    const match = [...unmatched].find((old) => old.kind === timer.kind && isSameCopy(old, timer));
    if (match) {
      matches.set(timer, match);
      unmatched.delete(match);
    }
  }
  return matches;
}

export function listMovedTimers(before: VillageState, after: VillageState): Timer[] {
  return [...matchTimers(before, after)].flatMap(([timer, match]) => {
    const shiftMs = calculateFinishTime(after, timer) - calculateFinishTime(before, match);
    return Math.abs(shiftMs) > MAX_DRIFT_MS ? timer : [];
  });
}

/** An export does not say which builder does a job, so a known job keeps its builder's number. */
export function keepWorkerIndexes(before: VillageState, after: VillageState): VillageState {
  const keptIndexes = new Map<Timer, number>();
  const usedKeys = new Set<string>();
  for (const [timer, match] of matchTimers(before, after)) {
    if (match.isGoblin === timer.isGoblin) {
      keptIndexes.set(timer, match.workerIndex);
      usedKeys.add(getWorkerKey(match));
    }
  }

  function reserveIndex(timer: Timer): number {
    let workerIndex = 0;
    while (usedKeys.has(getWorkerKey({ ...timer, workerIndex }))) {
      workerIndex += 1;
    }
    usedKeys.add(getWorkerKey({ ...timer, workerIndex }));
    return workerIndex;
  }

  const timers = after.timers.map((timer) => ({
    ...timer,
    workerIndex: keptIndexes.get(timer) ?? reserveIndex(timer),
  }));
  return { ...after, timers };
}
