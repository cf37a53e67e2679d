import type { ReactElement } from 'react';
import { ArmiesScreen } from '../../views/Army/ArmiesScreen';
import { ArmyScreen, type ArmyParams } from '../../views/Army/ArmyScreen';
import { TabStack } from '../navigators';
import { withVillage, type VillageParams } from '../withVillage';

export type ArmyParamList = {
  Armies: VillageParams;
  Army: ArmyParams;
};

const ArmiesRoute = withVillage(ArmiesScreen);
const ArmyRoute = withVillage(ArmyScreen);

export function renderArmyRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Armies" component={ArmiesRoute} />
      <TabStack.Screen name="Army" component={ArmyRoute} />
    </TabStack.Group>
  );
}
