import laurelsTrophy from '@iconify-icons/game-icons/laurels-trophy';
import { useMemo, type ReactElement } from 'react';
import { HALL_LABELS } from '../../domain/catalog/labels';
import type { Base } from '../../domain/catalog/types';
import { calculateRemainingCosts } from '../../domain/costs/remainingCosts';
import { listWorkloads } from '../../domain/costs/workloads';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { getHallLevel } from '../../domain/village/structures';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatNumber';
import { EmptyState } from '../Common/EmptyState';
import { ReadOnlyBanner } from '../Common/ReadOnlyBanner';
import { SectionHeader } from '../Common/SectionHeader';
import { CostList } from './CostList';
import { CurrencyTotals } from './CurrencyTotals';
import { DiscountCard } from './DiscountCard';
import { PotionCalculator } from './PotionCalculator';
import { WorkloadCard } from './WorkloadCard';

interface BaseCostsProps {
  villageId: string;
  context: PlanningContext;
  base: Base;
}

export function BaseCosts({ villageId, context, base }: BaseCostsProps): ReactElement {
  const costs = useMemo(() => calculateRemainingCosts(context, base), [context, base]);
  const workloads = useMemo(() => listWorkloads(context, base), [context, base]);
  const hallName = `${HALL_LABELS[base]} ${getHallLevel(context.state, base)}`;
  const hasCosts = costs.areas.length > 0;
  return (
    <CostList areas={costs.areas}>
      <ReadOnlyBanner villageId={villageId} />
      {hasCosts ? (
        <CurrencyTotals totals={costs.totals} />
      ) : (
        <EmptyState
          glyph={laurelsTrophy}
          color={colors.warning}
          title="Everything is paid for"
          message={`No upgrade is left to start at ${hallName}.`}
        />
      )}
      {workloads.length > 0 && <WorkloadCard workloads={workloads} />}
      <DiscountCard villageId={villageId} context={context} />
      <PotionCalculator context={context} base={base} />
      {hasCosts && (
        <SectionHeader
          title={`Left at ${hallName}`}
          detail={`${formatCount(costs.levelCount, 'level')} to start`}
        />
      )}
    </CostList>
  );
}
