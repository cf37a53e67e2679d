import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_LABELS } from '../../domain/catalog/labels';
import type { AreaCosts, CostSummary, ItemCosts } from '../../domain/costs/remainingCosts';
import { areaGradients, colors } from '../../theme/colors';
import { AREA_GLYPHS } from '../../theme/glyphs/itemGlyphs';
import { formatCount } from '../../utils/formatNumber';
import { GlyphTile } from '../Common/GlyphTile';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';
import { ListRow } from '../Common/ListRow';
import { CostLabel, formatUpgradeTime } from '../Common/PriceLabel';
import { Touchable } from '../Common/Touchable';

/** Returns a line such as "12 levels · 40d 6h". */
export function describeWork({ levelCount, gearUpCount, seconds }: CostSummary): string {
  return [
    levelCount > 0 && formatCount(levelCount, 'level'),
    gearUpCount > 0 && formatCount(gearUpCount, 'gear-up'),
    formatUpgradeTime(seconds),
  ]
    .filter(Boolean)
    .join(' · ');
}

function Totals({
  totals,
  isExact,
}: Pick<CostSummary, 'totals'> & { isExact?: boolean }): ReactElement {
  return (
    <View style={styles.totals}>
      {totals
        .filter(({ cost }) => cost > 0)
        .map(({ cost, currency }) => (
          <CostLabel key={currency} cost={cost} currency={currency} isExact={isExact} />
        ))}
    </View>
  );
}

interface AreaCostRowProps {
  costs: AreaCosts;
  isExpanded: boolean;
  onPress: () => void;
}

export function AreaCostRow({ costs, isExpanded, onPress }: AreaCostRowProps): ReactElement {
  const { area } = costs;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress}>
      <ListRow
        leading={<GlyphTile glyph={AREA_GLYPHS[area]} gradient={areaGradients[area]} size={40} />}
        title={AREA_LABELS[area]}
        subtitle={describeWork(costs)}
        trailing={
          <View style={styles.trailing}>
            <Totals totals={costs.totals} />
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.mutedText} />
          </View>
        }
      />
    </Touchable>
  );
}

export function ItemCostRow({
  costs,
  onPress,
}: {
  costs: ItemCosts;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={
        <View style={styles.itemTile}>
          <ItemTile gameId={costs.item.gameId} size={30} />
        </View>
      }
      title={costs.item.name}
      subtitle={describeWork(costs)}
      trailing={<Totals totals={costs.totals} isExact />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-end' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -4 },
  itemTile: { marginLeft: 10 },
});
