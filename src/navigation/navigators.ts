import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { VillageExport } from '../domain/import/convertExport';
import type { AccountFlowParamList, AccountParamList } from './routes/accountRoutes';
import type { ArmyParamList } from './routes/armyRoutes';
import type { ClanParamList } from './routes/clanRoutes';
import type { InfoParamList } from './routes/infoRoutes';
import type { PlanningParamList } from './routes/planningRoutes';
import type { ProgressParamList } from './routes/progressRoutes';
import type { VillageParamList } from './routes/villageRoutes';

/** Screens that keep the tab bar. Every tab has its own stack of them, so Back stays in the tab. */
export type TabStackParamList = VillageParamList &
  PlanningParamList &
  ArmyParamList &
  ProgressParamList &
  ClanParamList &
  AccountParamList &
  InfoParamList;

export type TabName = 'VillagesTab' | 'BuildersTab' | 'ProgressTab' | 'ClansTab' | 'MoreTab';
export type TabParamList = Record<TabName, NavigatorScreenParams<TabStackParamList> | undefined>;

/** Screens that cover the tab bar. */
export type RootStackParamList = AccountFlowParamList & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ImportPreview: { villageExport: VillageExport };
};

export type AppParamList = RootStackParamList & TabStackParamList;

export type ScreenProps<Name extends keyof AppParamList> = Pick<
  NativeStackScreenProps<AppParamList, Name>,
  'route'
>;

export const RootStack = createNativeStackNavigator<RootStackParamList>();
export const Tabs = createBottomTabNavigator<TabParamList>();
export const TabStack = createNativeStackNavigator<TabStackParamList>();
