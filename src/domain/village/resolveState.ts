import { memoizeByReference } from '../../utils/memoizeByReference';
import { catalog, findItem, findLevel, getFirstLevel } from '../catalog/catalog';
import { recordHelperCooldown } from '../workers/helperShifts';
import { listEndedJobs } from '../workers/jobs';
import { consumeMergeInputs } from './merges';
import {
  addCopies,
  countCopies,
  createCopy,
  getLevel,
  normalizeStructures,
  pickCopy,
} from './structures';
import type { Copy, Timer, VillageState } from './villageState';

/** Returns the copy as it is once `timer` has ended. */
function getUpgradedCopy(timer: Timer): Copy {
  const copy = pickCopy(timer);
  switch (timer.kind) {
    case 'level':
      return { ...copy, level: copy.level + 1, superchargeLevel: 0 };
    case 'supercharge':
      return { ...copy, superchargeLevel: copy.superchargeLevel + 1 };
    case 'gearUp':
      return { ...copy, gearedUp: true };
    case 'weapon':
      return copy;
  }
}

/** Adds the first level of every item that the building `gameId` has unlocked. */
export function grantUnlockedItems(state: VillageState, gameId: number): VillageState {
  const level = getLevel(state, gameId);
  const granted = catalog.items
    .filter(({ unlockedBy }) => unlockedBy?.gameId === gameId && unlockedBy.level <= level)
    .filter((item) => countCopies(state, item.gameId) === 0)
    .map((item) => ({ ...createCopy(item.gameId, getFirstLevel(item)), count: 1 }));
  if (granted.length === 0) {
    return state;
  }
  return { ...state, structures: normalizeStructures([...state.structures, ...granted]) };
}

/** Frees the worker of `timer`, which must be an element of `state.timers`. */
export function removeTimer(state: VillageState, timer: Timer, removedAt: number): VillageState {
  return {
    ...recordHelperCooldown(state, timer, removedAt),
    timers: state.timers.filter((candidate) => candidate !== timer),
  };
}

export function completeTimer(
  state: VillageState,
  timer: Timer,
  completedAt: number,
): VillageState {
  const freed = removeTimer(state, timer, completedAt);
  const item = findItem(timer.gameId);
  if (!item) {
    return freed;
  }
  const upgraded = getUpgradedCopy(timer);
  const structures = addCopies([...state.structures, { ...upgraded, count: 1 }], timer, -1);
  const isHallLevel = item.group === 'hall' && timer.kind === 'level';
  const hallInputs = isHallLevel ? findLevel(item, upgraded.level)?.mergeInputs : undefined;
  const completed = consumeMergeInputs({ ...freed, structures }, hallInputs ?? []);
  return grantUnlockedItems(completed, timer.gameId);
}

export function listEndedTimers(state: VillageState, now: number): Timer[] {
  return listEndedJobs(state, now).map((job) => job.timer);
}

const getResultsByEndedCount = memoizeByReference((state: VillageState) => new Map([[0, state]]));

/**
 * Completes every timer that has ended by `now`. The result keeps its identity until another timer
 * ends, so everything that is memoized on a state stays cached while the clock advances.
 */
export function resolveState(state: VillageState, now: number): VillageState {
  const endedJobs = listEndedJobs(state, now);
  const results = getResultsByEndedCount(state);
  let resolved = results.get(endedJobs.length);
  if (!resolved) {
    resolved = state;
    for (const { timer, finishesAt } of endedJobs) {
      resolved = completeTimer(resolved, timer, finishesAt);
    }
    results.set(endedJobs.length, resolved);
  }
  return resolved;
}
