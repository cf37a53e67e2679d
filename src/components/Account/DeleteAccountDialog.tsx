import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectUserPlan } from '../../store/account/planSelectors';
import { deleteAccount } from '../../store/account/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppDialog } from '../Common/AppDialog';
import { Banner } from '../Common/Banner';

interface DeleteAccountDialogProps {
  email: string;
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteAccountDialog({
  email,
  onDeleted,
  onDismiss,
}: DeleteAccountDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { tier } = useAppSelector(selectUserPlan);
  const [error, setError] = useState<string | null>(null);
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    const message = await dispatch(deleteAccount());
    setError(message);
    if (message === null) {
      onDeleted();
    }
  });
  return (
    <AppDialog
      isDestructive
      title="Delete your account?"
      message={`This deletes ${email} and all of its cloud backups for good. The villages on this phone stay.`}
      confirmLabel="Delete for good"
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    >
      {tier === 'premium' && (
        <Banner tone="warning">This does not cancel Premium. Cancel it in your app store.</Banner>
      )}
      {error !== null && <Banner tone="danger">{error}</Banner>}
    </AppDialog>
  );
}
