import { findItem } from '../catalog/catalog';
import { RefusalError } from '../RefusalError';
import { getLevel } from '../village/structures';
import type { Timer, VillageState } from '../village/villageState';
import { calculateRemainingWorkMs } from '../workers/finishTime';
import {
  getCooldownEnd,
  HELPER_COOLDOWN_MS,
  HELPER_ID_BY_WORKER_TYPE,
  recordHelperCooldown,
  setCooldownEnd,
} from '../workers/helperShifts';
import { findUpcomingShift } from '../workers/helperStatus';
import { getWorkerKey } from '../workers/workers';
import { getWorkerTimer, updateTimer } from './editTimer';

/** Returns the id of the owned helper that can work on `timer`. */
export function findHelperId(state: VillageState, timer: Timer): number | undefined {
  const helperId = HELPER_ID_BY_WORKER_TYPE[timer.workerType];
  return helperId !== undefined && getLevel(state, helperId) > 0 ? helperId : undefined;
}

/** Cancels the future shifts on a job. Work already done and a running shift are kept. */
export function unassignHelper(state: VillageState, workerKey: string, now: number): VillageState {
  const timer = getWorkerTimer(state, workerKey);
  const shiftAt = findUpcomingShift(timer, now);
  return updateTimer(recordHelperCooldown(state, timer, now + 1), workerKey, {
    measuredAt: now,
    endsAt: now + calculateRemainingWorkMs(state, timer, now),
    helperShiftAt: shiftAt !== undefined && shiftAt <= now ? shiftAt : null,
    helperRepeatsAt: null,
  });
}

/** All helpers share one work day, which starts with the first shift of any of them. */
function getWorkDayEnd(state: VillageState, now: number): number {
  const running = state.cooldowns.find(
    ({ gameId, endsAt }) => endsAt > now && findItem(gameId)?.kind === 'helper',
  );
  return running?.endsAt ?? now + HELPER_COOLDOWN_MS;
}

/** Moves the helper to a job. A helper on cooldown starts its shift when the cooldown ends. */
export function assignHelper(
  state: VillageState,
  workerKey: string,
  repeatsDaily: boolean,
  now: number,
): VillageState {
  const target = getWorkerTimer(state, workerKey);
  const helperId = findHelperId(state, target);
  if (helperId === undefined) {
    throw new RefusalError('No helper of this village can work on that upgrade.');
  }
  let unassigned = state;
  for (const timer of state.timers.filter(({ workerType }) => workerType === target.workerType)) {
    unassigned = unassignHelper(unassigned, getWorkerKey(timer), now);
  }

  const readyAt = getCooldownEnd(unassigned, helperId);
  if (readyAt > now) {
    const runningShiftAt = getWorkerTimer(unassigned, workerKey).helperShiftAt;
    const shifts = repeatsDaily
      ? { helperRepeatsAt: readyAt }
      : { helperShiftAt: runningShiftAt ?? readyAt };
    return updateTimer(unassigned, workerKey, shifts);
  }
  const workDayEndsAt = getWorkDayEnd(unassigned, now);
  return updateTimer(setCooldownEnd(unassigned, helperId, workDayEndsAt), workerKey, {
    helperShiftAt: now,
    helperRepeatsAt: repeatsDaily ? workDayEndsAt : null,
  });
}
