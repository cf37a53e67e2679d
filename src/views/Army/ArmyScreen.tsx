import swordsEmblem from '@iconify-icons/game-icons/swords-emblem';
import { useState, type ReactElement } from 'react';
import { ArmyActions } from '../../components/Army/ArmyActions';
import { ArmyPriorities } from '../../components/Army/ArmyPriorities';
import { ArmyUnits } from '../../components/Army/ArmyUnits';
import { AppButton } from '../../components/Common/AppButton';
import { Banner } from '../../components/Common/Banner';
import { EmptyState } from '../../components/Common/EmptyState';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SegmentedControl } from '../../components/Common/SegmentedControl';
import { listWeightRaises } from '../../domain/army/armyPriorities';
import type { WeightSource } from '../../domain/planner/priority';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import type { VillageParams, VillageScreenProps } from '../../navigation/withVillage';
import { raiseArmyPriorities } from '../../store/armies/armyThunks';
import { useAppDispatch } from '../../store/hooks';

const TABS = ['Units', 'Priorities'] as const;

export type ArmyParams = VillageParams & { armyId: string };

export function ArmyScreen({ record, params }: VillageScreenProps<ArmyParams>): ReactElement {
  const { villageId, armyId } = params;
  const dispatch = useAppDispatch();
  const context = usePlanningContext(record);
  const isReadOnly = useIsReadOnly(villageId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Units');
  const [previousWeights, setPreviousWeights] = useState<WeightSource>(context);
  const army = record.armies.find(({ id }) => id === armyId);

  const [raisePriorities, isRaising] = useAsyncAction(async () => {
    if (army && (await dispatch(raiseArmyPriorities(villageId, army)))) {
      setPreviousWeights(context);
      setTab('Priorities');
    }
  });

  if (!army) {
    return (
      <Screen header={<StackHeader title="Army" />}>
        <EmptyState
          glyph={swordsEmblem}
          title="This army was deleted"
          message="Go back to see your other armies."
        />
      </Screen>
    );
  }
  const hasRaises = listWeightRaises(army, context).length > 0;
  return (
    <Screen
      key={tab}
      header={
        <StackHeader title={army.name}>
          {!isReadOnly && <ArmyActions villageId={villageId} army={army} />}
        </StackHeader>
      }
      toolbar={
        <SegmentedControl values={TABS} selected={tab} getLabel={String} onSelect={setTab} />
      }
      footer={
        hasRaises && (
          <AppButton
            label="Use for priorities"
            icon="flag"
            isDisabled={isReadOnly}
            isLoading={isRaising}
            onPress={raisePriorities}
          />
        )
      }
    >
      <ReadOnlyBanner villageId={villageId} />
      {!hasRaises && <Banner tone="success">Your priorities cover this army.</Banner>}
      {tab === 'Units' ? (
        <ArmyUnits army={army} state={context.state} />
      ) : (
        <ArmyPriorities army={army} context={context} previousWeights={previousWeights} />
      )}
    </Screen>
  );
}
