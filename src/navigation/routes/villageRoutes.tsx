import type { ReactElement } from 'react';
import type { ImportProblem } from '../../domain/import/importProblem';
import type { Category } from '../../domain/planner/priority';
import { BuildersScreen, type BuildersView } from '../../views/Builders/BuildersScreen';
import { ScheduleSettingsScreen } from '../../views/Builders/ScheduleSettingsScreen';
import { ImportScreen } from '../../views/Import/ImportScreen';
import { ManualSetupScreen } from '../../views/Villages/ManualSetupScreen';
import { PrioritiesScreen } from '../../views/Villages/PrioritiesScreen';
import { VillageDetailScreen } from '../../views/Villages/VillageDetailScreen';
import { VillagesScreen } from '../../views/Villages/VillagesScreen';
import { TabStack } from '../navigators';
import { withVillage, type VillageParams } from '../withVillage';

export type VillageParamList = {
  Villages: undefined;
  Builders: { view?: BuildersView; showsAllVillages?: boolean } | undefined;
  VillageDetail: VillageParams;
  /** Without a village, an export of any tag is accepted. */
  Import: Partial<VillageParams> & { problem?: ImportProblem };
  Priorities: VillageParams & { category?: Category };
  ManualSetup: VillageParams;
  ScheduleSettings: VillageParams;
};

const VillageDetailRoute = withVillage(VillageDetailScreen);
const PrioritiesRoute = withVillage(PrioritiesScreen);
const ManualSetupRoute = withVillage(ManualSetupScreen);
const ScheduleSettingsRoute = withVillage(ScheduleSettingsScreen);

export function renderVillageRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Villages" component={VillagesScreen} />
      <TabStack.Screen name="Builders" component={BuildersScreen} />
      <TabStack.Screen name="VillageDetail" component={VillageDetailRoute} />
      <TabStack.Screen name="Import" component={ImportScreen} />
      <TabStack.Screen name="Priorities" component={PrioritiesRoute} />
      <TabStack.Screen name="ManualSetup" component={ManualSetupRoute} />
      <TabStack.Screen name="ScheduleSettings" component={ScheduleSettingsRoute} />
    </TabStack.Group>
  );
}
