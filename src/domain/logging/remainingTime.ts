import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { milliseconds } from 'date-fns/milliseconds';
import { parseWholeNumber } from '../../utils/parseWholeNumber';

const MAX_REMAINING_DAYS = 30;

export type RemainingTimeFields = Record<'days' | 'hours' | 'minutes', string>;

export type RemainingTimeResult =
  { ok: true; remainingMs: number } | { ok: false; message: string };

/** Parses a typed duration. Any field can be empty or exceed its unit, as in 36 hours. */
export function parseRemainingTime(fields: RemainingTimeFields): RemainingTimeResult {
  const days = parseWholeNumber(fields.days);
  const hours = parseWholeNumber(fields.hours);
  const minutes = parseWholeNumber(fields.minutes);
  if (days === null || hours === null || minutes === null) {
    return { ok: false, message: 'Use whole numbers.' };
  }
  const remainingMs = milliseconds({ days, hours, minutes });
  if (remainingMs === 0 || remainingMs > milliseconds({ days: MAX_REMAINING_DAYS })) {
    return { ok: false, message: `Enter a time from 1 minute to ${MAX_REMAINING_DAYS} days.` };
  }
  return { ok: true, remainingMs };
}

/** Rounds up to whole minutes. */
export function formatRemainingTime(remainingMs: number): RemainingTimeFields {
  const totalMinutes = Math.ceil(remainingMs / millisecondsInMinute);
  return {
    days: String(Math.floor(totalMinutes / minutesInDay)),
    hours: String(Math.floor((totalMinutes % minutesInDay) / minutesInHour)),
    minutes: String(totalMinutes % minutesInHour),
  };
}
