import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors } from '../../theme/colors';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SCALE_BY_VARIANT,
  textStyles,
  type TextVariant,
} from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the muted color for `secondary` and `caption`. */
  color?: string;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? colors.mutedText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[textStyles[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...props}
    />
  );
}
