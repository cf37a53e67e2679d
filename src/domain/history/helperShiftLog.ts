import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { z } from 'zod';
import { gameIdSchema, instantSchema } from '../fields';
import { getLevel } from '../village/structures';
import type { StateChange, VillageRecord } from '../village/villageRecord';
import type { VillageState } from '../village/villageState';
import { calculateFinishTime } from '../workers/finishTime';
import {
  getCooldownEnd,
  HELPER_COOLDOWN_MS,
  HELPER_ID_BY_WORKER_TYPE,
  listShiftStarts,
} from '../workers/helperShifts';
import { estimateStartTime, getObservation } from './observation';

/** Covers the drift of the game's cooldown counter between two exports. */
const DRIFT_TOLERANCE_MS = minutesToMilliseconds(10);

export const helperShiftSchema = z.object({
  helperId: gameIdSchema,
  /** A helper works once in each work day, so the day's end identifies the shift. */
  workDayEndsAt: instantSchema,
  startsAt: instantSchema,
  /** The export that the reporting state was based on. Undoing that import removes the shift. */
  importUpdatedAt: instantSchema.nullable(),
});
export type HelperShift = z.infer<typeof helperShiftSchema>;

/** Lists the village's helpers that work shifts. */
export function listOwnedHelperIds(state: VillageState): number[] {
  return Object.values(HELPER_ID_BY_WORKER_TYPE).filter(
    (helperId) => getLevel(state, helperId) > 0,
  );
}

/** A shift outside the known cooldown starts a work day of its own. */
function getWorkDayEnd(startsAt: number, cooldownEndsAt: number): number {
  const ownDayEndsAt = startsAt + HELPER_COOLDOWN_MS;
  return startsAt < cooldownEndsAt ? Math.min(cooldownEndsAt, ownDayEndsAt) : ownDayEndsAt;
}

/** Lists the shifts that `record` shows to have started by `now`, on a job or through a cooldown. */
export function listRecordShifts({ state, village }: VillageRecord, now: number): HelperShift[] {
  return listOwnedHelperIds(state).flatMap((helperId) => {
    const cooldownEndsAt = getCooldownEnd(state, helperId);
    const jobStarts = state.timers
      .filter((timer) => HELPER_ID_BY_WORKER_TYPE[timer.workerType] === helperId)
      .flatMap((timer) => listShiftStarts(timer, calculateFinishTime(state, timer)));
    return [...jobStarts, cooldownEndsAt - HELPER_COOLDOWN_MS]
      .filter((startsAt) => startsAt > 0 && startsAt <= now)
      .map((startsAt) => ({
        helperId,
        workDayEndsAt: getWorkDayEnd(startsAt, cooldownEndsAt),
        startsAt,
        importUpdatedAt: village.importUpdatedAt,
      }));
  });
}

/** A logged shift can assume the wrong work day, but its start lies within the right one. */
function isSameShift(known: HelperShift, reported: HelperShift): boolean {
  const msUntilDayEnd = reported.workDayEndsAt - known.startsAt;
  const startsInWorkDay = msUntilDayEnd > DRIFT_TOLERANCE_MS && msUntilDayEnd <= HELPER_COOLDOWN_MS;
  const hasSameWorkDay =
    Math.abs(known.workDayEndsAt - reported.workDayEndsAt) < HELPER_COOLDOWN_MS / 2;
  return known.helperId === reported.helperId && (hasSameWorkDay || startsInWorkDay);
}

/** Returns the shifts of `reported` that are neither in `known` nor repeated. */
export function excludeKnownShifts(reported: HelperShift[], known: HelperShift[]): HelperShift[] {
  const shifts = [...known];
  for (const candidate of reported) {
    if (!shifts.some((shift) => isSameShift(shift, candidate))) {
      shifts.push(candidate);
    }
  }
  return shifts.slice(known.length);
}

/**
 * Lists the shifts to store: those worked under the state that `change` replaces, and
 * those of a new export. A logged shift is stored only by the next change, so Undo leaves no trace.
 */
export function listReportedShifts(change: StateChange): HelperShift[] {
  const observation = getObservation(change);
  const { type, observedAt } = observation;
  if (type === 'undo') {
    return [];
  }
  const worked = listRecordShifts(change.before, type === 'export' ? observedAt : change.changedAt);
  const exported = listRecordShifts(change.after, observedAt).map((shift) => ({
    ...shift,
    startsAt: estimateStartTime(observation, shift.startsAt),
  }));
  return type === 'export' ? [...worked, ...exported] : worked;
}
