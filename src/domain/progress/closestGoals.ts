import { groupBy } from '../../utils/collections';
import type { Area } from '../catalog/areas';
import type { Base, GameItem } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import { getTimerTarget, getUpgradeTarget, type UpgradeTarget } from '../planner/upgradeLabels';
import { getSchedule } from '../schedule/buildSchedule';
import { listPlannedUpgrades } from '../schedule/schedule';
import { listJobs } from '../workers/jobs';
import { calculateBaseProgress, type ItemProgress } from './baseProgress';

const ITEM_GOAL_COUNT = 3;

/** Maxing one item, or a whole area when `item` is null. */
export interface Goal {
  area: Area;
  item: GameItem | null;
  remainingLevelCount: number;
  /** Infinity when the schedule does not date every level: for walls and blocked upgrades. */
  finishesAt: number;
}

type LevelFinish = UpgradeTarget & { finishesAt: number };

function compareGoals(first: Goal, second: Goal): number {
  return first.finishesAt === second.finishesAt
    ? first.remainingLevelCount - second.remainingLevelCount
    : first.finishesAt - second.finishesAt;
}

function listLevelFinishes(context: PlanningContext, base: Base): LevelFinish[] {
  const running = listJobs(context.state).map(({ timer, finishesAt }) => ({
    ...getTimerTarget(timer),
    finishesAt,
  }));
  const planned = listPlannedUpgrades(getSchedule(context, base)).map(
    ({ upgrade, finishesAt }) => ({ ...getUpgradeTarget(upgrade), finishesAt }),
  );
  return [...running, ...planned].filter(({ kind }) => kind === 'level');
}

function getMaxedAt(
  { item, remainingLevelCount }: ItemProgress,
  finishesById: Map<number, LevelFinish[]>,
): number {
  const { gameId, unlockedBy } = item;
  // A locked unit gets its first level when the building that unlocks it finishes.
  const unlocks =
    unlockedBy &&
    finishesById.get(unlockedBy.gameId)?.filter(({ level }) => level === unlockedBy.level);
  const finishes = [...(unlocks ?? []), ...(finishesById.get(gameId) ?? [])];
  return finishes.length < remainingLevelCount
    ? Infinity
    : Math.max(...finishes.map((finish) => finish.finishesAt));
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
      .map((progress) => ({
        area,
        item: progress.item,
        remainingLevelCount: progress.remainingLevelCount,
        finishesAt: getMaxedAt(progress, finishesById),
      })),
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
