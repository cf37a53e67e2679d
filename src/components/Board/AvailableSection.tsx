import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameItem } from '../../domain/catalog/types';
import { assignNextUpgrades, explainIdleWorker } from '../../domain/planner/nextUpgrades';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { getWorkerKey, getWorkerName, listWorkers } from '../../domain/workers/workers';
import { applyOpacity, colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { groupBy } from '../../utils/collections';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { StartableRow } from './StartableRow';
import { STATUS_HEADERS } from './statusStyles';

interface AvailableSectionProps {
  villageId: string;
  context: PlanningContext;
  onOpenItem: (item: GameItem) => void;
}

export function AvailableSection({
  villageId,
  context,
  onOpenItem,
}: AvailableSectionProps): ReactElement | null {
  const nextUpgrades = useMemo(() => assignNextUpgrades(context), [context]);
  const workers = listWorkers(context.state).filter((worker) => !worker.job);
  if (workers.length === 0) {
    return null;
  }
  const idleWorkersByReason = groupBy(
    workers.filter((worker) => !nextUpgrades.has(getWorkerKey(worker))),
    (worker) => explainIdleWorker(context, worker.workerType),
  );
  return (
    <View role="list" aria-label={STATUS_HEADERS.available.title} style={layout.cardStack}>
      <SectionHeader {...STATUS_HEADERS.available} detail={workers.length} />
      {workers.map((worker) => {
        const next = nextUpgrades.get(getWorkerKey(worker));
        return (
          next && (
            <Card key={getWorkerKey(worker)} style={styles.card}>
              <StartableRow
                villageId={villageId}
                row={next.row}
                worker={worker}
                caption={`${getWorkerName(worker)} · up next`}
                onOpenItem={onOpenItem}
              />
              {next.note && <AppText variant="caption">{next.note}</AppText>}
            </Card>
          )
        );
      })}
      {[...idleWorkersByReason].map(([reason, idleWorkers]) => (
        <ListCard key={reason}>
          <ListRow
            icon="sleep"
            iconColor={colors.success}
            title={reason}
            subtitle={idleWorkers.map(getWorkerName).join(', ')}
          />
        </ListCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderWidth: 1, borderColor: applyOpacity(colors.success, 0.5) },
});
