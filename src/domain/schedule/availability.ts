import { millisecondsInDay, millisecondsInHour, minutesInDay } from 'date-fns/constants';
import type { Availability } from '../village/settings';

/** Returns the first instant at or after `instant` at which the player is around. */
export type AvailabilityLookup = (instant: number) => number;

interface Interval {
  start: number;
  /** Inclusive. */
  end: number;
}

/** Lists a day's intervals in minutes after its midnight. Waking hours can end on the next day. */
function listDailyIntervals(availability: Exclude<Availability, { type: 'anyTime' }>): Interval[] {
  if (availability.type === 'checkIns') {
    return [...availability.minutes]
      .sort((first, second) => first - second)
      .map((minute) => ({ start: minute, end: minute }));
  }
  const { startMinute, endMinute } = availability;
  return [
    { start: startMinute, end: endMinute > startMinute ? endMinute : endMinute + minutesInDay },
  ];
}

/** The lookup follows local time across daylight-saving changes and converts each day once. */
export function createAvailabilityLookup(
  availability: Availability,
  now: number,
): AvailabilityLookup {
  if (availability.type === 'anyTime') {
    return (instant) => instant;
  }
  const dailyIntervals = listDailyIntervals(availability);
  const today = new Date(now);
  const [year, month, day] = [today.getFullYear(), today.getMonth(), today.getDate()];
  // Day 0 is yesterday, whose last interval can reach past midnight.
  const firstDayAt = getInstant(0, 0);
  const intervals: Interval[] = [];

  function getInstant(dayIndex: number, minute: number): number {
    return new Date(year, month, day - 1 + dayIndex, 0, minute).getTime();
  }

  function appendDay(): void {
    const dayIndex = intervals.length / dailyIntervals.length;
    for (const { start, end } of dailyIntervals) {
      const startsAt = getInstant(dayIndex, start);
      intervals.push({
        start: startsAt,
        end: end === start ? startsAt : getInstant(dayIndex, end),
      });
    }
  }

  return (instant) => {
    // The search starts at the previous day's last interval, with a margin for daylight saving.
    const dayIndex = Math.floor((instant - firstDayAt - millisecondsInHour) / millisecondsInDay);
    let index = dayIndex > 0 ? dayIndex * dailyIntervals.length - 1 : 0;
    for (;;) {
      const interval = intervals[index];
      if (!interval) {
        appendDay();
      } else if (instant > interval.end) {
        index += 1;
      } else {
        return instant > interval.start ? instant : interval.start;
      }
    }
  };
}
