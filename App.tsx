import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashScreen, StartupFailureScreen } from './src/components/App/FailureScreen';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import { paperTheme } from './src/theme/libraryThemes';
import { FONT_ASSETS } from './src/theme/typography';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup(services);
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {startup.status === 'ready' ? (
                <StoreProvider store={startup.store}>
                  <Portal.Host>
                    <RootNavigator />
                  </Portal.Host>
                </StoreProvider>
              ) : (
                <StartupFailureScreen error={startup.error} onRetry={startup.retryStartup} />
              )}
            </ErrorBoundary>
          </PaperProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
