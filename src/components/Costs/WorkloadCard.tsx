import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorkerType } from '../../domain/catalog/types';
import type { Workload } from '../../domain/costs/workloads';
import { getWorkerName } from '../../domain/workers/workers';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { ProgressBar } from '../Common/ProgressBar';

const BAR_COLORS: Record<WorkerType, string> = {
  builder: colors.accent,
  lab: colors.elixir,
  petHouse: colors.darkElixir,
  builderBaseBuilder: colors.accent,
  starLab: colors.elixir,
};

function describeWorkload({ workerType, workerCount, levelCount }: Workload): string {
  const isBuilder = workerType === 'builder' || workerType === 'builderBaseBuilder';
  const workers = isBuilder
    ? formatCount(workerCount, 'builder')
    : getWorkerName({ workerType, workerIndex: 0, isGoblin: false });
  return `${workers} · ${levelCount > 0 ? formatCount(levelCount, 'level') : 'all started'}`;
}

export function WorkloadCard({ workloads }: { workloads: Workload[] }): ReactElement {
  const longestSeconds = Math.max(...workloads.map(({ seconds }) => seconds));
  return (
    <Card style={layout.cardStack}>
      {workloads.map((workload) => (
        <View key={workload.workerType} accessible style={styles.workload}>
          <View style={layout.spreadRow}>
            <AppText style={layout.shrink}>{describeWorkload(workload)}</AppText>
            <AppText variant="strong">{formatDuration(workload.seconds)}</AppText>
          </View>
          <ProgressBar
            fraction={workload.seconds / longestSeconds}
            color={BAR_COLORS[workload.workerType]}
          />
        </View>
      ))}
      <AppText variant="caption">With today’s discounts and nobody idle.</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  workload: { gap: 4 },
});
