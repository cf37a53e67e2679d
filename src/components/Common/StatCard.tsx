import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatCardProps {
  value: string;
  label: string;
  color?: string;
}

/** One of the equal-width figures in a `layout.cardRow`. */
export function StatCard({ value, label, color }: StatCardProps): ReactElement {
  return (
    <Card accessible aria-label={`${value} ${label}`} style={styles.card}>
      <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 4, paddingVertical: 12 },
});
