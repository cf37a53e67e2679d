import type { ReactElement } from 'react';
import type { Base } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { calculateStrategySavings } from '../../domain/schedule/strategySavings';
import { SCHEDULE_STRATEGIES } from '../../domain/village/settings';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/villages/villageThunks';
import { Banner } from '../Common/Banner';
import { SectionHeader } from '../Common/SectionHeader';
import { SegmentedControl } from '../Common/SegmentedControl';
import { describeSavings, STRATEGY_LABELS } from './scheduleLabels';

interface StrategyControlProps {
  villageId: string;
  context: PlanningContext;
  base: Base;
}

export function StrategyControl({ villageId, context, base }: StrategyControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const savings = describeSavings(calculateStrategySavings(context, base));
  return (
    <>
      <SectionHeader title="Order of upgrades" />
      <SegmentedControl
        values={SCHEDULE_STRATEGIES}
        selected={context.settings.scheduleStrategy}
        getLabel={(strategy) => STRATEGY_LABELS[strategy]}
        onSelect={(scheduleStrategy) =>
          void dispatch(
            updateSettings(
              villageId,
              { scheduleStrategy },
              `Schedule set to ${STRATEGY_LABELS[scheduleStrategy]}`,
            ),
          )
        }
        isDisabled={useIsReadOnly(villageId)}
      />
      <Banner tone={savings ? 'success' : 'info'} icon="lightning-bolt">
        {savings ?? 'Your priorities are already as quick as Fastest.'}
      </Banner>
    </>
  );
}
