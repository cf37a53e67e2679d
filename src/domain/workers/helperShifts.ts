import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { catalog } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { WorkerType } from '../catalog/types';
import type { Timer, VillageState } from '../village/villageState';

export const HELPER_SHIFT_MS = secondsToMilliseconds(catalog.helperSchedule.workSeconds);
export const HELPER_COOLDOWN_MS = secondsToMilliseconds(catalog.helperSchedule.cooldownSeconds);
export const HELPER_REPEAT_MS = secondsToMilliseconds(catalog.helperSchedule.repeatSeconds);

/** No helper works on pets or in the Builder Base. */
export const HELPER_ID_BY_WORKER_TYPE: Partial<Record<WorkerType, number>> = {
  builder: GAME_IDS.buildersApprentice,
  lab: GAME_IDS.labAssistant,
};

/** Returns the start of each helper shift on `timer` that begins before `untilAt`, in order. */
export function listShiftStarts(timer: Timer, untilAt: number): number[] {
  const starts: number[] = [];
  if (timer.helperShiftAt !== null && timer.helperShiftAt < untilAt) {
    starts.push(timer.helperShiftAt);
  }
  const firstRepeatAt = timer.helperRepeatsAt ?? Infinity;
  for (let startsAt = firstRepeatAt; startsAt < untilAt; startsAt += HELPER_REPEAT_MS) {
    starts.push(startsAt);
  }
  return starts;
}

/** Returns 0 when no cooldown was ever recorded for `gameId`. */
export function getCooldownEnd(state: VillageState, gameId: number): number {
  return state.cooldowns.find((cooldown) => cooldown.gameId === gameId)?.endsAt ?? 0;
}

export function setCooldownEnd(state: VillageState, gameId: number, endsAt: number): VillageState {
  const others = state.cooldowns.filter((cooldown) => cooldown.gameId !== gameId);
  return { ...state, cooldowns: [...others, { gameId, endsAt }] };
}

/** Records the cooldown of the last shift that `timer`'s helper started before `untilAt`. */
export function recordHelperCooldown(
  state: VillageState,
  timer: Timer,
  untilAt: number,
): VillageState {
  const helperId = HELPER_ID_BY_WORKER_TYPE[timer.workerType];
  const lastShiftAt = listShiftStarts(timer, untilAt).at(-1);
  if (
    helperId === undefined ||
    lastShiftAt === undefined ||
    lastShiftAt < getCooldownEnd(state, helperId)
  ) {
    return state;
  }
  return setCooldownEnd(state, helperId, lastShiftAt + HELPER_COOLDOWN_MS);
}
