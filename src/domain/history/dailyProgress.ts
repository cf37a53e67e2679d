import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { instantSchema, levelSchema } from '../fields';
import { calculateBaseProgress } from '../progress/baseProgress';
import { resolveState } from '../village/resolveState';
import { getHallLevel, hasBuildings } from '../village/structures';
import type { StateChange, VillageRecord } from '../village/villageRecord';
import { listEndedJobs } from '../workers/jobs';
import { getObservation } from './observation';

/** The village at the end of a day. A day without a row equals the day before it. */
export const dailyProgressSchema = z.object({
  /** Local calendar day as yyyy-MM-dd. */
  date: z.iso.date(),
  percentHome: z.number().min(0).max(100),
  percentBuilder: z.number().min(0).max(100),
  townHall: levelSchema,
  builderHall: levelSchema,
  /** The export that the percents are based on; null after a manual setup. */
  importUpdatedAt: instantSchema.nullable(),
});
export type DailyProgress = z.infer<typeof dailyProgressSchema>;

export function getLocalDate(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getDayStart(date: string): number {
  return parseISO(date).getTime();
}

function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

function measureDay({ state, village }: VillageRecord, date: string, now: number): DailyProgress {
  const resolved = resolveState(state, Math.min(now, endOfDay(getDayStart(date)).getTime()));
  return {
    date,
    percentHome: calculateBaseProgress(resolved, 'home').percent,
    percentBuilder: calculateBaseProgress(resolved, 'builder').percent,
    townHall: getHallLevel(resolved, 'home'),
    builderHall: getHallLevel(resolved, 'builder'),
    importUpdatedAt: village.importUpdatedAt,
  };
}

/** Measures `firstDate` and each later day on which a timer ended by `now`, in date order. */
export function measureDays(
  record: VillageRecord,
  firstDate: string,
  now: number,
): DailyProgress[] {
  if (!hasBuildings(record.state)) {
    return [];
  }
  const finishDates = listEndedJobs(record.state, now)
    .map((job) => getLocalDate(job.finishesAt))
    .filter((date) => date > firstDate);
  return [...new Set([firstDate, ...finishDates])]
    .sort()
    .map((date) => measureDay(record, date, now));
}

/** Measures the days since `lastDay`, unless a restore has replaced the state that it was based on. */
export function measureElapsedDays(
  record: VillageRecord,
  lastDay: DailyProgress | undefined,
  now: number,
): DailyProgress[] {
  const isContinuous = lastDay?.importUpdatedAt === record.village.importUpdatedAt;
  return isContinuous && lastDay.date <= getLocalDate(now)
    ? measureDays(record, lastDay.date, now)
    : [];
}

/** Returns the first day that the new state of `change` describes. */
function getFirstChangedDate(change: StateChange, lastStoredDate: string): string {
  const { type, observedAt } = getObservation(change);
  const today = getLocalDate(Math.max(change.changedAt, observedAt));
  if (change.source !== 'import' || type === 'olderExport') {
    // A clock that was set back must not rewrite the past.
    return getLaterDate(today, lastStoredDate);
  }
  // The latest export confirms today's date, so later rows come from a clock that was ahead.
  return lastStoredDate > today ? today : getLaterDate(getLocalDate(observedAt), lastStoredDate);
}

/**
 * Lists the days that passed under the previous state, then those of the new one. They replace the
 * stored rows from their first date on. `lastDay` is the latest of those rows.
 */
export function listChangedDays(
  change: StateChange,
  lastDay: DailyProgress | undefined,
): DailyProgress[] {
  const firstDate = getFirstChangedDate(change, lastDay?.date ?? '');
  return [
    ...measureElapsedDays(change.before, lastDay, getDayStart(firstDate) - 1),
    ...measureDays(change.after, firstDate, change.changedAt),
  ];
}
