import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  color?: string;
  children: ReactNode;
}

/** A small icon before a text element. */
export function IconLabel({
  icon,
  color = colors.mutedText,
  children,
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={15} color={color} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: 4 },
});
