import openTreasureChest from '@iconify-icons/game-icons/open-treasure-chest';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppButton } from '../../components/Common/AppButton';
import { EmptyState } from '../../components/Common/EmptyState';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { BaseCosts } from '../../components/Costs/BaseCosts';
import { BASE_LABELS } from '../../domain/catalog/labels';
import { BASES, type Base } from '../../domain/catalog/types';
import { getHallLevel } from '../../domain/village/structures';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import type { VillageScreenProps } from '../../navigation/withVillage';

export function CostsScreen({ record, params }: VillageScreenProps): ReactElement {
  const { villageId } = params;
  const navigation = useNavigation();
  const context = usePlanningContext(record);
  const [base, setBase] = useState<Base>('home');
  const hasBase = getHallLevel(context.state, base) > 0;
  return (
    <Screen
      header={<StackHeader title="Costs and time" />}
      toolbar={
        <SegmentedControl
          values={BASES}
          selected={base}
          getLabel={(value) => BASE_LABELS[value]}
          onSelect={setBase}
        />
      }
      isScrollable={!hasBase}
    >
      {hasBase ? (
        <BaseCosts key={base} villageId={villageId} context={context} base={base} />
      ) : (
        <>
          <ReadOnlyBanner villageId={villageId} />
          <EmptyState
            glyph={openTreasureChest}
            title="Nothing to add up yet"
            message={`Import an export with your ${BASE_LABELS[base]} to see the loot and time it still needs.`}
          >
            <AppButton
              label="Import"
              icon="tray-arrow-down"
              onPress={() => navigation.navigate('Import', { villageId })}
            />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}
