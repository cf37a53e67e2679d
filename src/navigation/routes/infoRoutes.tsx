import type { ReactElement } from 'react';
import { TabStack } from '../navigators';
import type { VillageParams } from '../withVillage';

export type InfoParamList = {
  DataSources: undefined;
  About: undefined;
  Achievements: VillageParams;
};

export function renderInfoRoutes(): ReactElement {
  return <TabStack.Group>{null}</TabStack.Group>;
}
