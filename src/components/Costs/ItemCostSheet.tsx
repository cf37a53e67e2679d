import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findLevel } from '../../domain/catalog/catalog';
import { CURRENCY_LABELS } from '../../domain/catalog/labels';
import type { CostStep, ItemCosts } from '../../domain/costs/remainingCosts';
import { formatExactNumber } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { CostLabel, formatUpgradeTime } from '../Common/PriceLabel';
import { Sheet } from '../Common/Sheet';
import { describeWork } from './CostRows';
import { UndiscountedCost } from './UndiscountedCost';

function StepRow({ upgrade, price, count }: CostStep): ReactElement {
  const name = upgrade.kind === 'gearUp' ? 'Gear-up' : `Level ${upgrade.level}`;
  const time = formatUpgradeTime(price.seconds);
  const alternateCurrency = findLevel(upgrade.item, upgrade.level)?.alternateCurrency;
  return (
    <ListRow
      title={count > 1 ? `${name} ×${count}` : name}
      subtitle={alternateCurrency ? `${time} · or ${CURRENCY_LABELS[alternateCurrency]}` : time}
      trailing={
        <View style={styles.cost}>
          <CostLabel cost={price.cost} currency={price.currency} isExact />
          {price.cost < upgrade.cost && (
            <UndiscountedCost amount={formatExactNumber(upgrade.cost)} />
          )}
        </View>
      }
    />
  );
}

export function ItemCostSheet({
  costs,
  onClose,
}: {
  costs: ItemCosts;
  onClose: () => void;
}): ReactElement {
  const { item, steps } = costs;
  return (
    <Sheet
      title={item.name}
      subtitle={describeWork(costs)}
      leading={<ItemTile gameId={item.gameId} />}
      onClose={onClose}
    >
      <ListCard>
        {steps.map((step, index) => (
          <StepRow key={index} {...step} />
        ))}
      </ListCard>
      {steps.some(({ count }) => count > 1) && (
        <AppText variant="caption">Each price and time is for one upgrade.</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cost: { alignItems: 'flex-end' },
});
