import type { ReactElement } from 'react';
import { CostsScreen } from '../../views/Costs/CostsScreen';
import { TabStack } from '../navigators';
import { withVillage, type VillageParams } from '../withVillage';

export type PlanningParamList = {
  Costs: VillageParams;
};

const CostsRoute = withVillage(CostsScreen);

export function renderPlanningRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Costs" component={CostsRoute} />
    </TabStack.Group>
  );
}
