import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { getEffectivePrice } from '../costs/effectivePrice';
import type { PlanningContext } from '../planner/planningContext';
import { findTimerUpgrade } from '../planner/timerUpgrade';
import type { Timer } from '../village/villageState';
import { calculateRemainingWorkMs } from './finishTime';

/** Returns a fraction from 0 to 1. An export has no start time, so the total is the catalog's. */
export function calculateJobProgress(
  { state, settings }: PlanningContext,
  timer: Timer,
  now: number,
): number {
  const upgrade = findTimerUpgrade(timer);
  const catalogSeconds = upgrade
    ? getEffectivePrice(upgrade, settings, timer.measuredAt).seconds
    : 0;
  const totalMs = Math.max(
    1,
    secondsToMilliseconds(catalogSeconds),
    timer.endsAt - timer.measuredAt,
  );
  return Math.max(0, 1 - calculateRemainingWorkMs(state, timer, now) / totalMs);
}
