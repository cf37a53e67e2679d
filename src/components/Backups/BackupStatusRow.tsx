import type { ReactElement } from 'react';
import type { BackupList } from '../../api/backupsApi';
import { createBackup } from '../../store/backups/createBackup';
import { selectNow } from '../../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { colors } from '../../theme/colors';
import { formatAge } from '../../utils/formatTime';
import { AppButton } from '../Common/AppButton';
import { ListRow, type ListRowProps } from '../Common/ListRow';
import { describeBackupContents } from './backupLabels';
import { TransferProgress } from './TransferProgress';

function describeStatus(list: BackupList | null, hasVillages: boolean, now: number): ListRowProps {
  const latest = list?.backups[0];
  if (!latest) {
    return {
      icon: 'cloud-upload-outline',
      title: list ? 'No backup yet' : 'Cloud backup',
      subtitle: hasVillages ? 'Keep your villages safe' : 'Add a village first',
    };
  }
  return {
    icon: 'cloud-check',
    iconColor: colors.success,
    title: `Backed up ${formatAge(latest.createdAt, now)}`,
    subtitle: describeBackupContents(latest),
  };
}

/** The latest backup with the "Back up" button, or the progress of the running upload. */
export function BackupStatusRow(): ReactElement {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const { list, uploadFraction } = useAppSelector((state) => state.account.backups);
  const hasVillages = useAppSelector((state) => selectVillageRecords(state).length > 0);
  if (uploadFraction !== null) {
    return <TransferProgress label="Backing up" fraction={uploadFraction} />;
  }
  return (
    <ListRow
      {...describeStatus(list, hasVillages, now)}
      trailing={
        <AppButton
          isCompact
          variant="secondary"
          label="Back up"
          isDisabled={!hasVillages}
          onPress={() => void dispatch(createBackup())}
        />
      }
    />
  );
}
