import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isSameYear } from 'date-fns/isSameYear';

const DURATION_UNITS = [
  { seconds: secondsInDay, suffix: 'd' },
  { seconds: secondsInHour, suffix: 'h' },
  { seconds: secondsInMinute, suffix: 'm' },
  { seconds: 1, suffix: 's' },
];

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats the two largest adjacent units, such as "2d 11h", and drops a zero, as in "8d". */
export function formatDuration(totalSeconds: number, unitCount = 2): string {
  const firstIndex = DURATION_UNITS.findIndex((unit) => totalSeconds >= unit.seconds);
  if (firstIndex === -1) {
    return '0s';
  }
  const parts: string[] = [];
  let remainingSeconds = totalSeconds;
  for (const { seconds, suffix } of DURATION_UNITS.slice(firstIndex, firstIndex + unitCount)) {
    if (remainingSeconds >= seconds) {
      parts.push(`${Math.floor(remainingSeconds / seconds)}${suffix}`);
    }
    remainingSeconds %= seconds;
  }
  return parts.join(' ');
}

export function formatTimeLeft(endsAt: number, now: number, unitCount = 2): string {
  return formatDuration(differenceInSeconds(endsAt, now, { roundingMethod: 'ceil' }), unitCount);
}

/** Formats "just now", "12m ago" or "3d ago". */
export function formatAge(instant: number, now: number): string {
  const ageSeconds = differenceInSeconds(now, instant);
  return ageSeconds < secondsInMinute ? 'just now' : `${formatDuration(ageSeconds, 1)} ago`;
}

export function formatClockTime(instant: number): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatWeekday(instant: number): string {
  return new Date(instant).toLocaleDateString(undefined, { weekday: 'short' });
}

/** Formats day, month and year in the device's order. */
export function formatFullDate(instant: number): string {
  return new Date(instant).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatShortDate(instant: number): string {
  return new Date(instant).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
}

/** Formats "Today", a weekday within the coming week, or a date. */
export function formatDay(instant: number, now: number): string {
  const dayOffset = differenceInCalendarDays(instant, now);
  const dayName = DAY_NAME_BY_OFFSET[dayOffset];
  if (dayName) {
    return dayName;
  }
  if (dayOffset > 0 && dayOffset < 7) {
    return formatWeekday(instant);
  }
  return isSameYear(instant, now) ? formatShortDate(instant) : formatFullDate(instant);
}

/** Formats "Today 10:23" or "Sun 20:55". */
export function formatDayAndTime(instant: number, now: number): string {
  return `${formatDay(instant, now)} ${formatClockTime(instant)}`;
}
