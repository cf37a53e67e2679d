import type { ReactElement } from 'react';
import { MissionsScreen } from '../../views/Progress/MissionsScreen';
import { NewMissionScreen } from '../../views/Progress/NewMissionScreen';
import { ProgressScreen } from '../../views/Progress/ProgressScreen';
import { ShareCardScreen } from '../../views/Progress/ShareCardScreen';
import {
  SnapshotComparisonScreen,
  type ComparisonParams,
} from '../../views/Progress/SnapshotComparisonScreen';
import { SnapshotsScreen } from '../../views/Progress/SnapshotsScreen';
import { TabStack } from '../navigators';
import { withVillage, type VillageParams } from '../withVillage';

export type ProgressParamList = {
  Progress: undefined;
  ShareCard: VillageParams;
  Snapshots: VillageParams;
  SnapshotComparison: ComparisonParams;
  Missions: VillageParams;
  NewMission: VillageParams;
};

const ShareCardRoute = withVillage(ShareCardScreen);
const SnapshotsRoute = withVillage(SnapshotsScreen);
const SnapshotComparisonRoute = withVillage(SnapshotComparisonScreen);
const MissionsRoute = withVillage(MissionsScreen);
const NewMissionRoute = withVillage(NewMissionScreen);

export function renderProgressRoutes(): ReactElement {
  return (
    <TabStack.Group>
      <TabStack.Screen name="Progress" component={ProgressScreen} />
      <TabStack.Screen name="ShareCard" component={ShareCardRoute} />
      <TabStack.Screen name="Snapshots" component={SnapshotsRoute} />
      <TabStack.Screen name="SnapshotComparison" component={SnapshotComparisonRoute} />
      <TabStack.Screen name="Missions" component={MissionsRoute} />
      <TabStack.Screen name="NewMission" component={NewMissionRoute} />
    </TabStack.Group>
  );
}
