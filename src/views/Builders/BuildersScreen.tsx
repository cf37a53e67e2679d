import type { ReactElement } from 'react';
import { Screen } from '../../components/Common/Screen';
import { TabHeader } from '../../components/Common/ScreenHeader';

export function BuildersScreen(): ReactElement {
  return <Screen header={<TabHeader title="Builders" />}>{null}</Screen>;
}
