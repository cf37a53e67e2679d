import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Muted text after the title, such as a count. */
  detail?: ReactNode;
  dotColor?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  detail,
  dotColor,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <AppText variant="strong" role="heading" style={layout.shrink}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.detail}>
        {detail}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={13} style={styles.action}>
          <AppText variant="secondaryStrong" color={colors.accentText}>
            {action.label}
          </AppText>
          <Icon name="chevron-right" size={18} color={colors.accentText} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  detail: { flexGrow: 1, flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center' },
});
