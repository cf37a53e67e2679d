import { useState, type ReactElement } from 'react';
import { formatCount } from '../../utils/formatNumber';
import { Banner } from '../Common/Banner';

const MAX_LISTED_ID_COUNT = 50;

export function UnknownItemsNotice({ unknownIds }: { unknownIds: number[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (unknownIds.length === 0) {
    return null;
  }
  const listedIds = unknownIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      action={{ label: isExpanded ? 'Hide' : 'Details', onPress: () => setIsExpanded(!isExpanded) }}
    >
      {formatCount(unknownIds.length, 'item is', 'items are')} new to us and will be skipped.
      {isExpanded && ` A timer on one still keeps its worker busy.\nGame ids: ${listedIds}`}
    </Banner>
  );
}
