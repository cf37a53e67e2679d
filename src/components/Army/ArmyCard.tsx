import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Army } from '../../domain/army/army';
import { listKnownUnits, listUnitsOfKind } from '../../domain/army/armySummary';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';
import { Touchable } from '../Common/Touchable';

const MAX_TILE_COUNT = 5;

function describeArmy({ units, heroes }: Army): string {
  const counts = (['troop', 'spell'] as const).map((kind) =>
    formatCount(
      sumBy(listUnitsOfKind(units, kind), ({ count }) => count),
      kind,
    ),
  );
  return [...counts, formatCount(heroes.length, 'hero', 'heroes')].join(' · ');
}

export function ArmyCard({ army, onPress }: { army: Army; onPress: () => void }): ReactElement {
  const entries = [...listKnownUnits(army.units), ...army.heroes];
  return (
    <Touchable aria-label={`${army.name}, ${describeArmy(army)}`} onPress={onPress}>
      <Card gradient={HIGHLIGHT_GRADIENT}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText variant="number">{army.name}</AppText>
            <AppText variant="secondary">{describeArmy(army)}</AppText>
          </View>
          <Icon name="chevron-right" color={colors.mutedText} />
        </View>
        <View style={styles.tiles}>
          {entries.slice(0, MAX_TILE_COUNT).map(({ gameId }) => (
            <ItemTile key={gameId} gameId={gameId} size={38} />
          ))}
          {entries.length > MAX_TILE_COUNT && (
            <AppText variant="secondary">+{entries.length - MAX_TILE_COUNT}</AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
