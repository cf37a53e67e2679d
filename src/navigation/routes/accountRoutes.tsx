import type { ReactElement } from 'react';
import type { BackupEntry } from '../../api/backupsApi';
import { AccountScreen } from '../../views/Account/AccountScreen';
import { SignInScreen } from '../../views/Account/SignInScreen';
import { BackupsScreen } from '../../views/Backups/BackupsScreen';
import { RestoreScreen } from '../../views/Backups/RestoreScreen';
import { MoreScreen } from '../../views/More/MoreScreen';
import { ActiveVillagesScreen } from '../../views/Plan/ActiveVillagesScreen';
import { PlanScreen } from '../../views/Plan/PlanScreen';
import { SupportScreen } from '../../views/Plan/SupportScreen';
import { RootStack, TabStack } from '../navigators';

export type AccountParamList = {
  More: undefined;
  Account: undefined;
  Backups: undefined;
  Plan: undefined;
  Support: undefined;
};

export function renderAccountRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="More" component={MoreScreen} />
      <TabStack.Screen name="Account" component={AccountScreen} />
      <TabStack.Screen name="Backups" component={BackupsScreen} />
      <TabStack.Screen name="Plan" component={PlanScreen} />
      <TabStack.Screen name="Support" component={SupportScreen} />
    </TabStack.Group>
  );
}

/** Screens above the tabs. Plan is here too, so that ActiveVillages can open it. */
export type AccountFlowParamList = {
  SignIn: undefined;
  Plan: undefined;
  ActiveVillages: undefined;
  Restore: { entry: BackupEntry };
};

export function renderAccountFlowRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="Plan" component={PlanScreen} />
      <RootStack.Screen name="ActiveVillages" component={ActiveVillagesScreen} />
      <RootStack.Screen name="Restore" component={RestoreScreen} />
    </RootStack.Group>
  );
}
