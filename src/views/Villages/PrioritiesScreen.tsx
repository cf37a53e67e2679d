import magnifyingGlass from '@iconify-icons/game-icons/magnifying-glass';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { AppText } from '../../components/Common/AppText';
import { CardSectionList, type CardSection } from '../../components/Common/CardSectionList';
import { EmptyState } from '../../components/Common/EmptyState';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { RoundButton } from '../../components/Common/RoundButton';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { PriorityRow } from '../../components/Items/PriorityRow';
import { PlaystyleChips } from '../../components/Villages/PlaystyleChips';
import { BASE_LABELS, getGroupLabel } from '../../domain/catalog/labels';
import { BASES, type GameItem } from '../../domain/catalog/types';
import { PLAYSTYLE_SUMMARIES } from '../../domain/planner/playstyles';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  getWeight,
  type Category,
} from '../../domain/planner/priority';
import { listPriorityItems } from '../../domain/planner/priorityItems';
import { SECTION_GROUPS } from '../../domain/village/itemSections';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import type { VillageParams, VillageScreenProps } from '../../navigation/withVillage';
import { useAppDispatch } from '../../store/hooks';
import { resetWeights } from '../../store/villages/priorityThunks';
import { radii, sizes } from '../../theme/layout';

function createSections(items: GameItem[]): CardSection<GameItem>[] {
  return BASES.flatMap((base) =>
    [...SECTION_GROUPS, 'hall' as const].map((group) => ({
      key: `${base}-${group}`,
      title: getGroupLabel(group, base),
      detail: base === 'builder' && BASE_LABELS.builder,
      data: items.filter((item) => item.base === base && item.group === group),
    })),
  );
}

export function PrioritiesScreen({
  record,
  params,
}: VillageScreenProps<VillageParams & { category?: Category }>): ReactElement {
  const dispatch = useAppDispatch();
  const { village } = record;
  const context = usePlanningContext(record);
  const [category, setCategory] = useState(params.category ?? 'builder');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText).trim();
  const items = listPriorityItems(context.state, category, query);
  const hasOwnWeights = record.priorities.some((priority) => priority.category === category);

  const header = (
    <StackHeader title="Priorities">
      <RoundButton
        icon="restore"
        label={`Reset ${CATEGORY_LABELS[category]} priorities`}
        isDisabled={!hasOwnWeights}
        onPress={() => void dispatch(resetWeights(village.id, category))}
      />
    </StackHeader>
  );
  const toolbar = (
    <>
      <Searchbar
        aria-label="Search items"
        placeholder="Search"
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        keyboardAppearance="dark"
        style={styles.search}
        inputStyle={styles.searchInput}
      />
      {query === '' && (
        <SegmentedControl
          values={CATEGORIES}
          selected={category}
          getLabel={(value) => CATEGORY_LABELS[value]}
          onSelect={setCategory}
        />
      )}
    </>
  );
  const introduction = query === '' && (
    <>
      <ReadOnlyBanner villageId={village.id} />
      <PlaystyleChips village={village} />
      <AppText variant="secondary">
        {PLAYSTYLE_SUMMARIES[village.playstyle]}. Higher numbers go first, and your own stay when
        the playstyle changes.
      </AppText>
    </>
  );
  return (
    <Screen header={header} toolbar={toolbar} isScrollable={false}>
      <CardSectionList
        key={category}
        header={introduction}
        sections={createSections(items)}
        getRowKey={(item) => String(item.gameId)}
        renderRow={(item) => (
          <PriorityRow village={village} item={item} weight={getWeight(item, context)} />
        )}
        footer={items.length === 0 && <NoItems query={query} />}
      />
    </Screen>
  );
}

function NoItems({ query }: { query: string }): ReactElement {
  const message =
    query === ''
      ? 'These open at a higher Town Hall.'
      : `Nothing in this village is called “${query}”.`;
  return <EmptyState glyph={magnifyingGlass} title="Nothing to rank" message={message} />;
}

const styles = StyleSheet.create({
  search: { borderRadius: radii.control },
  searchInput: { minHeight: sizes.touchTarget, fontSize: 15 },
});
