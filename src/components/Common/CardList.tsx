import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { layout, spacing } from '../../theme/layout';
import { ListCardItem } from '../Common/ListCard';

export type RefreshControlElement = ScrollViewProps['refreshControl'];

interface CardListProps<Row> {
  rows: Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** Cards that scroll above the rows. */
  header: ReactNode;
  emptyState?: ReactElement;
  refreshControl?: RefreshControlElement;
}

/** A virtualized list whose rows form one card. */
export function CardList<Row>(props: CardListProps<Row>): ReactElement {
  const { rows, renderRow } = props;
  return (
    <FlatList
      data={rows}
      keyExtractor={props.getKey}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} rowCount={rows.length}>
          {renderRow(item)}
        </ListCardItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{props.header}</View>}
      ListEmptyComponent={props.emptyState}
      refreshControl={props.refreshControl}
      contentContainerStyle={[layout.screenContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, marginBottom: spacing.cardGap },
  content: { gap: 0 },
});
