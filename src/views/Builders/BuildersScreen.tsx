import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AllVillagesView } from '../../components/Board/AllVillagesView';
import { BoardView } from '../../components/Board/BoardView';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { TabHeader } from '../../components/Common/ScreenHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { VillageSwitcher } from '../../components/Common/VillageSwitcher';
import { PasteButton } from '../../components/Import/PasteButton';
import { PlannerView } from '../../components/Planner/PlannerView';
import { ScheduleView } from '../../components/Schedule/ScheduleView';
import { NoVillageData } from '../../components/Villages/NoVillageData';
import { NoVillages } from '../../components/Villages/NoVillages';
import { hasBuildings } from '../../domain/village/structures';
import type { TabStackParamList } from '../../navigation/navigators';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentRecord } from '../../store/villages/villageSelectors';

const VIEW_NAMES = ['board', 'planner', 'schedule'] as const;
export type BuildersView = (typeof VIEW_NAMES)[number];

const VIEWS = {
  board: { label: 'Board', Content: BoardView },
  planner: { label: 'Planner', Content: PlannerView },
  schedule: { label: 'Schedule', Content: ScheduleView },
};

export function BuildersScreen({
  route,
  navigation,
}: NativeStackScreenProps<TabStackParamList, 'Builders'>): ReactElement {
  const { view = 'board', showsAllVillages = false } = route.params ?? {};
  const record = useAppSelector(selectCurrentRecord);

  if (!record) {
    return (
      <Screen header={<TabHeader title="Builders" />}>
        <NoVillages />
      </Screen>
    );
  }
  const header = (
    <TabHeader title="Builders">
      <VillageSwitcher
        record={record}
        allVillages={{
          isSelected: showsAllVillages,
          onChange: (isSelected) => navigation.setParams({ showsAllVillages: isSelected }),
        }}
      />
      <PasteButton />
    </TabHeader>
  );
  if (showsAllVillages) {
    return (
      <Screen header={header} isScrollable={false}>
        <AllVillagesView />
      </Screen>
    );
  }
  if (!hasBuildings(record.state)) {
    return (
      <Screen header={header}>
        <ReadOnlyBanner villageId={record.village.id} />
        <NoVillageData villageId={record.village.id} />
      </Screen>
    );
  }
  const { Content } = VIEWS[view];
  const toolbar = (
    <SegmentedControl
      values={VIEW_NAMES}
      selected={view}
      getLabel={(name) => VIEWS[name].label}
      onSelect={(name) => navigation.setParams({ view: name })}
    />
  );
  return (
    <Screen header={header} toolbar={toolbar} isScrollable={false}>
      <Content key={record.village.id} record={record} />
    </Screen>
  );
}
