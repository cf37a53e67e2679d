import type { ReactElement } from 'react';
import { ClansScreen } from '../../views/Clans/ClansScreen';
import { TabStack } from '../navigators';

export type ClanParamList = {
  Clans: undefined;
};

export function renderClanRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Clans" component={ClansScreen} />
    </TabStack.Group>
  );
}
