import type { ReactElement } from 'react';
import { MoreScreen } from '../../views/More/MoreScreen';
import { RootStack, TabStack } from '../navigators';

export type AccountParamList = {
  More: undefined;
  Plan: undefined;
};

export function renderAccountRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="More" component={MoreScreen} />
    </TabStack.Group>
  );
}

export type AccountFlowParamList = { SignIn: undefined; ActiveVillages: undefined };

export function renderAccountFlowRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}
