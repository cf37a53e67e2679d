import { Fragment, type ReactElement } from 'react';
import type { Army } from '../../domain/army/army';
import { listWeightTargets, type WeightTarget } from '../../domain/army/armyPriorities';
import { getUnitStatus } from '../../domain/army/armySummary';
import type { PlanningContext } from '../../domain/planner/planningContext';
import {
  CATEGORY_BY_WORKER_TYPE,
  CATEGORY_LABELS,
  getWeight,
  type WeightSource,
} from '../../domain/planner/priority';
import { getWorkerType } from '../../domain/planner/upgrade';
import { colors } from '../../theme/colors';
import { groupBy } from '../../utils/collections';
import { AppText } from '../Common/AppText';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Pill } from '../Common/Pill';
import { SectionHeader } from '../Common/SectionHeader';
import { UnitTile } from './UnitTile';

interface WeightProps {
  context: PlanningContext;
  /** The weights before the player last chose "Use for priorities". */
  previousWeights: WeightSource;
}

function describeChange(previousWeight: number, weight: number, targetWeight: number): string {
  if (weight < targetWeight) {
    return `Will rise to ${targetWeight}`;
  }
  return previousWeight < weight ? `Raised from ${previousWeight} to ${weight}` : 'Already high';
}

function WeightRow({
  target,
  context,
  previousWeights,
}: WeightProps & { target: WeightTarget }): ReactElement {
  const { item } = target;
  const weight = getWeight(item, context);
  return (
    <ListRow
      leading={
        <UnitTile
          gameId={item.gameId}
          status={getUnitStatus(context.state, item.gameId)}
          size={40}
        />
      }
      title={item.name}
      subtitle={describeChange(getWeight(item, previousWeights), weight, target.weight)}
      trailing={
        <Pill
          icon="flag"
          label={String(weight)}
          color={weight < target.weight ? colors.accentText : colors.warning}
        />
      }
    />
  );
}

export function ArmyPriorities({ army, ...weights }: WeightProps & { army: Army }): ReactElement {
  const targetsByCategory = groupBy(
    listWeightTargets(army),
    ({ item }) => CATEGORY_BY_WORKER_TYPE[getWorkerType(item)],
  );
  return (
    <>
      {[...targetsByCategory].map(([category, targets]) => (
        <Fragment key={category}>
          <SectionHeader title={CATEGORY_LABELS[category]} detail={targets.length} />
          <ListCard>
            {targets.map((target) => (
              <WeightRow key={target.item.gameId} target={target} {...weights} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <AppText variant="caption">
        No priority is ever lowered. A super troop raises its base troop, and a squad its members
        too. Event and Clan Castle units are left out.
      </AppText>
    </>
  );
}
