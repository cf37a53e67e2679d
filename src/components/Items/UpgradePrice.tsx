import type { ReactElement } from 'react';
import { findLevel } from '../../domain/catalog/catalog';
import { CURRENCY_LABELS } from '../../domain/catalog/labels';
import type { QueueRow } from '../../domain/planner/upgradeQueues';
import { colors } from '../../theme/colors';
import { AppText } from '../Common/AppText';
import { PriceLabel } from '../Common/PriceLabel';

/** A queue row's price, with the other currency that a wall takes and the storage warning. */
export function UpgradePrice({ row }: { row: QueueRow }): ReactElement {
  const alternateCurrency = findLevel(row.upgrade.item, row.upgrade.level)?.alternateCurrency;
  return (
    <>
      <PriceLabel price={row.price} />
      {alternateCurrency && (
        <AppText variant="caption">
          Each, or the same in {CURRENCY_LABELS[alternateCurrency]}
        </AppText>
      )}
      {row.exceedsStorage && (
        <AppText variant="caption" color={colors.warning}>
          More than your storages hold
        </AppText>
      )}
    </>
  );
}
