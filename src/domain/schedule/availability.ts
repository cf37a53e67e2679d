import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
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
  const intervalsByDayOffset = new Map<number, Interval[]>();

  function getInstant(dayOffset: number, minute: number): number {
    return new Date(year, month, day + dayOffset, 0, minute).getTime();
  }

  function getIntervals(dayOffset: number): Interval[] {
    let intervals = intervalsByDayOffset.get(dayOffset);
    if (!intervals) {
      intervals = dailyIntervals.map(({ start, end }) => ({
        start: getInstant(dayOffset, start),
        end: getInstant(dayOffset, end),
      }));
      intervalsByDayOffset.set(dayOffset, intervals);
    }
    return intervals;
  }

  const midnightAt = getInstant(0, 0);
  return (instant) => {
    // The search starts a day early because that day's last interval can reach past midnight.
    for (
      let dayOffset = Math.floor((instant - midnightAt) / millisecondsInDay) - 1;
      ;
      dayOffset++
    ) {
      for (const interval of getIntervals(dayOffset)) {
        if (instant <= interval.end) {
          return Math.max(instant, interval.start);
        }
      }
    }
  };
}
