import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { applyOpacity, colors } from '../../theme/colors';
import { layout, radii, sizes, TINT_OPACITY } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: colors.accentText, icon: 'information-outline' },
  success: { color: colors.success, icon: 'check-circle-outline' },
  warning: { color: colors.warning, icon: 'alert-outline' },
  danger: { color: colors.danger, icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  icon?: IconName;
  /** Bold text before `children`, on the same line. */
  title?: string;
  children?: ReactNode;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, children, action }: BannerProps): ReactElement {
  const { color } = TONES[tone];
  useAnnouncement(tone === 'danger' && typeof children === 'string' ? children : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: applyOpacity(color, TINT_OPACITY) }]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
      <AppText
        variant="secondary"
        color={colors.text}
        role="alert"
        accessibilityLiveRegion="polite"
        style={layout.fill}
      >
        {title && <AppText variant="secondaryStrong">{title} </AppText>}
        {children}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={13}>
          <AppText variant="secondaryStrong" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
});
