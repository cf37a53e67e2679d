import type { ReactElement } from 'react';
import { CardSectionList, type CardSectionListProps } from './CardSectionList';

interface CardListProps<Row> extends Omit<CardSectionListProps<Row>, 'sections' | 'footer'> {
  rows: Row[];
  emptyState?: ReactElement;
}

/** A `CardSectionList` with one untitled section. */
export function CardList<Row>({
  rows,
  emptyState,
  ...listProps
}: CardListProps<Row>): ReactElement {
  return (
    <CardSectionList
      {...listProps}
      sections={[{ key: 'rows', data: rows }]}
      footer={rows.length === 0 && emptyState}
    />
  );
}
