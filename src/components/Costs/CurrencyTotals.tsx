import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CURRENCY_LABELS } from '../../domain/catalog/labels';
import type { CurrencyTotal } from '../../domain/costs/remainingCosts';
import { applyOpacity, currencyColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCompactNumber, formatExactNumber } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { CurrencyIcon } from '../Common/CurrencyIcon';
import { Touchable } from '../Common/Touchable';
import { UndiscountedCost } from './UndiscountedCost';

function TotalCard({ total, isExact }: { total: CurrencyTotal; isExact: boolean }): ReactElement {
  const { currency, cost, undiscountedCost } = total;
  const color = currencyColors[currency];
  const formatAmount = isExact ? formatExactNumber : formatCompactNumber;
  return (
    <Card
      gradient={[applyOpacity(color, 0.18), applyOpacity(color, 0.02)]}
      style={isExact ? styles.row : styles.column}
    >
      <View>
        <CurrencyIcon currency={currency} size={28} />
      </View>
      <View style={isExact ? layout.fill : layout.centered}>
        <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(cost)}
        </AppText>
        <View style={isExact ? layout.wrapRow : layout.centered}>
          <AppText variant="caption">{CURRENCY_LABELS[currency]}</AppText>
          {cost < undiscountedCost && <UndiscountedCost amount={formatAmount(undiscountedCost)} />}
        </View>
      </View>
    </Card>
  );
}

/** Short totals side by side. A tap stacks them with their exact amounts. */
export function CurrencyTotals({ totals }: { totals: CurrencyTotal[] }): ReactElement {
  const [isExact, setIsExact] = useState(false);
  const amounts = totals.map(
    ({ cost, currency }) => `${formatExactNumber(cost)} ${CURRENCY_LABELS[currency]}`,
  );
  return (
    <Touchable
      aria-label={`Remaining: ${amounts.join(', ')}`}
      aria-expanded={isExact}
      onPress={() => setIsExact(!isExact)}
      style={isExact ? layout.cardStack : layout.cardRow}
    >
      {totals.map((total) => (
        <TotalCard key={total.currency} total={total} isExact={isExact} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 4, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
