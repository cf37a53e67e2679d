/** Returns the local time on a fixed day without a daylight-saving change, where every time exists. */
export function createTimeOfDay(hour: number, minute: number): Date {
  return new Date(2027, 0, 1, hour, minute);
}
