import type { ReactElement } from 'react';
import { TabStack } from '../navigators';
import type { VillageParams } from '../withVillage';

export type PlanningParamList = {
  Costs: VillageParams;
  Reminders: VillageParams;
};

export function renderPlanningRoutes(): ReactElement {
  return <TabStack.Group>{null}</TabStack.Group>;
}
