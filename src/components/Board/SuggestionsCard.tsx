import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameItem } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { buildSuggestions } from '../../domain/planner/suggestions';
import { listFreeWorkers } from '../../domain/workers/workers';
import { applyOpacity, colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { SectionHeader } from '../Common/SectionHeader';
import { StartableRow } from './StartableRow';

const MAX_SUPERCHARGE_COUNT = 3;

interface SuggestionsCardProps {
  villageId: string;
  context: PlanningContext;
  onOpenItem: (item: GameItem) => void;
}

export function SuggestionsCard({
  villageId,
  context,
  onOpenItem,
}: SuggestionsCardProps): ReactElement | null {
  const suggestions = buildSuggestions(context);
  const [worker] = listFreeWorkers(context.state, 'builder');
  if (!suggestions || !worker) {
    return null;
  }
  const groups = [
    { title: 'Supercharges', rows: suggestions.superchargeRows.slice(0, MAX_SUPERCHARGE_COUNT) },
    { title: 'Temporary defenses', rows: suggestions.moduleRows },
  ];
  return (
    <Card gradient={[applyOpacity(colors.warning, 0.16), colors.surface]} style={styles.card}>
      <View>
        <View style={layout.row}>
          <Icon name="lightning-bolt" color={colors.warning} />
          <AppText variant="number" role="heading" color={colors.warning}>
            Next suggestions
          </AppText>
        </View>
        <AppText variant="secondary">
          No permanent upgrade can start right now.{' '}
          {suggestions.emptyReason ?? 'These temporary ones keep a builder busy.'}
        </AppText>
      </View>
      {groups.map(
        ({ title, rows }) =>
          rows.length > 0 && (
            <View key={title} style={styles.group}>
              <SectionHeader title={title} />
              {rows.map((row) => (
                <StartableRow
                  key={row.key}
                  villageId={villageId}
                  row={row}
                  worker={worker}
                  onOpenItem={onOpenItem}
                />
              ))}
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  group: { gap: 12 },
});
