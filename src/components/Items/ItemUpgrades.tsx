import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameItem } from '../../domain/catalog/types';
import { findAvailableWorker } from '../../domain/logging/startUpgrade';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { listTemporaryOptions } from '../../domain/planner/temporaryOptions';
import { getUpgradeTarget } from '../../domain/planner/upgradeLabels';
import { listPermanentOptions } from '../../domain/planner/upgradeOptions';
import { rankOptions } from '../../domain/planner/upgradeQueues';
import { getWorkerName, type WorkerReference } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ListCard } from '../Common/ListCard';
import { StartButton } from './StartButton';
import { UpgradePrice } from './UpgradePrice';
import { UpgradeTitle } from './UpgradeTitle';

interface ItemUpgradesProps {
  villageId: string;
  context: PlanningContext;
  item: GameItem;
  onStarted: () => void;
}

function describeWorker(worker: WorkerReference | null): string {
  return worker && !worker.isGoblin
    ? `${getWorkerName(worker)} is free`
    : 'Nobody is free for this now';
}

/** The item's next levels, gear-up and supercharges, each with its start button or its lock. */
export function ItemUpgrades({
  villageId,
  context,
  item,
  onStarted,
}: ItemUpgradesProps): ReactElement | null {
  const { state, now } = context;
  const options = [...listPermanentOptions(state), ...listTemporaryOptions(state, now)];
  const rows = rankOptions(
    options.filter(({ upgrade }) => upgrade.item === item),
    context,
  );
  if (rows.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {rows.map((row) => {
        const worker = row.lockReason ? null : findAvailableWorker(state, row.upgrade.workerType);
        return (
          <View key={row.key} style={[layout.row, styles.row]}>
            <View style={styles.details}>
              <UpgradeTitle target={getUpgradeTarget(row.upgrade)} count={row.count} />
              <UpgradePrice row={row} />
              <AppText variant="caption">{row.lockReason ?? describeWorker(worker)}</AppText>
            </View>
            {row.lockReason && <Icon name="lock" size={18} color={colors.mutedText} />}
            {worker && (
              <StartButton
                villageId={villageId}
                option={row}
                worker={worker}
                onStarted={row.upgrade.seconds > 0 ? onStarted : undefined}
              />
            )}
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  details: { flex: 1, gap: 2 },
});
