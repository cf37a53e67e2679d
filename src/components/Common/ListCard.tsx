import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

interface ListCardItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's slice of a card, for virtualized lists whose rows have no common parent. */
export function ListCardItem({ index, rowCount, children }: ListCardItemProps): ReactElement {
  return (
    <View style={[styles.item, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} index={index} rowCount={rows.length}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.cardPadding, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, backgroundColor: applyOpacity(colors.border, 0.6) },
});
