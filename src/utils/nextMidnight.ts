import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the local midnight that ends the day of `day`. */
export function getNextMidnight(day: number | Date): number {
  return startOfDay(addDays(day, 1)).getTime();
}
