import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppButton } from '../../components/Common/AppButton';
import { EmptyState } from '../../components/Common/EmptyState';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { Stepper } from '../../components/Common/Stepper';
import { getItem, getLastLevel } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { getMaxBuilderCount } from '../../domain/logging/manualSetup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { useAppDispatch } from '../../store/hooks';
import { setUpVillage } from '../../store/villages/loggingThunks';
import { getHallStyle } from '../../theme/hallStyles';

const DEFAULT_TOWN_HALL = 12;
const DEFAULT_BUILDER_COUNT = 5;
const MAX_TOWN_HALL = getLastLevel(getItem(GAME_IDS.townHall));
const MAX_BUILDER_HALL = getLastLevel(getItem(GAME_IDS.builderHall));

export function ManualSetupScreen({ record: { village } }: VillageScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [townHall, setTownHall] = useState(
    Math.min(village.townHall || DEFAULT_TOWN_HALL, MAX_TOWN_HALL),
  );
  const [builderHall, setBuilderHall] = useState(Math.min(village.builderHall, MAX_BUILDER_HALL));
  const [chosenBuilderCount, setBuilderCount] = useState(DEFAULT_BUILDER_COUNT);
  const maxBuilderCount = getMaxBuilderCount(townHall);
  const builderCount = Math.min(chosenBuilderCount, maxBuilderCount);

  const [saveSetup, isSaving] = useAsyncAction(async () => {
    if (await dispatch(setUpVillage(village.id, { townHall, builderHall, builderCount }))) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StackHeader title="Set up by hand" />}
      footer={<AppButton label="Set up village" onPress={saveSetup} isLoading={isSaving} />}
    >
      <EmptyState
        image={getHallStyle(townHall).cover}
        title={village.name}
        message="Everything starts at the previous hall’s maximum. Tap any item afterwards to correct its level."
      >
        <ListCard>
          <ListRow
            title="Town Hall"
            trailing={
              <Stepper
                label="Town Hall"
                value={townHall}
                min={1}
                max={MAX_TOWN_HALL}
                onChange={setTownHall}
              />
            }
          />
          <ListRow
            title="Builders"
            trailing={
              <Stepper
                label="builders"
                value={builderCount}
                min={1}
                max={maxBuilderCount}
                onChange={setBuilderCount}
              />
            }
          />
          <ListRow
            title="Builder Hall"
            subtitle={builderHall === 0 && 'No Builder Base'}
            trailing={
              <Stepper
                label="Builder Hall"
                value={builderHall}
                min={0}
                max={MAX_BUILDER_HALL}
                onChange={setBuilderHall}
              />
            }
          />
        </ListCard>
      </EmptyState>
    </Screen>
  );
}
