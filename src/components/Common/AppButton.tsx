import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';
import { fonts, MAX_FONT_SCALE } from '../../theme/typography';
import type { IconName } from './Icon';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.accent, textColor: colors.onAccent },
  success: { mode: 'contained', buttonColor: colors.success, textColor: colors.onAccent },
  gold: { mode: 'contained', buttonColor: colors.warning, textColor: colors.onAccent },
  danger: { mode: 'contained', buttonColor: colors.danger, textColor: colors.onAccent },
  secondary: { mode: 'outlined', textColor: colors.text },
  text: { mode: 'text', textColor: colors.accentText },
} as const;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 high, for a button inside a row or dialog. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton(props: AppButtonProps): ReactElement {
  const { label, variant = 'primary', isCompact, icon, isLoading } = props;
  return (
    <Button
      {...VARIANTS[variant]}
      icon={icon}
      loading={isLoading}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      accessibilityLabel={props.accessibilityLabel ?? label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ borderRadius: isCompact ? radii.control : radii.button }, props.style]}
      contentStyle={{ minHeight: isCompact ? sizes.touchTarget : sizes.button }}
      labelStyle={[
        styles.label,
        isCompact && styles.compactLabel,
        !icon && !isLoading && styles.labelWithoutIcon,
      ]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  compactLabel: { fontSize: 14, lineHeight: 20 },
  labelWithoutIcon: { marginHorizontal: 12 },
});
