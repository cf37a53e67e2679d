import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';
import { getDayStart, getLocalDate, type DailyProgress } from '../../domain/history/dailyProgress';
import { getKnownTime } from '../../domain/history/observation';
import {
  buildProgressSeries,
  summarizeGain,
  type RecentGain,
} from '../../domain/history/progressSeries';
import type { FinishedUpgrade } from '../../domain/history/upgradeEntry';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { readDailyProgress } from '../../storage/dailyProgressRepository';
import { readFinishedUpgrades } from '../../storage/upgradeLogRepository';
import type { AppThunk } from '../types';

/** Loads today and the `dayCount` days before it, or every day when `dayCount` is null. */
export function loadProgressSeries(
  record: VillageRecord,
  now: number,
  dayCount: number | null,
): AppThunk<Promise<DailyProgress[]>> {
  return async (_dispatch, _getState, { database }) => {
    const minDate = getLocalDate(dayCount === null ? 0 : subDays(now, dayCount));
    const storedDays = await database.runTransaction((connection) =>
      readDailyProgress(connection, record.village.id, minDate),
    );
    return buildProgressSeries(storedDays, record, now, minDate);
  };
}

/** Loads what finished on the local days from `firstDate` to `lastDate`. */
export function loadFinishedUpgrades(
  record: VillageRecord,
  now: number,
  firstDate: string,
  lastDate = firstDate,
): AppThunk<Promise<FinishedUpgrade[]>> {
  const lastAt = Math.min(endOfDay(getDayStart(lastDate)).getTime(), getKnownTime(record, now));
  return (_dispatch, _getState, { database }) =>
    database.runTransaction((connection) =>
      readFinishedUpgrades(connection, record.village.id, getDayStart(firstDate), lastAt),
    );
}

/** Loads the gain of the last `dayCount` days, or of the whole history when that is shorter. */
export function loadRecentGain(
  record: VillageRecord,
  now: number,
  dayCount: number,
): AppThunk<Promise<RecentGain>> {
  return async (dispatch) => {
    const series = await dispatch(loadProgressSeries(record, now, dayCount));
    const today = getLocalDate(now);
    // The first point is the end of its day, so the period starts on the second.
    const upgrades = await dispatch(
      loadFinishedUpgrades(record, now, series[1]?.date ?? today, today),
    );
    return summarizeGain(series, upgrades);
  };
}
