import { createRange } from '../../utils/collections';

export const SECTION_COUNT = 2;

const STEPS = [0.5, 1, 2, 3, 4, 5, 10, 15, 20, 25];
const MAX_STEP = 100 / SECTION_COUNT;
/** The chart creates a view for each point, and a phone's width shows no more than these. */
const MAX_POINT_COUNT = 120;

export interface PercentAxis {
  min: number;
  step: number;
}

function createAxis(lowest: number, step: number): PercentAxis {
  const unit = Math.min(1, step);
  return { min: Math.min(Math.floor(lowest / unit) * unit, 100 - SECTION_COUNT * step), step };
}

/** Returns the tightest axis with round labels that holds `percents` and stays within 0 to 100. */
export function calculatePercentAxis(percents: number[]): PercentAxis {
  const lowest = Math.min(...percents);
  const highest = Math.max(...percents);
  const axes = STEPS.map((step) => createAxis(lowest, step));
  return (
    axes.find(({ min, step }) => min + SECTION_COUNT * step >= highest) ??
    createAxis(lowest, MAX_STEP)
  );
}

/** Keeps evenly spaced values, including the first and the last. */
export function downsampleValues(values: number[]): number[] {
  if (values.length <= MAX_POINT_COUNT) {
    return values;
  }
  const stride = (values.length - 1) / (MAX_POINT_COUNT - 1);
  return createRange(MAX_POINT_COUNT).flatMap((index) => values[Math.round(index * stride)] ?? []);
}
