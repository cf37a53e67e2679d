import type { ComponentType, ReactElement } from 'react';
import emptyPlot from '../../assets/empty-plot.png';
import { EmptyState } from '../components/Common/EmptyState';
import { Screen } from '../components/Common/Screen';
import { StackHeader } from '../components/Common/ScreenHeader';
import type { VillageRecord } from '../domain/village/villageRecord';
import { useAppSelector } from '../store/hooks';
import { selectVillageRecord } from '../store/villages/villageSelectors';

export interface VillageParams {
  villageId: string;
}

export interface VillageScreenProps<Params extends VillageParams = VillageParams> {
  record: VillageRecord;
  params: Params;
}

/** Passes a screen its route's village, which can be deleted while the screen is in another tab's stack. */
export function withVillage<Params extends VillageParams>(
  VillageScreen: ComponentType<VillageScreenProps<Params>>,
): (props: { route: { params: Params } }) => ReactElement {
  return function VillageRoute({ route: { params } }): ReactElement {
    const record = useAppSelector((state) => selectVillageRecord(state, params.villageId));
    if (!record) {
      return (
        <Screen header={<StackHeader title="Village" />}>
          <EmptyState
            image={emptyPlot}
            title="This village was deleted"
            message="Go back to see your other villages."
          />
        </Screen>
      );
    }
    return <VillageScreen record={record} params={params} />;
  };
}
