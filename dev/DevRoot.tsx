import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { App } from '../App';
import { AppText } from '../src/components/Common/AppText';
import { Touchable } from '../src/components/Common/Touchable';
import { ServicesContext } from '../src/services/ServicesContext';
import { colors } from '../src/theme/colors';
import { layout } from '../src/theme/layout';
import { paperTheme } from '../src/theme/libraryThemes';
import { devServices } from './devServices';
import { DevMenu } from './menu/DevMenu';

/** Shows the app below a bar of its own. The open menu replaces the app instead of covering it. */
export function DevRoot(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isAppMounted, setIsAppMounted] = useState(true);

  function restartApp(whileStopped: () => Promise<unknown>): void {
    setIsAppMounted(false);
    // The timeout lets React unmount the app before its data changes.
    setTimeout(() => {
      void whileStopped().finally(() => {
        setIsAppMounted(true);
        setIsMenuOpen(false);
      });
    });
  }

  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.root}>
        <Touchable
          aria-label="Dev menu"
          aria-expanded={isMenuOpen}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
          style={[layout.centered, styles.bar]}
        >
          <AppText variant="caption">{isMenuOpen ? 'Close dev menu' : 'Dev menu'}</AppText>
        </Touchable>
        {isMenuOpen && (
          <ServicesContext value={devServices}>
            <PaperProvider theme={paperTheme}>
              {isAppMounted ? (
                <DevMenu restartApp={restartApp} />
              ) : (
                <AppText align="center">Working…</AppText>
              )}
            </PaperProvider>
          </ServicesContext>
        )}
        <View testID="app" style={[styles.app, isMenuOpen && styles.hidden]}>
          {isAppMounted && <App services={devServices} />}
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  bar: { height: 28, backgroundColor: colors.black },
  app: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});
