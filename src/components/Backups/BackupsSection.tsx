import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBackupListRefresh } from '../../hooks/useBackupListRefresh';
import { selectIsSignedIn } from '../../store/account/sessionSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentRecord } from '../../store/villages/villageSelectors';
import { AppText } from '../Common/AppText';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { BackupFailureBanner } from './BackupFailureBanner';
import { BackupStatusRow } from './BackupStatusRow';

export function BackupsSection(): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const backupCount = useAppSelector((state) => state.account.backups.list?.backups.length);
  const villageId = useAppSelector((state) => selectCurrentRecord(state)?.village.id);
  useBackupListRefresh();

  function openBackups(): void {
    navigation.navigate('Backups');
  }

  return (
    <>
      <SectionHeader title="Backups" />
      {isSignedIn && <BackupFailureBanner onChooseBackup={openBackups} />}
      <ListCard>
        {isSignedIn && <BackupStatusRow />}
        {isSignedIn ? (
          <ListRow
            icon="history"
            title="Restore a backup"
            trailing={<AppText variant="secondary">{backupCount}</AppText>}
            onPress={openBackups}
          />
        ) : (
          <ListRow
            icon="cloud-upload-outline"
            title="Back up and restore"
            subtitle="With a free account"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {villageId !== undefined && (
          <ListRow
            icon="compare-horizontal"
            title="Compare backups"
            onPress={() => navigation.navigate('Snapshots', { villageId })}
          />
        )}
      </ListCard>
    </>
  );
}
