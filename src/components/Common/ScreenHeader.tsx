import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface HeaderProps {
  title: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      <AppText variant="tabTitle" role="heading">
        {title}
      </AppText>
      <View style={[layout.row, styles.tabActions]}>{children}</View>
    </View>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[layout.row, styles.header, styles.stackHeader]}>
      <RoundButton
        icon="chevron-left"
        label="Back"
        variant="plain"
        onPress={() => navigation.goBack()}
      />
      <AppText variant="title" role="heading" style={styles.stackTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: spacing.screen },
  tabActions: { flex: 1, justifyContent: 'flex-end' },
  stackHeader: { paddingLeft: 2 },
  stackTitle: { flex: 1, marginLeft: -8 },
});
