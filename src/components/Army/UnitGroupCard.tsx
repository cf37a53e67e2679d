import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUnitStatus, type UnitGroup } from '../../domain/army/armySummary';
import { getItemName } from '../../domain/catalog/catalog';
import type { VillageState } from '../../domain/village/villageState';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { describeUnit, UnitTile } from './UnitTile';

interface UnitGroupCardProps extends UnitGroup {
  /** Supplies the levels. Omitted for Clan Castle units. */
  state?: VillageState;
}

export function UnitGroupCard({ title, units, state }: UnitGroupCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      <View style={styles.grid}>
        {units.map(({ gameId, count }) => {
          const status = state && getUnitStatus(state, gameId);
          return (
            <View
              key={gameId}
              accessible
              aria-label={`${count} × ${describeUnit(gameId, status)}`}
              style={styles.cell}
            >
              <UnitTile gameId={gameId} status={status} size={44} />
              <View style={layout.fill}>
                <AppText variant="number">×{count}</AppText>
                <AppText variant="caption">{getItemName(gameId)}</AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14, paddingBottom: 2 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 11, width: '50%', paddingRight: 4 },
});
