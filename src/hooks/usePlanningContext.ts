import type { PlanningContext } from '../domain/planner/planningContext';
import type { VillageRecord } from '../domain/village/villageRecord';
import { useAppSelector } from '../store/hooks';
import { selectPlanningContext } from '../store/villages/villageSelectors';

/** Returns the village as of the store's clock, with every ended timer completed. */
export function usePlanningContext(record: VillageRecord): PlanningContext {
  return useAppSelector((state) => selectPlanningContext(state, record));
}
