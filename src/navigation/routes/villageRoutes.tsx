import type { ReactElement } from 'react';
import type { Category } from '../../domain/planner/priority';
import { BuildersScreen } from '../../views/Builders/BuildersScreen';
import { VillagesScreen } from '../../views/Villages/VillagesScreen';
import { TabStack } from '../navigators';
import type { VillageParams } from '../withVillage';

export type VillageParamList = {
  Villages: undefined;
  Builders: { view?: 'board' | 'planner' | 'schedule'; showsAllVillages?: boolean } | undefined;
  VillageDetail: VillageParams;
  Import: VillageParams;
  Priorities: VillageParams & { category?: Category };
};

export function renderVillageRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Villages" component={VillagesScreen} />
      <TabStack.Screen name="Builders" component={BuildersScreen} />
    </TabStack.Group>
  );
}
