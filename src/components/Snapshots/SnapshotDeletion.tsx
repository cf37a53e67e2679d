import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useState, type ReactElement } from 'react';
import type { SnapshotSummary } from '../../domain/snapshots/snapshot';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { noticeShown } from '../../store/noticeSlice';
import { deleteSnapshots } from '../../store/snapshots/snapshotThunks';
import { formatCount } from '../../utils/formatNumber';
import { formatFullDate } from '../../utils/formatTime';
import { AppDialog } from '../Common/AppDialog';

const DEFAULT_AGE_DAYS = 30;

interface DeletionProps {
  villageId: string;
  snapshots: SnapshotSummary[];
  /** Called after a deletion and after a cancellation. */
  onClose: () => void;
}

/** `subject` names the snapshots, such as "every snapshot from before 1 Jan 2027". */
export function DeleteSnapshotsDialog({
  villageId,
  snapshots,
  subject,
  onClose,
}: DeletionProps & { subject: string }): ReactElement {
  const dispatch = useAppDispatch();
  const snapshotIds = snapshots.map(({ id }) => id);
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await dispatch(deleteSnapshots(villageId, snapshotIds));
    onClose();
  });
  return (
    <AppDialog
      isDestructive
      title={`Delete ${formatCount(snapshots.length, 'snapshot')}?`}
      message={`This permanently removes ${subject} from this phone. Your village and its history chart stay as they are.`}
      confirmLabel="Delete"
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onDismiss={onClose}
    />
  );
}

/** Asks for a date, then confirms the deletion of those of `snapshots` that precede it. */
export function DeleteOlderSnapshots({
  villageId,
  snapshots,
  now,
  onClose,
}: DeletionProps & { now: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { DateTimePicker } = useServices();
  const [cutoffAt, setCutoffAt] = useState<number | null>(null);

  function pickCutoff(date: Date): void {
    const pickedAt = startOfDay(date).getTime();
    if (snapshots.some(({ takenAt }) => takenAt < pickedAt)) {
      setCutoffAt(pickedAt);
    } else {
      dispatch(noticeShown({ message: `No snapshot is older than ${formatFullDate(pickedAt)}` }));
      onClose();
    }
  }

  if (cutoffAt === null) {
    return (
      <DateTimePicker
        title="Delete older than"
        mode="date"
        value={subDays(now, DEFAULT_AGE_DAYS)}
        maximumDate={new Date(now)}
        onConfirm={pickCutoff}
        onDismiss={onClose}
      />
    );
  }
  return (
    <DeleteSnapshotsDialog
      villageId={villageId}
      snapshots={snapshots.filter(({ takenAt }) => takenAt < cutoffAt)}
      subject={`every snapshot older than ${formatFullDate(cutoffAt)}`}
      onClose={onClose}
    />
  );
}
