import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeFailure, hasErrorCode } from '../../store/account/failureMessages';
import { refreshBackupList } from '../../store/backups/backupListThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Common/Banner';
import { OfflineBanner } from '../Common/OfflineBanner';

interface BackupFailureBannerProps {
  /** Opens the list, when the account is full. Omitted on the list itself. */
  onChooseBackup?: () => void;
}

/** Explains a failed upload, or else why the list may be outdated. */
export function BackupFailureBanner({
  onChooseBackup,
}: BackupFailureBannerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const uploadFailure = useAppSelector((state) => state.account.backups.failedUpload?.failure);
  const listFailure = useAppSelector((state) => state.account.backups.listFailure);
  const retryAction = { label: 'Retry', onPress: () => void dispatch(refreshBackupList()) };

  if (uploadFailure?.kind === 'offline') {
    return <OfflineBanner>The backup was not confirmed. Tap Back up to try again.</OfflineBanner>;
  }
  if (uploadFailure) {
    const isFull = hasErrorCode(uploadFailure, 'backupLimitReached');
    const action =
      isFull && onChooseBackup ? { label: 'Choose', onPress: onChooseBackup } : undefined;
    return (
      <Banner tone="danger" title="Not backed up." action={action}>
        {describeFailure(uploadFailure)}
      </Banner>
    );
  }
  if (!isOnline || listFailure?.kind === 'offline') {
    return (
      <OfflineBanner action={isOnline ? retryAction : undefined}>
        Go online to back up or restore.
      </OfflineBanner>
    );
  }
  return (
    listFailure && (
      <Banner tone="danger" action={retryAction}>
        {describeFailure(listFailure)}
      </Banner>
    )
  );
}
