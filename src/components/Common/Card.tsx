import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, type Gradient } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

export const HIGHLIGHT_GRADIENT: Gradient = [colors.highlight, colors.surface];

interface CardProps extends ViewProps {
  /** Drawn from left to right over the surface color. */
  gradient?: Gradient;
}

export function Card({ gradient, style, children, ...props }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...props}>
      {gradient && (
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0.3 }}
          end={{ x: 0.9, y: 0.7 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
