import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme/layout';
import { ListCardItem } from './ListCard';
import type { RefreshControlElement } from './renderRefreshControl';
import { SectionHeader } from './SectionHeader';

export interface CardSection<Row> {
  key: string;
  title?: string;
  detail?: ReactNode;
  dotColor?: string;
  data: Row[];
}

export interface CardSectionListProps<Row> {
  /** Empty sections are left out. */
  sections: CardSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row, index: number, sectionKey: string) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  refreshControl?: RefreshControlElement;
}

/** A virtualized list that draws each section as a card. */
export function CardSectionList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  footer,
  refreshControl,
}: CardSectionListProps<Row>): ReactElement {
  return (
    <SectionList<Row, CardSection<Row>>
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={getRowKey}
      renderItem={({ item, index, section }) => (
        <ListCardItem index={index} rowCount={section.data.length}>
          {renderRow(item, index, section.key)}
        </ListCardItem>
      )}
      renderSectionHeader={({ section: { title, detail, dotColor } }) => (
        <View style={[styles.sectionHeader, title !== undefined && styles.titledHeader]}>
          {title !== undefined && (
            <SectionHeader title={title} detail={detail} dotColor={dotColor} />
          )}
        </View>
      )}
      ListHeaderComponent={<View style={layout.cardStack}>{header}</View>}
      ListFooterComponent={<View style={[layout.cardStack, styles.sectionHeader]}>{footer}</View>}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.cardGap },
  sectionHeader: { paddingTop: spacing.cardGap },
  titledHeader: { paddingBottom: spacing.cardGap },
});
