import type { ReactElement } from 'react';
import { CostsScreen } from '../../views/Costs/CostsScreen';
import { RemindersScreen } from '../../views/Reminders/RemindersScreen';
import { TabStack } from '../navigators';
import { withVillage, type VillageParams } from '../withVillage';

export type PlanningParamList = {
  Costs: VillageParams;
  Reminders: VillageParams;
};

const CostsRoute = withVillage(CostsScreen);
const RemindersRoute = withVillage(RemindersScreen);

export function renderPlanningRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Costs" component={CostsRoute} />
      <TabStack.Screen name="Reminders" component={RemindersRoute} />
    </TabStack.Group>
  );
}
