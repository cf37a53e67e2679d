import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { VillageExport } from '../src/domain/import/convertExport';
import { createDefaultContext } from '../src/domain/planner/planningContext';
import { CATEGORY_BY_WORKER_TYPE } from '../src/domain/planner/priority';
import { getSchedule } from '../src/domain/schedule/buildSchedule';
import { listPlannedUpgrades, type Schedule } from '../src/domain/schedule/schedule';
import type { ScheduleStrategy } from '../src/domain/village/settings';
import { getHallLevel } from '../src/domain/village/structures';
import { listJobs } from '../src/domain/workers/jobs';
import { countWorkers, listFreeWorkers } from '../src/domain/workers/workers';

function listTimedUpgrades(schedule: Schedule): object[] {
  return listPlannedUpgrades(schedule)
    .filter(({ price }) => price.seconds > 0)
    .map(({ upgrade, startsAt, finishesAt }) => ({
      gameId: upgrade.item.gameId,
      kind: upgrade.kind,
      level: upgrade.level,
      category: CATEGORY_BY_WORKER_TYPE[upgrade.workerType],
      startSeconds: differenceInSeconds(startsAt, schedule.startsAt),
      finishSeconds: differenceInSeconds(finishesAt, schedule.startsAt),
    }));
}

/** Reports an export as of its own timestamp, with the Home Village's schedule if a strategy is given. */
export function createInspectionReport(
  villageExport: VillageExport,
  strategy?: ScheduleStrategy,
): object {
  const { exportedAt, unknownIds } = villageExport;
  const context = createDefaultContext(
    villageExport.state,
    exportedAt,
    strategy && { scheduleStrategy: strategy },
  );
  const { state } = context;
  return {
    townHall: getHallLevel(state, 'home'),
    builderCount: countWorkers(state, 'builder'),
    freeBuilderCount: listFreeWorkers(state, 'builder').length,
    unknownIds,
    upgrades: listJobs(state).map(({ timer, finishesAt }) => ({
      gameId: timer.gameId,
      finishSeconds: differenceInSeconds(finishesAt, exportedAt),
    })),
    schedule: strategy && listTimedUpgrades(getSchedule(context, 'home')),
  };
}
