import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createRange, groupBy, sumBy } from '../../utils/collections';
import { CURRENCIES_BY_BASE } from '../catalog/currencies';
import type { Cost } from '../catalog/types';
import { getTimerTarget, getUpgradeTarget, type UpgradeTarget } from '../planner/upgradeLabels';
import { getWorkerBase, type Worker } from '../workers/workers';
import { listPlannedUpgrades, type Lane, type PlannedUpgrade, type Schedule } from './schedule';

export interface WeekEntry {
  target: UpgradeTarget;
  startsAt: number;
  finishesAt: number;
  /** Null for the worker's running job. */
  planned: PlannedUpgrade | null;
}

export interface WeekLane {
  worker: Worker;
  entries: WeekEntry[];
}

export interface ScheduleWeek {
  startsAt: number;
  /** Exclusive. */
  endsAt: number;
  /** The local midnight of each day. */
  days: number[];
  lanes: WeekLane[];
  /** The total price of the upgrades that start in the week. */
  costs: Cost[];
}

function listLaneEntries({ worker: { job }, planned }: Lane, now: number): WeekEntry[] {
  const plannedEntries = planned.map((entry) => ({
    target: getUpgradeTarget(entry.upgrade),
    startsAt: entry.startsAt,
    finishesAt: entry.finishesAt,
    planned: entry,
  }));
  if (!job) {
    return plannedEntries;
  }
  const startsAt = Math.min(now, job.timer.measuredAt);
  return [
    { target: getTimerTarget(job.timer), startsAt, finishesAt: job.finishesAt, planned: null },
    ...plannedEntries,
  ];
}

/** A Goblin is shown while it works, and a builder of the other base while it does a gear-up. */
function isLaneShown({ worker, entries }: WeekLane, schedule: Schedule): boolean {
  if (getWorkerBase(worker.workerType) !== schedule.base) {
    return entries.some(({ target }) => target.kind === 'gearUp');
  }
  return !worker.isGoblin || entries.length > 0;
}

export function countWeeks({ startsAt, finishesAt }: Schedule): number {
  return Math.floor(differenceInCalendarDays(finishesAt, startsAt) / daysInWeek) + 1;
}

/** Week 0 is the seven local days that begin with the schedule's first day. */
export function buildScheduleWeek(schedule: Schedule, weekIndex: number): ScheduleWeek {
  const firstDay = addDays(startOfDay(schedule.startsAt), weekIndex * daysInWeek);
  const startsAt = firstDay.getTime();
  const endsAt = addDays(firstDay, daysInWeek).getTime();
  const lanes = schedule.lanes.map((lane) => ({
    worker: lane.worker,
    entries: listLaneEntries(lane, schedule.startsAt).filter(
      (entry) =>
        entry.startsAt < endsAt && (entry.finishesAt > startsAt || entry.startsAt === startsAt),
    ),
  }));
  const startedByCurrency = groupBy(
    listPlannedUpgrades(schedule).filter(
      (entry) => entry.startsAt >= startsAt && entry.startsAt < endsAt,
    ),
    (entry) => entry.price.currency,
  );
  return {
    startsAt,
    endsAt,
    days: createRange(daysInWeek).map((offset) => addDays(firstDay, offset).getTime()),
    lanes: lanes.filter((lane) => isLaneShown(lane, schedule)),
    costs: CURRENCIES_BY_BASE[schedule.base].map((currency) => ({
      currency,
      cost: sumBy(startedByCurrency.get(currency) ?? [], (entry) => entry.price.cost),
    })),
  };
}
