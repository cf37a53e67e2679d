import type { ReactElement } from 'react';
import { TabStack } from '../navigators';
import type { VillageParams } from '../withVillage';

export type ArmyParamList = {
  Armies: VillageParams;
};

export function renderArmyRoutes(): ReactElement {
  return <TabStack.Group>{null}</TabStack.Group>;
}
