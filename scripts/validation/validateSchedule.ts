import { catalog } from '../../src/domain/catalog/catalog';
import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import type { WorkerType } from '../../src/domain/catalog/types';
import type { PlannedUpgrade, Schedule } from '../../src/domain/schedule/schedule';
import type { Structure } from '../../src/domain/village/villageState';
import { ScheduleReplay, type ReplayCopy, type ReplayStep } from './ScheduleReplay';

/** Each copy of these buildings supplies one worker. */
const WORKER_BUILDING_IDS: Record<WorkerType, number[]> = {
  builder: [GAME_IDS.buildersHut, GAME_IDS.bobsHut],
  lab: [GAME_IDS.laboratory],
  petHouse: [GAME_IDS.petHouse],
  builderBaseBuilder: [GAME_IDS.builderHall, GAME_IDS.ottosOutpost, GAME_IDS.botosShack],
  starLab: [GAME_IDS.starLaboratory],
};

const WORKER_TYPE_BY_FACILITY: Record<number, WorkerType> = {
  [GAME_IDS.laboratory]: 'lab',
  [GAME_IDS.petHouse]: 'petHouse',
  [GAME_IDS.starLaboratory]: 'starLab',
};

function getRequiredWorker({ item, isGearUp }: ReplayStep): WorkerType {
  const builderType = item.base === 'home' && !isGearUp ? 'builder' : 'builderBaseBuilder';
  return WORKER_TYPE_BY_FACILITY[item.facilityId ?? 0] ?? builderType;
}

/** Finds the copy that a chain's first step upgrades, or adds an unbuilt one. */
function bindCopy(
  replay: ScheduleReplay,
  { chain, upgrade, startsAt }: PlannedUpgrade,
  boundCopies: Map<ReplayCopy, number>,
): ReplayCopy {
  const fromLevel = upgrade.kind === 'gearUp' ? upgrade.level : upgrade.level - 1;
  const gearedUp = chain.copy.gearedUp || chain.timer?.kind === 'gearUp';
  const copy = replay
    .listCopies(upgrade.item.gameId)
    .filter((entry) => !boundCopies.has(entry) && !entry.isMerged && entry.idleAt <= startsAt)
    .find((entry) => entry.level === fromLevel && entry.gearedUp === gearedUp);
  return copy ?? replay.addCopy(upgrade.item);
}

function replaySteps(replay: ScheduleReplay, schedule: Schedule): void {
  const jobs = schedule.lanes.flatMap((lane) => lane.worker.job ?? []);
  jobs.forEach(({ timer, finishesAt }) => replay.addRunningTimer(timer, finishesAt));
  let busyWorkers = jobs
    .filter(({ timer }) => !timer.isGoblin)
    .map(({ timer, finishesAt }) => ({ workerType: timer.workerType, finishesAt }));
  const entries = schedule.lanes
    .flatMap((lane) => lane.planned)
    .sort(
      (first, second) =>
        first.startsAt - second.startsAt ||
        first.finishesAt - second.finishesAt ||
        first.upgrade.level - second.upgrade.level,
    );
  const lastIndexByChain = new Map(entries.map((entry, index) => [entry.chain, index]));
  const copyByChain = new Map<object, ReplayCopy>();
  const lastIndexByCopy = new Map<ReplayCopy, number>();

  for (const [index, entry] of entries.entries()) {
    const { upgrade, chain, startsAt, finishesAt } = entry;
    const step = {
      item: upgrade.item,
      isGearUp: upgrade.kind === 'gearUp',
      level: upgrade.level,
      startsAt,
      finishesAt,
    };
    const workerType = getRequiredWorker(step);
    busyWorkers = [
      ...busyWorkers.filter((worker) => worker.finishesAt > startsAt),
      { workerType, finishesAt },
    ];
    const workerCount = WORKER_BUILDING_IDS[workerType].flatMap((gameId) =>
      replay.listCopies(gameId),
    ).length;
    replay.checkRule(
      step,
      'free worker',
      busyWorkers.filter((worker) => worker.workerType === workerType).length <= workerCount,
    );

    // A gear-up in the Builder Base's schedule only takes a builder there.
    if (upgrade.item.base === schedule.base) {
      const copy = copyByChain.get(chain) ?? bindCopy(replay, entry, lastIndexByCopy);
      copyByChain.set(chain, copy);
      lastIndexByCopy.set(copy, lastIndexByChain.get(chain) ?? index);
      replay.applyStep(step, copy, (input) => (lastIndexByCopy.get(input) ?? 0) > index);
    }
  }
}

/** A gear-up must be done, or be listed as blocked because its Builder Base level is missing. */
function checkGearUps(replay: ScheduleReplay, schedule: Schedule): void {
  for (const item of catalog.items.filter(({ base }) => base === schedule.base)) {
    const { gearUp, gameId } = item;
    if (!gearUp || replay.getLevel(gameId, Infinity) < gearUp.requiredLevel) {
      continue;
    }
    const requirement = gearUp.builderBaseRequirement;
    const isBlocked =
      replay.getLevel(requirement.gameId, 0) < requirement.level &&
      schedule.blocked.some(({ upgrade }) => upgrade.item === item && upgrade.kind === 'gearUp');
    if (!isBlocked && !replay.listCopies(gameId).some((copy) => copy.gearedUp)) {
      replay.violations.push(`${item.name} gear-up is omitted`);
    }
  }
}

/** Lists each broken rule and omitted upgrade of an undiscounted schedule. */
export function validateSchedule(structures: Structure[], schedule: Schedule): string[] {
  const replay = new ScheduleReplay(structures);
  replay.addMergedInputs();
  replaySteps(replay, schedule);
  checkGearUps(replay, schedule);
  const blockedIds = schedule.blocked
    .filter(({ upgrade }) => upgrade.kind === 'level')
    .map(({ upgrade }) => upgrade.item.gameId);
  const blockableIds: number[] = [GAME_IDS.multiGearTower, GAME_IDS.bobControl];
  replay.checkCompletion(
    schedule.base,
    blockedIds.filter((gameId) => blockableIds.includes(gameId)),
  );
  return replay.violations;
}
