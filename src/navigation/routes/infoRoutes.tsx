import type { ReactElement } from 'react';
import {
  AchievementsScreen,
  type AchievementsParams,
} from '../../views/Achievements/AchievementsScreen';
import { AboutScreen } from '../../views/Info/AboutScreen';
import { DataSourcesScreen } from '../../views/Info/DataSourcesScreen';
import { TabStack } from '../navigators';
import { withVillage } from '../withVillage';

export type InfoParamList = {
  DataSources: undefined;
  About: undefined;
  Achievements: AchievementsParams;
};

const AchievementsRoute = withVillage(AchievementsScreen);

export function renderInfoRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="DataSources" component={DataSourcesScreen} />
      <TabStack.Screen name="About" component={AboutScreen} />
      <TabStack.Screen name="Achievements" component={AchievementsRoute} />
    </TabStack.Group>
  );
}
