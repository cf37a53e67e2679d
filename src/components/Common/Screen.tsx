import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { layout, spacing } from '../../theme/layout';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  /** A `TabHeader` or `StackHeader`. */
  header?: ReactNode;
  /** Controls that stay fixed below the header. */
  toolbar?: ReactNode;
  /** Actions that stay fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list, which scrolls by itself. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** Handles safe areas, scrolling and the keyboard for every screen. */
export function Screen({
  header,
  toolbar,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {header}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={layout.screenContent}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer && <ScreenFooter hasTabBar={hasTabBar}>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.cardGap,
  },
});
