import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../theme/colors';
import { layout, radii, TINT_OPACITY } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TickingText } from './TickingText';

export interface PillProps {
  /** A function makes the text follow the clock. */
  label: string | ((now: number) => string);
  icon?: IconName;
  color?: string;
}

export function Pill({ label, icon, color = colors.accentText }: PillProps): ReactElement {
  const textProps = { variant: 'captionStrong', color, style: layout.shrink } as const;
  return (
    <View style={[styles.pill, { backgroundColor: applyOpacity(color, TINT_OPACITY) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      {typeof label === 'string' ? (
        <AppText {...textProps}>{label}</AppText>
      ) : (
        <TickingText {...textProps} getText={label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
});
