import { minutesInHour } from 'date-fns/constants';
import type { Availability } from '../village/settings';

/** In the order that new check-ins take them. There are more than a player can add. */
const SUGGESTED_HOURS = [8, 13, 21, 18, 10, 15, 23];

/** Sorts the times and drops duplicates. */
export function createCheckIns(minutes: number[]): Availability {
  return {
    type: 'checkIns',
    minutes: [...new Set(minutes)].sort((first, second) => first - second),
  };
}

export function addCheckIn(minutes: number[]): Availability {
  const unused = SUGGESTED_HOURS.map((hour) => hour * minutesInHour).filter(
    (minute) => !minutes.includes(minute),
  );
  return createCheckIns([...minutes, ...unused.slice(0, 1)]);
}

export const DEFAULT_AVAILABILITIES: Record<Availability['type'], Availability> = {
  anyTime: { type: 'anyTime' },
  wakingHours: {
    type: 'wakingHours',
    startMinute: 7 * minutesInHour,
    endMinute: 23 * minutesInHour,
  },
  checkIns: createCheckIns(SUGGESTED_HOURS.slice(0, 3).map((hour) => hour * minutesInHour)),
};
