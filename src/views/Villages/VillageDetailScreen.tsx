import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppButton } from '../../components/Common/AppButton';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { ItemSectionCard } from '../../components/Items/ItemSectionCard';
import { ItemSheet } from '../../components/Items/ItemSheet';
import { ProfileRefreshButton } from '../../components/Profile/ProfileRefreshButton';
import { VillageClanRow } from '../../components/Profile/VillageClanRow';
import { HallCard } from '../../components/Villages/HallCard';
import { NoBuilderBase } from '../../components/Villages/NoBuilderBase';
import { NoVillageData } from '../../components/Villages/NoVillageData';
import { PlaystyleChips } from '../../components/Villages/PlaystyleChips';
import { VillageMenu } from '../../components/Villages/VillageMenu';
import { VillageShortcuts } from '../../components/Villages/VillageShortcuts';
import { getItem } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { BASE_LABELS } from '../../domain/catalog/labels';
import { BASES, type Base, type GameItem } from '../../domain/catalog/types';
import { listItemSections } from '../../domain/village/itemSections';
import { getHallLevel, hasBuildings } from '../../domain/village/structures';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { layout } from '../../theme/layout';

export function VillageDetailScreen({
  record,
  params: { villageId },
}: VillageScreenProps): ReactElement {
  const navigation = useNavigation();
  const { state, now } = usePlanningContext(record);
  const [base, setBase] = useState<Base>('home');
  const [openItem, setOpenItem] = useState<GameItem | null>(null);
  const hasHall = getHallLevel(state, base) > 0;
  const sections = useMemo(
    () => (hasHall ? listItemSections(state, base, now) : []),
    [hasHall, state, base, now],
  );

  const header = (
    <StackHeader title={record.village.name}>
      <ProfileRefreshButton record={record} />
      <VillageMenu village={record.village} />
    </StackHeader>
  );
  const overview = (
    <View style={layout.cardStack}>
      <ReadOnlyBanner villageId={villageId} />
      <VillageShortcuts villageId={villageId} />
      <SectionHeader
        title="Playstyle"
        action={{
          label: 'Priorities',
          onPress: () => navigation.navigate('Priorities', { villageId }),
        }}
      />
      <PlaystyleChips village={record.village} />
      {hasHall && <HallCard record={record} base={base} onOpenItem={setOpenItem} />}
      {base === 'home' && <VillageClanRow record={record} />}
    </View>
  );
  const noBuilderBase = (
    <NoBuilderBase>
      <AppButton
        variant="secondary"
        label="Set the Builder Hall level"
        onPress={() => setOpenItem(getItem(GAME_IDS.builderHall))}
      />
    </NoBuilderBase>
  );
  return (
    <Screen
      header={header}
      toolbar={
        <SegmentedControl
          values={BASES}
          selected={base}
          getLabel={(value) => BASE_LABELS[value]}
          onSelect={setBase}
        />
      }
      isScrollable={false}
    >
      <FlatList
        key={base}
        data={sections}
        keyExtractor={(section) => section.group}
        renderItem={({ item }) => (
          <ItemSectionCard section={item} base={base} onOpenItem={setOpenItem} />
        )}
        ListHeaderComponent={overview}
        ListEmptyComponent={
          hasBuildings(state) ? noBuilderBase : <NoVillageData villageId={villageId} />
        }
        contentContainerStyle={layout.screenContent}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={5}
      />
      {openItem && <ItemSheet record={record} item={openItem} onClose={() => setOpenItem(null)} />}
    </Screen>
  );
}
