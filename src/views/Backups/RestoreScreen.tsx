import cloudDownload from '@iconify-icons/game-icons/cloud-download';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackupSummaryCard } from '../../components/Backups/BackupSummaryCard';
import { RestorePreviewList } from '../../components/Backups/RestorePreviewList';
import { TransferProgress } from '../../components/Backups/TransferProgress';
import { AppButton } from '../../components/Common/AppButton';
import { EmptyState } from '../../components/Common/EmptyState';
import { ListCard } from '../../components/Common/ListCard';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import type { BackupData } from '../../domain/backup/backupData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackupDownload } from '../../hooks/useBackupDownload';
import type { ScreenProps } from '../../navigation/navigators';
import { restoreBackup } from '../../store/backups/restoreThunks';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme/colors';

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactElement {
  const { entry } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { result, fraction, retryDownload } = useBackupDownload(entry);

  const [applyBackup, isRestoring] = useAsyncAction(async (data: BackupData) => {
    if (await dispatch(restoreBackup(data))) {
      const params = { screen: 'Villages', pop: true } as const;
      navigation.navigate('Tabs', { screen: 'VillagesTab', params }, { pop: true });
    }
  });

  return (
    <Screen
      header={<StackHeader title="Review restore" />}
      footer={
        result?.ok && (
          <AppButton
            label="Restore backup"
            icon="backup-restore"
            isLoading={isRestoring}
            onPress={() => applyBackup(result.data)}
          />
        )
      }
    >
      <BackupSummaryCard entry={entry} />
      {result === null && (
        <>
          <ListCard>
            <TransferProgress label="Downloading" fraction={fraction} />
          </ListCard>
          <Skeleton rowCount={3} />
        </>
      )}
      {result?.ok === true && <RestorePreviewList data={result.data} />}
      {result?.ok === false && (
        <EmptyState
          glyph={cloudDownload}
          color={colors.warning}
          title="Nothing was changed"
          message={result.message}
        >
          <AppButton label="Try again" variant="secondary" onPress={retryDownload} />
        </EmptyState>
      )}
    </Screen>
  );
}
