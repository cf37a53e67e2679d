import { catalog } from '../catalog/catalog';
import type { GameItem } from '../catalog/types';
import { getLevel } from '../village/structures';
import type { Timer, VillageState } from '../village/villageState';
import {
  getCooldownEnd,
  HELPER_ID_BY_WORKER_TYPE,
  HELPER_REPEAT_MS,
  HELPER_SHIFT_MS,
  listShiftStarts,
  recordHelperCooldown,
} from './helperShifts';

export interface HelperStatus {
  item: GameItem;
  level: number;
  status: 'ready' | 'working' | 'cooldown';
  /** The end of the shift or cooldown; `now` for a ready helper. */
  endsAt: number;
  /** The job that the helper works on or returns to. */
  timer: Timer | null;
}

/** Returns the start of the running or next shift on `timer`. */
export function findUpcomingShift(timer: Timer, now: number): number | undefined {
  return listShiftStarts(timer, now + 2 * HELPER_REPEAT_MS).find(
    (startsAt) => startsAt + HELPER_SHIFT_MS > now,
  );
}

function getHelperStatus(state: VillageState, item: GameItem, now: number): HelperStatus {
  const helper = { item, level: getLevel(state, item.gameId) };
  const timers = state.timers.filter(
    ({ workerType }) => HELPER_ID_BY_WORKER_TYPE[workerType] === item.gameId,
  );
  for (const timer of timers) {
    const shiftAt = findUpcomingShift(timer, now);
    if (shiftAt !== undefined) {
      return shiftAt <= now
        ? { ...helper, timer, status: 'working', endsAt: shiftAt + HELPER_SHIFT_MS }
        : { ...helper, timer, status: 'cooldown', endsAt: shiftAt };
    }
  }
  const endsAt = Math.max(
    now,
    getCooldownEnd(state, item.gameId),
    ...timers.map((timer) => getCooldownEnd(recordHelperCooldown(state, timer, now), item.gameId)),
  );
  return { ...helper, timer: null, status: endsAt > now ? 'cooldown' : 'ready', endsAt };
}

/** Lists the helpers that the village owns. `state` must be resolved at `now`. */
export function listHelperStatuses(state: VillageState, now: number): HelperStatus[] {
  return catalog.items
    .filter((item) => item.kind === 'helper' && getLevel(state, item.gameId) > 0)
    .map((item) => getHelperStatus(state, item, now));
}
