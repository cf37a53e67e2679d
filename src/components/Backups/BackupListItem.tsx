import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { BackupEntry } from '../../api/backupsApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteBackup } from '../../store/backups/backupListThunks';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { formatClockTime, formatFullDate } from '../../utils/formatTime';
import { AppButton } from '../Common/AppButton';
import { AppDialog } from '../Common/AppDialog';
import { RoundButton } from '../Common/RoundButton';
import { describeBackupContents } from './backupLabels';
import { BackupSummaryCard } from './BackupSummaryCard';

export function BackupListItem({ entry }: { entry: BackupEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const name = `backup of ${formatFullDate(entry.createdAt)}, ${formatClockTime(entry.createdAt)}`;
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await dispatch(deleteBackup(entry.id));
    setIsDialogOpen(false);
  });
  return (
    <BackupSummaryCard entry={entry}>
      <RoundButton
        icon="delete-outline"
        variant="plain"
        color={colors.mutedText}
        label={`Delete ${name}`}
        onPress={() => setIsDialogOpen(true)}
      />
      <AppButton
        isCompact
        label="Restore"
        accessibilityLabel={`Restore ${name}`}
        onPress={() => navigation.navigate('Restore', { entry })}
      />
      {isDialogOpen && (
        <AppDialog
          isDestructive
          title="Delete this backup?"
          message={`The ${name} (${describeBackupContents(entry)}) is removed from your account for good. Nothing on this phone is deleted.`}
          confirmLabel="Delete"
          isLoading={isDeleting}
          onConfirm={confirmDeletion}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </BackupSummaryCard>
  );
}
