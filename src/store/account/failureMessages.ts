import { secondsInMinute } from 'date-fns/constants';
import { MAX_BACKUP_MEGABYTES } from '../../api/backupsApi';
import type { ApiFailure } from '../../api/client';
import type { components } from '../../api/schema';
import { formatCount } from '../../utils/formatNumber';
import { formatDuration } from '../../utils/formatTime';

type ErrorCode = components['schemas']['ErrorCode'];

export const SIGNED_OUT_MESSAGE = 'You were signed out. Your villages are still on this phone.';

const MESSAGES: Record<string, string> = {
  unauthorized: SIGNED_OUT_MESSAGE,
  emailRejected: 'That address does not accept mail. Check it for typos.',
  mailUnavailable: 'The email could not be sent. Try again in a few minutes.',
  codeExpired: 'That code has expired. Send a new one.',
  codeExhausted: 'Too many wrong tries. Send a new code.',
  trialAlreadyUsed: 'This account has already had its trial.',
  backupLimitReached: 'Your account is full. Delete a backup to make room for a new one.',
  backupNotFound: 'That backup was deleted.',
  payloadTooLarge: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Delete old snapshots under Compare backups, then try again.`,
} satisfies Partial<Record<ErrorCode, string>>;

export function hasErrorCode(failure: ApiFailure, code: ErrorCode): boolean {
  return failure.kind === 'rejected' && failure.code === code;
}

export function describeFailure(failure: ApiFailure): string {
  if (failure.kind === 'offline') {
    return 'Needs connection. Check your internet and try again.';
  }
  const { code, retryAfterSeconds = secondsInMinute, remainingAttemptCount = 1 } = failure;
  if (hasErrorCode(failure, 'rateLimited')) {
    return `Too many requests. Try again in ${formatDuration(retryAfterSeconds)}.`;
  }
  if (hasErrorCode(failure, 'codeIncorrect')) {
    return `That code is not right. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
  }
  return MESSAGES[code] ?? 'Buildkeep’s server has a problem. Try again in a few minutes.';
}
