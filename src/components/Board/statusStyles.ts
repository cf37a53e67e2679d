import type { WorkerStatus } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';

export const WORKER_STATUSES: WorkerStatus[] = ['available', 'finishingSoon', 'busy'];

export const STATUS_HEADERS: Record<WorkerStatus, { title: string; dotColor: string }> = {
  available: { title: 'Available', dotColor: colors.success },
  finishingSoon: { title: 'Finishing soon', dotColor: colors.warning },
  busy: { title: 'Busy', dotColor: colors.accent },
};
