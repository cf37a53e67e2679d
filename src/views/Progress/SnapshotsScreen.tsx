import photoCamera from '@iconify-icons/game-icons/photo-camera';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { AppButton } from '../../components/Common/AppButton';
import { AppText } from '../../components/Common/AppText';
import { CardSectionList } from '../../components/Common/CardSectionList';
import { EmptyState } from '../../components/Common/EmptyState';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { StoredContent } from '../../components/Progress/StoredContent';
import {
  DeleteOlderSnapshots,
  DeleteSnapshotsDialog,
} from '../../components/Snapshots/SnapshotDeletion';
import { SnapshotRow } from '../../components/Snapshots/SnapshotRow';
import type { SnapshotSummary } from '../../domain/snapshots/snapshot';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useStoredData } from '../../hooks/useStoredData';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { selectNow } from '../../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadSnapshotSummaries, takeSnapshot } from '../../store/snapshots/snapshotThunks';
import { formatCount } from '../../utils/formatNumber';
import { formatClockTime, formatFullDate } from '../../utils/formatTime';

export function SnapshotsScreen({ record }: VillageScreenProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const { id: villageId, name } = record.village;
  const isReadOnly = useIsReadOnly(villageId);
  // An import or a restore changes the record and adds a snapshot.
  const result = useStoredData(useMemo(() => loadSnapshotSummaries(record.village.id), [record]));
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const [deletion, setDeletion] = useState<SnapshotSummary | 'older' | null>(null);
  const [saveSnapshot] = useAsyncAction(() =>
    dispatch(takeSnapshot(villageId)).then(result.reload),
  );
  const header = <StackHeader title="Compare backups" />;

  if (result.status !== 'ready' || result.data.length === 0) {
    return (
      <Screen header={header}>
        <ReadOnlyBanner villageId={villageId} />
        <StoredContent result={result} subject="Your snapshots" skeleton={<Skeleton />}>
          {() => (
            <EmptyState
              glyph={photoCamera}
              title="No snapshots yet"
              message={`Every import saves a snapshot of ${name} first. You can also take one yourself.`}
            >
              <AppButton
                icon="camera-plus-outline"
                label="Take a snapshot"
                isDisabled={isReadOnly}
                onPress={saveSnapshot}
              />
            </EmptyState>
          )}
        </StoredContent>
      </Screen>
    );
  }
  const snapshots = result.data;
  const snapshotIds = pickedIds.filter((pickedId) => snapshots.some(({ id }) => id === pickedId));

  // A third choice replaces the first.
  function toggleSnapshot(id: string): void {
    setPickedIds(
      snapshotIds.includes(id)
        ? snapshotIds.filter((other) => other !== id)
        : [...snapshotIds.slice(-1), id],
    );
  }

  function closeDeletion(): void {
    setDeletion(null);
    result.reload();
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <AppText variant="secondary" align="center">
            Pick one to compare with now, or pick two.
          </AppText>
          <AppButton
            icon="compare-horizontal"
            label={snapshotIds.length === 2 ? 'Compare these two' : 'Compare with now'}
            isDisabled={snapshotIds.length === 0}
            onPress={() => navigation.navigate('SnapshotComparison', { villageId, snapshotIds })}
          />
        </>
      }
    >
      <CardSectionList
        header={
          isReadOnly ? (
            <ReadOnlyBanner villageId={villageId} />
          ) : (
            <ListCard>
              <ListRow
                icon="camera-plus-outline"
                title="Take a snapshot"
                hasChevron={false}
                onPress={saveSnapshot}
              />
              <ListRow
                icon="delete-clock-outline"
                title="Delete older snapshots"
                onPress={() => setDeletion('older')}
              />
            </ListCard>
          )
        }
        sections={[
          {
            key: villageId,
            title: name,
            detail: formatCount(snapshots.length, 'snapshot'),
            data: snapshots,
          },
        ]}
        getRowKey={({ id }) => id}
        renderRow={(snapshot) => (
          <SnapshotRow
            snapshot={snapshot}
            now={now}
            isSelected={snapshotIds.includes(snapshot.id)}
            isReadOnly={isReadOnly}
            onToggle={() => toggleSnapshot(snapshot.id)}
            onDelete={() => setDeletion(snapshot)}
          />
        )}
      />
      {deletion === 'older' && (
        <DeleteOlderSnapshots
          villageId={villageId}
          snapshots={snapshots}
          now={now}
          onClose={closeDeletion}
        />
      )}
      {deletion && deletion !== 'older' && (
        <DeleteSnapshotsDialog
          villageId={villageId}
          snapshots={[deletion]}
          subject={`the snapshot of ${formatFullDate(deletion.takenAt)} at ${formatClockTime(deletion.takenAt)}`}
          onClose={closeDeletion}
        />
      )}
    </Screen>
  );
}
