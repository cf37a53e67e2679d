import { millisecondsInSecond } from 'date-fns/constants';
import { sumBy } from '../../utils/collections';
import { getBoostDefinition } from '../catalog/catalog';
import { getLevel } from '../village/structures';
import type { Boost, Timer, VillageState } from '../village/villageState';
import { HELPER_ID_BY_WORKER_TYPE, HELPER_SHIFT_MS, listShiftStarts } from './helperShifts';

/** An interval in which a job runs `extraRate` faster than the normal rate of 1. Rates add. */
interface SpeedInterval {
  startsAt: number;
  endsAt: number;
  extraRate: number;
}

function listBoostIntervals(
  boosts: Boost[],
  job: Pick<Timer, 'kind' | 'workerType'>,
): SpeedInterval[] {
  // A gear-up occupies a Builder Base builder but follows the Home Village's builder boosts.
  const workerType = job.kind === 'gearUp' ? 'builder' : job.workerType;
  return boosts.flatMap(({ key, startsAt, endsAt }) => {
    const { workerTypes, multiplier } = getBoostDefinition(key);
    return workerTypes.includes(workerType) ? { startsAt, endsAt, extraRate: multiplier - 1 } : [];
  });
}

function listSpeedIntervals(state: VillageState, timer: Timer): SpeedInterval[] {
  const helperId = HELPER_ID_BY_WORKER_TYPE[timer.workerType];
  const shifts = listShiftStarts(timer, timer.endsAt).map((startsAt) => ({
    startsAt,
    endsAt: startsAt + HELPER_SHIFT_MS,
    extraRate: helperId === undefined ? 0 : getLevel(state, helperId),
  }));
  return [...listBoostIntervals(state.boosts, timer), ...shifts];
}

/** Returns when `workMs` of work that starts at `startsAt` ends, rounded up to whole seconds. */
function calculateWorkEnd(startsAt: number, workMs: number, intervals: SpeedInterval[]): number {
  const rateChanges = intervals
    .flatMap((interval) => [
      { changesAt: Math.max(startsAt, interval.startsAt), rateDelta: interval.extraRate },
      { changesAt: Math.max(startsAt, interval.endsAt), rateDelta: -interval.extraRate },
    ])
    .sort((first, second) => first.changesAt - second.changesAt);

  let currentAt = startsAt;
  let remainingMs = workMs;
  let rate = 1;
  for (const { changesAt, rateDelta } of rateChanges) {
    const completedMs = (changesAt - currentAt) * rate;
    if (completedMs >= remainingMs) {
      break;
    }
    remainingMs -= completedMs;
    currentAt = changesAt;
    rate += rateDelta;
  }
  const elapsedMs = currentAt - startsAt + remainingMs / rate;
  return startsAt + Math.ceil(elapsedMs / millisecondsInSecond) * millisecondsInSecond;
}

/** Returns the timer's end after boosts and helper shifts. */
export function calculateFinishTime(state: VillageState, timer: Timer): number {
  const workMs = timer.endsAt - timer.measuredAt;
  return calculateWorkEnd(timer.measuredAt, workMs, listSpeedIntervals(state, timer));
}

/** Returns the work left at `now` at normal speed, which is the time that the game displays. */
export function calculateRemainingWorkMs(state: VillageState, timer: Timer, now: number): number {
  const extraWorkMs = sumBy(listSpeedIntervals(state, timer), (interval) => {
    const overlapMs =
      Math.min(now, interval.endsAt) - Math.max(timer.measuredAt, interval.startsAt);
    return Math.max(0, overlapMs) * interval.extraRate;
  });
  return Math.max(0, timer.endsAt - now - extraWorkMs);
}

/** Returns how much earlier the timer finishes because of its helper. */
export function calculateHelperSavingMs(state: VillageState, timer: Timer): number {
  const unassisted = { ...timer, helperShiftAt: null, helperRepeatsAt: null };
  return calculateFinishTime(state, unassisted) - calculateFinishTime(state, timer);
}
