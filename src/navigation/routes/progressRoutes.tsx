import type { ReactElement } from 'react';
import { ProgressScreen } from '../../views/Progress/ProgressScreen';
import { RemindersScreen } from '../../views/Progress/RemindersScreen';
import { TabStack } from '../navigators';
import { withVillage, type VillageParams } from '../withVillage';

export type ProgressParamList = {
  Progress: undefined;
  Snapshots: VillageParams;
  Missions: VillageParams;
  Reminders: VillageParams;
};

const RemindersRoute = withVillage(RemindersScreen);

export function renderProgressRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Progress" component={ProgressScreen} />
      <TabStack.Screen name="Reminders" component={RemindersRoute} />
    </TabStack.Group>
  );
}
