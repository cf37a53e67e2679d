import { getBoostDefinition, getItemName } from '../../domain/catalog/catalog';
import type { BoostKey, GameItem } from '../../domain/catalog/types';
import { assignHelper, unassignHelper } from '../../domain/logging/assignHelper';
import { cancelUpgrade, finishUpgrade, setRemainingWork } from '../../domain/logging/editTimer';
import { logBoost } from '../../domain/logging/logBoost';
import { createManualState, type ManualSetup } from '../../domain/logging/manualSetup';
import { setCopyLevel, setWallCounts, type WallCount } from '../../domain/logging/setLevels';
import { startUpgrade } from '../../domain/logging/startUpgrade';
import { createPlanningContext, type PlanningContext } from '../../domain/planner/planningContext';
import {
  describeTarget,
  getTimerTarget,
  getUpgradeTarget,
} from '../../domain/planner/upgradeLabels';
import type { UpgradeOption } from '../../domain/planner/upgradeOptions';
import { applyUnitLevels, listUnitLevels } from '../../domain/village/unitLevels';
import type { Copy, Timer, VillageState } from '../../domain/village/villageState';
import { getWorkerKey, type WorkerReference } from '../../domain/workers/workers';
import type { AppThunk } from '../types';
import { changeVillage } from './changeVillage';

type LoggingThunk = AppThunk<Promise<boolean>>;

export type HelperMode = 'none' | 'once' | 'daily';

function logChange(
  villageId: string,
  message: string,
  getNextState: (context: PlanningContext) => VillageState,
): LoggingThunk {
  return changeVillage(villageId, (record, { now }) => ({
    patch: { state: getNextState(createPlanningContext(record, now)) },
    message,
  }));
}

export function logUpgradeStart(
  villageId: string,
  option: UpgradeOption,
  worker: WorkerReference,
): LoggingThunk {
  const outcome = option.upgrade.seconds === 0 ? 'done' : 'started';
  const message = `${describeTarget(getUpgradeTarget(option.upgrade))} ${outcome}`;
  return logChange(villageId, message, (context) => startUpgrade(context, option.key, worker));
}

export function logRemainingTime(
  villageId: string,
  timer: Timer,
  remainingMs: number,
): LoggingThunk {
  return logChange(villageId, 'Finish time changed', ({ state, now }) =>
    setRemainingWork(state, getWorkerKey(timer), remainingMs, now),
  );
}

export function logUpgradeFinish(villageId: string, timer: Timer): LoggingThunk {
  const message = `${describeTarget(getTimerTarget(timer))} finished`;
  return logChange(villageId, message, ({ state, now }) =>
    finishUpgrade(state, getWorkerKey(timer), now),
  );
}

export function logUpgradeCancellation(villageId: string, timer: Timer): LoggingThunk {
  const message = `${describeTarget(getTimerTarget(timer))} cancelled`;
  return logChange(villageId, message, ({ state, now }) =>
    cancelUpgrade(state, getWorkerKey(timer), now),
  );
}

export function logHelperMode(villageId: string, timer: Timer, mode: HelperMode): LoggingThunk {
  const workerKey = getWorkerKey(timer);
  if (mode === 'none') {
    return logChange(villageId, 'Helper removed', ({ state, now }) =>
      unassignHelper(state, workerKey, now),
    );
  }
  return logChange(villageId, 'Helper assigned', ({ state, now }) =>
    assignHelper(state, workerKey, mode === 'daily', now),
  );
}

export function logPotion(villageId: string, key: BoostKey, count: number): LoggingThunk {
  const message = `${getBoostDefinition(key).name} logged`;
  return logChange(villageId, message, ({ state, now }) => logBoost(state, key, count, now));
}

export function logCopyLevel(
  villageId: string,
  copy: Copy,
  level: number,
  gearedUp: boolean,
): LoggingThunk {
  const message = `${getItemName(copy.gameId)} ${level === 0 ? 'removed' : `set to level ${level}`}`;
  return logChange(villageId, message, ({ state }) => setCopyLevel(state, copy, level, gearedUp));
}

export function logWallCounts(
  villageId: string,
  wall: GameItem,
  counts: WallCount[],
): LoggingThunk {
  return logChange(villageId, 'Walls updated', ({ state }) => setWallCounts(state, wall, counts));
}

/** Units that a profile has reported keep their levels. */
export function setUpVillage(villageId: string, setup: ManualSetup): LoggingThunk {
  return changeVillage(villageId, ({ state }) => ({
    patch: { state: applyUnitLevels(createManualState(setup), listUnitLevels(state)) },
    message: `Set up at Town Hall ${setup.townHall}`,
    source: 'setup',
  }));
}
