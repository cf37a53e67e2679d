import swordsEmblem from '@iconify-icons/game-icons/swords-emblem';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ArmyCard } from '../../components/Army/ArmyCard';
import { ArmyLinkForm } from '../../components/Army/ArmyLinkForm';
import { EmptyState } from '../../components/Common/EmptyState';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { layout } from '../../theme/layout';

export function ArmiesScreen({ record: { village, armies } }: VillageScreenProps): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly(village.id);

  function openArmy(armyId: string): void {
    navigation.navigate('Army', { villageId: village.id, armyId });
  }

  return (
    <Screen header={<StackHeader title="Armies" />} isScrollable={false}>
      <FlatList
        data={armies}
        keyExtractor={(army) => army.id}
        renderItem={({ item }) => <ArmyCard army={item} onPress={() => openArmy(item.id)} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.screenContent}
        ListHeaderComponent={
          <View style={layout.cardStack}>
            <ReadOnlyBanner villageId={village.id} />
            {!isReadOnly && <ArmyLinkForm villageId={village.id} onSaved={openArmy} />}
            {armies.length > 0 && (
              <SectionHeader title={`Saved for ${village.name}`} detail={armies.length} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            glyph={swordsEmblem}
            title="Upgrade what you use"
            message={
              isReadOnly
                ? 'Make this village active to import an army link.'
                : 'Paste an army link from the game or a chat to see its units and research them first.'
            }
          />
        }
      />
    </Screen>
  );
}
