import type { VillageState } from '../village/villageState';
import { calculateFinishTime } from './finishTime';
import { listHelperStatuses } from './helperStatus';
import { FINISHING_SOON_MS } from './workers';

/** Returns the first instant after `now` at which a worker, boost or helper changes status. */
export function findNextTransition(state: VillageState, now: number): number {
  const finishTimes = state.timers.map((timer) => calculateFinishTime(state, timer));
  const intervals = [...state.boosts, ...state.cooldowns, ...listHelperStatuses(state, now)];
  const instants = [
    ...finishTimes,
    ...finishTimes.map((finishesAt) => finishesAt - FINISHING_SOON_MS),
    ...intervals.map(({ endsAt }) => endsAt),
  ];
  return Math.min(...instants.filter((instant) => instant > now));
}
