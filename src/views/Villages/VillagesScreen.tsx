import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../../components/Common/AppText';
import { RoundButton } from '../../components/Common/RoundButton';
import { Screen } from '../../components/Common/Screen';
import { TabHeader } from '../../components/Common/ScreenHeader';
import { PasteButton } from '../../components/Import/PasteButton';
import { AddVillageSheet } from '../../components/Villages/AddVillageSheet';
import { NoVillages } from '../../components/Villages/NoVillages';
import { VillageCard } from '../../components/Villages/VillageCard';
import { VillageLimitDialog } from '../../components/Villages/VillageLimitDialog';
import { selectUserPlan } from '../../store/account/planSelectors';
import { selectActiveVillageCount, selectCanAddVillage } from '../../store/account/villageAccess';
import { useAppSelector } from '../../store/hooks';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { layout } from '../../theme/layout';

export function VillagesScreen(): ReactElement {
  const records = useAppSelector(selectVillageRecords);
  const activeCount = useAppSelector(selectActiveVillageCount);
  const canAddVillage = useAppSelector(selectCanAddVillage);
  const { villageLimit } = useAppSelector(selectUserPlan);
  const [overlay, setOverlay] = useState<'add' | 'limit' | null>(null);

  if (records.length === 0) {
    return (
      <Screen header={<TabHeader title="Villages" />}>
        <NoVillages />
      </Screen>
    );
  }
  const header = (
    <TabHeader title="Villages">
      <AppText
        variant="secondary"
        style={layout.shrink}
      >{`${activeCount} of ${villageLimit}`}</AppText>
      <PasteButton />
      <RoundButton
        icon="plus"
        variant="accent"
        label="Add village"
        onPress={() => setOverlay(canAddVillage ? 'add' : 'limit')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={records}
        keyExtractor={(record) => record.village.id}
        renderItem={({ item }) => <VillageCard record={item} />}
        contentContainerStyle={layout.screenContent}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={3}
      />
      {overlay === 'add' && <AddVillageSheet onClose={() => setOverlay(null)} />}
      {overlay === 'limit' && <VillageLimitDialog onClose={() => setOverlay(null)} />}
    </Screen>
  );
}
