import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../Common/AppText';

export function UndiscountedCost({ amount }: { amount: string }): ReactElement {
  return (
    <AppText variant="caption" aria-label={`${amount} without discounts`} style={styles.amount}>
      {amount}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { textDecorationLine: 'line-through' },
});
