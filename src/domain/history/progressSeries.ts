import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { sumBy } from '../../utils/collections';
import type { Base } from '../catalog/types';
import type { VillageRecord } from '../village/villageRecord';
import {
  getDayStart,
  getLocalDate,
  measureDays,
  measureElapsedDays,
  type DailyProgress,
} from './dailyProgress';
import type { FinishedUpgrade } from './upgradeEntry';

export interface RecentGain {
  dayCount: number;
  upgradeCount: number;
  /** Percentage points in the Home Village, at its current hall. */
  percent: number;
}

export interface ProgressGain {
  /** In percentage points. */
  percent: number;
  /** The day that the gain is measured from. */
  since: DailyProgress;
}

export function getDayPercent(day: DailyProgress, base: Base): number {
  return base === 'home' ? day.percentHome : day.percentBuilder;
}

export function getDayHallLevel(day: DailyProgress, base: Base): number {
  return base === 'home' ? day.townHall : day.builderHall;
}

/**
 * Returns a point for every local day up to today, from `minDate` or the first stored day, whichever
 * is later. `storedDays` must be in date order.
 */
export function buildProgressSeries(
  storedDays: DailyProgress[],
  record: VillageRecord,
  now: number,
  minDate: string,
): DailyProgress[] {
  const today = getLocalDate(now);
  const days = [
    ...storedDays,
    ...measureElapsedDays(record, storedDays.at(-1), now),
    ...measureDays(record, today, now),
  ].filter(({ date }) => date <= today);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  let latest = days[0];
  if (!latest) {
    return [];
  }
  const series: DailyProgress[] = [];
  for (const date of eachDayOfInterval({ start: getDayStart(latest.date), end: now }).map(
    getLocalDate,
  )) {
    latest = daysByDate.get(date) ?? latest;
    series.push({ ...latest, date });
  }
  return series.filter(({ date }) => date >= minDate);
}

/** A new hall changes what a percent is measured against, and a first import corrects a manual setup. */
function areComparable(first: DailyProgress, second: DailyProgress, base: Base): boolean {
  return (
    getDayHallLevel(first, base) === getDayHallLevel(second, base) &&
    (first.importUpdatedAt === null) === (second.importUpdatedAt === null)
  );
}

/** Measures the last day against the earliest comparable one. Returns null when there is none. */
export function calculateGain(series: DailyProgress[], base: Base): ProgressGain | null {
  const last = series.at(-1);
  const since = last && series.slice(0, -1).find((day) => areComparable(day, last, base));
  return since ? { percent: getDayPercent(last, base) - getDayPercent(since, base), since } : null;
}

export function summarizeGain(series: DailyProgress[], upgrades: FinishedUpgrade[]): RecentGain {
  return {
    dayCount: Math.max(1, series.length - 1),
    upgradeCount: sumBy(upgrades, (upgrade) => upgrade.count),
    percent: calculateGain(series, 'home')?.percent ?? 0,
  };
}
