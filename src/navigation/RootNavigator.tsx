import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppEffects } from '../components/App/AppEffects';
import { NoticeSnackbar } from '../components/App/NoticeSnackbar';
import { useAppSelector } from '../store/hooks';
import { navigationTheme } from '../theme/libraryThemes';
import { ImportPreviewScreen } from '../views/Import/ImportPreviewScreen';
import { OnboardingScreen } from '../views/Onboarding/OnboardingScreen';
import { RootStack } from './navigators';
import { renderAccountFlowRoutes } from './routes/accountRoutes';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const hasOnboarded = useAppSelector((state) => state.preferences.hasOnboarded);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          {hasOnboarded ? (
            <RootStack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <RootStack.Screen name="ImportPreview" component={ImportPreviewScreen} />
          {renderAccountFlowRoutes()}
        </RootStack.Navigator>
      </BottomSheetModalProvider>
      <NoticeSnackbar />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
