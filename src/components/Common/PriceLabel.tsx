import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CURRENCY_LABELS } from '../../domain/catalog/labels';
import type { Cost, Price } from '../../domain/catalog/types';
import { currencyColors } from '../../theme/colors';
import { formatCompactNumber, formatExactNumber } from '../../utils/formatNumber';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from './AppText';
import { CurrencyIcon } from './CurrencyIcon';
import { IconLabel } from './IconLabel';

export function formatUpgradeTime(seconds: number): string {
  return seconds === 0 ? 'Instant' : formatDuration(seconds);
}

export function CostLabel({ cost, currency, isExact }: Cost & { isExact?: boolean }): ReactElement {
  const amount = isExact ? formatExactNumber(cost) : formatCompactNumber(cost);
  return (
    <View style={styles.cost}>
      <CurrencyIcon currency={currency} />
      <AppText
        variant="secondaryStrong"
        color={currencyColors[currency]}
        aria-label={`${amount} ${CURRENCY_LABELS[currency]}`}
      >
        {amount}
      </AppText>
    </View>
  );
}

/** An upgrade's cost and time on one line. */
export function PriceLabel({ price }: { price: Price }): ReactElement {
  return (
    <View style={styles.price}>
      <CostLabel cost={price.cost} currency={price.currency} />
      <IconLabel icon="clock-outline">
        <AppText variant="secondary">{formatUpgradeTime(price.seconds)}</AppText>
      </IconLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  cost: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
});
