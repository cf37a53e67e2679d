import { getSchedule } from '../schedule/buildSchedule';
import { listPlannedUpgrades } from '../schedule/schedule';
import type { PlanningContext } from './planningContext';
import type { Category } from './priority';
import { getUpgradeKey } from './upgrade';

/** Maps the key of each scheduled upgrade of `category` to the start of its first copy. */
export function getPlannedStarts(
  context: PlanningContext,
  category: Category,
): Map<string, number> {
  const schedule = getSchedule(context, category === 'builderBase' ? 'builder' : 'home');
  // A later entry of a Map's input replaces an earlier one, so the earliest start goes last.
  const latestFirst = listPlannedUpgrades(schedule).reverse();
  return new Map(latestFirst.map(({ upgrade, startsAt }) => [getUpgradeKey(upgrade), startsAt]));
}
