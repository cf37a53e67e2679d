import scales from '@iconify-icons/game-icons/scales';
import { useMemo, type ReactElement } from 'react';
import { CardSectionList } from '../../components/Common/CardSectionList';
import { EmptyState } from '../../components/Common/EmptyState';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { getLevelChangeKey, LevelChangeRow } from '../../components/Items/LevelChangeRow';
import { StoredContent } from '../../components/Progress/StoredContent';
import { ComparisonSummary } from '../../components/Snapshots/ComparisonSummary';
import { BASE_LABELS } from '../../domain/catalog/labels';
import { listAreaDifferences } from '../../domain/snapshots/snapshotComparison';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { useStoredData } from '../../hooks/useStoredData';
import type { VillageParams, VillageScreenProps } from '../../navigation/withVillage';
import { loadSnapshotStates } from '../../store/snapshots/snapshotThunks';
import { sumBy } from '../../utils/collections';
import { formatSignedNumber } from '../../utils/formatNumber';

export interface ComparisonParams extends VillageParams {
  /** Two snapshots, or one to compare with the village as it is now. */
  snapshotIds: string[];
}

export function SnapshotComparisonScreen({
  record,
  params: { villageId, snapshotIds },
}: VillageScreenProps<ComparisonParams>): ReactElement {
  const { state, now } = usePlanningContext(record);
  const result = useStoredData(
    useMemo(() => loadSnapshotStates(villageId, snapshotIds), [villageId, snapshotIds]),
  );
  const snapshots = result.status === 'ready' ? result.data : [];
  const [before, after = { takenAt: null, state }] = snapshots;
  const header = <StackHeader title="What changed" />;

  if (!before || snapshots.length < snapshotIds.length) {
    return (
      <Screen header={header}>
        <StoredContent
          result={result}
          subject="A snapshot"
          skeleton={<Skeleton headerHeight={110} />}
        >
          {() => (
            <EmptyState
              glyph={scales}
              title="That snapshot was deleted"
              message="Go back and pick another one."
            />
          )}
        </StoredContent>
      </Screen>
    );
  }
  const differences = listAreaDifferences(before.state, after.state);
  return (
    <Screen isScrollable={false} header={header}>
      <CardSectionList
        header={
          <ComparisonSummary
            before={before}
            after={after}
            netLevelCount={sumBy(differences, (area) => area.netLevelCount)}
            now={now}
          />
        }
        sections={differences.map(({ base, title, netLevelCount, changes }) => ({
          key: `${base}-${title}`,
          title: base === 'home' ? title : `${BASE_LABELS[base]} · ${title}`,
          detail: formatSignedNumber(netLevelCount),
          data: changes,
        }))}
        getRowKey={getLevelChangeKey}
        renderRow={(change) => <LevelChangeRow change={change} />}
        footer={
          differences.length === 0 && (
            <EmptyState
              glyph={scales}
              title="No differences"
              message="Every level is the same. Go back to pick an earlier snapshot."
            />
          )
        }
      />
    </Screen>
  );
}
