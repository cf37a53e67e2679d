import type { ScheduleWeek, WeekEntry } from './scheduleWeek';

/** About one touch target of a phone's week grid. */
const MIN_BAR_WIDTH = 0.13;

/** One upgrade, or a run of short ones. `offset` and `width` are fractions of the week. */
export interface WeekBar {
  entries: [WeekEntry, ...WeekEntry[]];
  offset: number;
  width: number;
}

/** Clips a lane's entries to the week and joins neighbors that are each too narrow to tap. */
export function buildWeekBars(
  entries: WeekEntry[],
  week: Pick<ScheduleWeek, 'startsAt' | 'endsAt'>,
): WeekBar[] {
  const weekMs = week.endsAt - week.startsAt;
  const bars: WeekBar[] = [];
  for (const entry of entries) {
    const offset = Math.max(0, (entry.startsAt - week.startsAt) / weekMs);
    const endOffset = Math.min(1, (entry.finishesAt - week.startsAt) / weekMs);
    const previous = bars.at(-1);
    if (
      previous &&
      offset - previous.offset < MIN_BAR_WIDTH &&
      endOffset - offset < MIN_BAR_WIDTH
    ) {
      previous.entries.push(entry);
      previous.width = endOffset - previous.offset;
    } else {
      bars.push({ entries: [entry], offset, width: endOffset - offset });
    }
  }
  return bars;
}
