import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/layout';
import { createObservable } from '../../utils/observable';

/** The room that the focused screen's footer takes above the safe area. The snackbar stays clear of it. */
export const focusedFooter = createObservable<{ offset: number } | null>(null);

export function ScreenFooter({
  hasTabBar,
  children,
}: {
  hasTabBar: boolean;
  children: ReactNode;
}): ReactElement {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const footer = { offset: height + (hasTabBar ? sizes.tabBar : 0) };
      focusedFooter.setValue(footer);
      return () => {
        // The next screen can gain focus before this one loses it.
        if (focusedFooter.getValue() === footer) {
          focusedFooter.setValue(null);
        }
      };
    }, [hasTabBar, height]),
  );

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.footer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screen,
    paddingTop: 8,
    paddingBottom: 12,
  },
});
