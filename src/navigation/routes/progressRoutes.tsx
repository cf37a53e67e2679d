import type { ReactElement } from 'react';
import { ProgressScreen } from '../../views/Progress/ProgressScreen';
import { TabStack } from '../navigators';
import type { VillageParams } from '../withVillage';

export type ProgressParamList = {
  Progress: undefined;
  Snapshots: VillageParams;
  Missions: VillageParams;
};

export function renderProgressRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Progress" component={ProgressScreen} />
    </TabStack.Group>
  );
}
