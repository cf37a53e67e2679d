import { getItemName } from '../../domain/catalog/catalog';
import type { HelperStatus } from '../../domain/workers/helperStatus';
import { formatTimeLeft } from '../../utils/formatTime';

/** Players call the Builder's Apprentice "Apprentice" and the Lab Assistant "Assistant". */
export function getHelperShortName(gameId: number): string {
  return getItemName(gameId).replace(/^.* /, '');
}

export function describeHelperStatus({ status, endsAt }: HelperStatus, now: number): string {
  if (status === 'ready') {
    return 'ready';
  }
  const timeLeft = formatTimeLeft(endsAt, now, 1);
  return status === 'working' ? `working · ${timeLeft}` : `in ${timeLeft}`;
}
