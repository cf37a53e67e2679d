import type { ReactElement } from 'react';
import { Screen } from '../../components/Common/Screen';
import { TabHeader } from '../../components/Common/ScreenHeader';

export function ClansScreen(): ReactElement {
  return <Screen header={<TabHeader title="Clans" />}>{null}</Screen>;
}
