import { memoizeByReference } from '../../utils/memoizeByReference';
import type { Timer, VillageState } from '../village/villageState';
import { calculateFinishTime } from './finishTime';

/** A timer with its end after boosts and helpers. */
export interface Job {
  timer: Timer;
  finishesAt: number;
}

/** Lists the state's jobs, soonest first. */
export const listJobs = memoizeByReference((state: VillageState): Job[] =>
  state.timers
    .map((timer) => ({ timer, finishesAt: calculateFinishTime(state, timer) }))
    .sort(
      (first, second) =>
        first.finishesAt - second.finishesAt || first.timer.gameId - second.timer.gameId,
    ),
);

export function listEndedJobs(state: VillageState, now: number): Job[] {
  return listJobs(state).filter((job) => job.finishesAt <= now);
}
