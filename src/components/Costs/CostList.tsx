import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Area } from '../../domain/catalog/areas';
import type { AreaCosts, ItemCosts } from '../../domain/costs/remainingCosts';
import { layout, spacing } from '../../theme/layout';
import { ListCardItem } from '../Common/ListCard';
import { AreaCostRow, ItemCostRow } from './CostRows';
import { ItemCostSheet } from './ItemCostSheet';

interface CostListProps {
  areas: AreaCosts[];
  /** Scrolls above the rows. */
  children: ReactNode;
}

/** A row for each area, which expands to its items. */
export function CostList({ areas, children }: CostListProps): ReactElement {
  const [expandedAreas, setExpandedAreas] = useState(areas.slice(0, 1).map(({ area }) => area));
  const [selectedItem, setSelectedItem] = useState<ItemCosts | null>(null);
  const rows = areas.flatMap((costs) => [
    costs,
    ...(expandedAreas.includes(costs.area) ? costs.items : []),
  ]);

  function toggleArea(area: Area): void {
    const otherAreas = expandedAreas.filter((expanded) => expanded !== area);
    setExpandedAreas(expandedAreas.includes(area) ? otherAreas : [...otherAreas, area]);
  }

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={(row) => ('area' in row ? row.area : String(row.item.gameId))}
        contentContainerStyle={[layout.screenContent, styles.content]}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderItem={({ item: row, index }) => (
          <ListCardItem index={index} rowCount={rows.length}>
            {'area' in row ? (
              <AreaCostRow
                costs={row}
                isExpanded={expandedAreas.includes(row.area)}
                onPress={() => toggleArea(row.area)}
              />
            ) : (
              <ItemCostRow costs={row} onPress={() => setSelectedItem(row)} />
            )}
          </ListCardItem>
        )}
      />
      {selectedItem && <ItemCostSheet costs={selectedItem} onClose={() => setSelectedItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.cardGap, marginBottom: spacing.cardGap },
});
