import { groupBy } from '../../utils/collections';
import type { Area } from '../catalog/areas';
import type { Base, GameItem } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import { getSchedule } from '../schedule/buildSchedule';
import { listPlannedUpgrades } from '../schedule/schedule';
import { listJobs } from '../workers/jobs';
import { calculateBaseProgress } from './baseProgress';

const ITEM_GOAL_COUNT = 3;

/** Maxing one item, or a whole area when `item` is null. */
export interface Goal {
  area: Area;
  item: GameItem | null;
  remainingLevelCount: number;
  /** Infinity when the schedule does not date every level: for walls and blocked upgrades. */
  finishesAt: number;
}

function compareGoals(first: Goal, second: Goal): number {
  return first.finishesAt === second.finishesAt
    ? first.remainingLevelCount - second.remainingLevelCount
    : first.finishesAt - second.finishesAt;
}

function listLevelFinishes(
  context: PlanningContext,
  base: Base,
): { gameId: number; finishesAt: number }[] {
  const running = listJobs(context.state)
    .filter(({ timer }) => timer.kind === 'level')
    .map(({ timer, finishesAt }) => ({ gameId: timer.gameId, finishesAt }));
  const planned = listPlannedUpgrades(getSchedule(context, base))
    .filter(({ upgrade }) => upgrade.kind === 'level')
    .map(({ upgrade, finishesAt }) => ({ gameId: upgrade.item.gameId, finishesAt }));
  return [...running, ...planned];
}

/** Lists the three items and the one area that the schedule maxes first, soonest first. */
export function listClosestGoals(context: PlanningContext, base: Base): Goal[] {
  const finishesById = groupBy(listLevelFinishes(context, base), (finish) => finish.gameId);
  const areas = calculateBaseProgress(context.state, base).areas.filter(
    (area) => area.remainingLevelCount > 0,
  );
  const itemGoals = areas.flatMap(({ area, items }) =>
    items
      .filter((progress) => progress.remainingLevelCount > 0)
      .map(({ item, remainingLevelCount }) => {
        const instants = finishesById.get(item.gameId)?.map((finish) => finish.finishesAt) ?? [];
        const finishesAt = instants.length < remainingLevelCount ? Infinity : Math.max(...instants);
        return { area, item, remainingLevelCount, finishesAt };
      }),
  );
  const areaGoals = areas.flatMap(({ area, remainingLevelCount }) => {
    const instants = itemGoals.filter((goal) => goal.area === area).map((goal) => goal.finishesAt);
    // An area with one item left would repeat that item's goal.
    return instants.length > 1
      ? { area, item: null, remainingLevelCount, finishesAt: Math.max(...instants) }
      : [];
  });
  return [
    ...itemGoals.sort(compareGoals).slice(0, ITEM_GOAL_COUNT),
    ...areaGoals.sort(compareGoals).slice(0, 1),
  ].sort(compareGoals);
}
