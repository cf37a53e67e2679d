import { findItem } from '../catalog/catalog';
import { RefusalError } from '../RefusalError';
import { restoreMergeInputs } from '../village/merges';
import { completeTimer, removeTimer } from '../village/resolveState';
import { addCopies } from '../village/structures';
import type { Timer, VillageState } from '../village/villageState';
import { getWorkerKey } from '../workers/workers';

export function getWorkerTimer(state: VillageState, workerKey: string): Timer {
  const timer = state.timers.find((candidate) => getWorkerKey(candidate) === workerKey);
  if (!timer) {
    throw new RefusalError('That upgrade has already finished.');
  }
  return timer;
}

export function updateTimer(
  state: VillageState,
  workerKey: string,
  changes: Partial<Timer>,
): VillageState {
  const target = getWorkerTimer(state, workerKey);
  const timers = state.timers.map((timer) => (timer === target ? { ...timer, ...changes } : timer));
  return { ...state, timers };
}

/** `remainingMs` is the time that the game displays, before boosts and helpers. */
export function setRemainingWork(
  state: VillageState,
  workerKey: string,
  remainingMs: number,
  now: number,
): VillageState {
  return updateTimer(state, workerKey, { measuredAt: now, endsAt: now + remainingMs });
}

export function finishUpgrade(state: VillageState, workerKey: string, now: number): VillageState {
  return completeTimer(state, getWorkerTimer(state, workerKey), now);
}

/** Cancelling a construction removes the copy and returns the inputs of a merge. */
export function cancelUpgrade(state: VillageState, workerKey: string, now: number): VillageState {
  const timer = getWorkerTimer(state, workerKey);
  const freed = removeTimer(state, timer, now);
  if (timer.level > 0) {
    return freed;
  }
  const inputs = findItem(timer.gameId)?.levels[0]?.mergeInputs ?? [];
  return restoreMergeInputs(
    { ...freed, structures: addCopies(freed.structures, timer, -1) },
    inputs,
  );
}
