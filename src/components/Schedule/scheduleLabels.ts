import { millisecondsInHour } from 'date-fns/constants';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import type { StrategySavings } from '../../domain/schedule/strategySavings';
import type { Availability, ScheduleStrategy } from '../../domain/village/settings';
import { formatCount } from '../../utils/formatNumber';
import { formatDuration } from '../../utils/formatTime';

export const STRATEGY_LABELS: Record<ScheduleStrategy, string> = {
  priorities: 'My priorities',
  fastest: 'Fastest',
};

export const AVAILABILITY_LABELS: Record<Availability['type'], string> = {
  anyTime: 'Any time',
  wakingHours: 'Waking hours',
  checkIns: 'Check-ins',
};

export function describeAvailability(availability: Availability): string {
  return availability.type === 'checkIns'
    ? formatCount(availability.minutes.length, 'check-in')
    : AVAILABILITY_LABELS[availability.type];
}

/** Names the most important gain of an hour or more, or returns null. */
export function describeSavings({ totalMs, builderMs, idleMs }: StrategySavings): string | null {
  function formatMs(durationMs: number): string {
    return formatDuration(millisecondsToSeconds(durationMs));
  }

  if (totalMs >= millisecondsInHour) {
    return `Fastest maxes this hall ${formatMs(totalMs)} sooner.`;
  }
  if (builderMs >= millisecondsInHour) {
    return `Fastest finishes the builders’ work ${formatMs(builderMs)} sooner.`;
  }
  return idleMs >= millisecondsInHour
    ? `Fastest cuts the builders’ idle time by ${formatMs(idleMs)}.`
    : null;
}
