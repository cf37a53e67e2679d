import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import goldCover from '../../../assets/village-gold.png';
import tealCover from '../../../assets/village-teal.png';
import { applyOpacity, colors } from '../../theme/colors';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';

const VARIANTS = {
  free: { color: colors.accentText, cover: tealCover },
  premium: { color: colors.warning, cover: goldCover },
};

interface PromoCardProps {
  variant: keyof typeof VARIANTS;
  title: string;
  message: string;
  /** The action. */
  children?: ReactNode;
}

export function PromoCard({ variant, title, message, children }: PromoCardProps): ReactElement {
  const { color, cover } = VARIANTS[variant];
  return (
    <Card gradient={[applyOpacity(color, 0.24), applyOpacity(color, 0)]} style={styles.card}>
      <Image aria-hidden source={cover} resizeMode="contain" style={styles.cover} />
      <AppText variant="title" role="heading" color={color}>
        {title}
      </AppText>
      <AppText variant="secondary" color={colors.text} style={styles.message}>
        {message}
      </AppText>
      <View style={styles.action}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, minHeight: 132, justifyContent: 'center', padding: 16 },
  cover: { position: 'absolute', right: '-8%', bottom: 0, width: '54%', height: 128 },
  message: { width: '56%' },
  action: { alignItems: 'flex-start', marginTop: 12 },
});
