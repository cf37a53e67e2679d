import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors } from '../../theme/colors';
import { DISABLED_OPACITY, layout, radii, sizes } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { backgroundColor: colors.surface, color: colors.text },
  accent: { backgroundColor: colors.accent, color: colors.onAccent },
  plain: { backgroundColor: 'transparent', color: colors.text },
} as const;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function RoundButton(props: RoundButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'surface', isDisabled, isLoading } = props;
  const { backgroundColor } = VARIANTS[variant];
  const color = props.color ?? VARIANTS[variant].color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.centered, styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={color} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
