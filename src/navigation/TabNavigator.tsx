import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Common/Icon';
import { hasBuildings } from '../domain/village/structures';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';
import { selectCurrentRecord } from '../store/villages/villageSelectors';
import { applyOpacity, colors } from '../theme/colors';
import { layout, radii, sizes, TINT_OPACITY } from '../theme/layout';
import { fonts } from '../theme/typography';
import { Tabs, TabStack, type TabName, type TabStackParamList } from './navigators';
import { renderAccountRoutes } from './routes/accountRoutes';
import { renderArmyRoutes } from './routes/armyRoutes';
import { renderClanRoutes } from './routes/clanRoutes';
import { renderInfoRoutes } from './routes/infoRoutes';
import { renderPlanningRoutes } from './routes/planningRoutes';
import { renderProgressRoutes } from './routes/progressRoutes';
import { renderVillageRoutes } from './routes/villageRoutes';

const TABS: { name: TabName; firstScreen: keyof TabStackParamList; icon: IconName }[] = [
  { name: 'VillagesTab', firstScreen: 'Villages', icon: 'castle' },
  { name: 'BuildersTab', firstScreen: 'Builders', icon: 'hammer' },
  { name: 'ProgressTab', firstScreen: 'Progress', icon: 'chart-line' },
  { name: 'ClansTab', firstScreen: 'Clans', icon: 'shield-sword' },
  { name: 'MoreTab', firstScreen: 'More', icon: 'dots-horizontal' },
];

/** The app reopens on the board of the last village. */
function selectInitialTab(state: RootState): TabName {
  const record = selectCurrentRecord(state);
  return record && hasBuildings(record.state) ? 'BuildersTab' : 'VillagesTab';
}

function TabStackNavigator({
  firstScreen,
}: {
  firstScreen: keyof TabStackParamList;
}): ReactElement {
  return (
    <TabStack.Navigator
      initialRouteName={firstScreen}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {renderVillageRoutes()}
      {renderPlanningRoutes()}
      {renderArmyRoutes()}
      {renderProgressRoutes()}
      {renderClanRoutes()}
      {renderAccountRoutes()}
      {renderInfoRoutes()}
    </TabStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      initialRouteName={useAppSelector(selectInitialTab)}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: 3 },
      }}
    >
      {TABS.map(({ name, firstScreen, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: firstScreen,
            tabBarAccessibilityLabel: `${firstScreen} tab`,
            tabBarIcon: ({ focused, color }) => (
              <View style={[layout.centered, styles.icon, focused && styles.focusedIcon]}>
                <Icon name={icon} color={color} />
              </View>
            ),
          }}
        >
          {() => <TabStackNavigator firstScreen={firstScreen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: 3,
    fontFamily: fonts.medium,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 15,
  },
  icon: { width: 54, height: 30, borderRadius: radii.pill, overflow: 'hidden' },
  focusedIcon: { backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
});
