import type { ReactElement } from 'react';
import type { ClanIdentity } from '../../domain/clans/clan';
import { ClanScreen } from '../../views/Clans/ClanScreen';
import { ClansScreen } from '../../views/Clans/ClansScreen';
import { LeagueWarScreen } from '../../views/Clans/LeagueWarScreen';
import { TabStack } from '../navigators';

export type ClanParamList = {
  Clans: undefined;
  Clan: ClanIdentity;
  LeagueWar: ClanIdentity & { round: number };
};

export function renderClanRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Clans" component={ClansScreen} />
      <TabStack.Screen name="Clan" component={ClanScreen} />
      <TabStack.Screen name="LeagueWar" component={LeagueWarScreen} />
    </TabStack.Group>
  );
}
