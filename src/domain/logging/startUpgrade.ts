import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { WorkerType } from '../catalog/types';
import { getEffectivePrice } from '../costs/effectivePrice';
import type { PlanningContext } from '../planner/planningContext';
import { listTemporaryOptions } from '../planner/temporaryOptions';
import { listPermanentOptions, type UpgradeOption } from '../planner/upgradeOptions';
import { RefusalError } from '../RefusalError';
import { consumeMergeInputs } from '../village/merges';
import { resolveState } from '../village/resolveState';
import { addCopies, countCopies } from '../village/structures';
import type { Timer, VillageState } from '../village/villageState';
import {
  getWorkerKey,
  getWorkerName,
  listFreeWorkers,
  type WorkerReference,
} from '../workers/workers';

/** Returns the worker that a new upgrade would occupy: a free one, or else the Goblin for hire. */
export function findAvailableWorker(
  state: VillageState,
  workerType: WorkerType,
  preferredIndex?: number,
): WorkerReference | null {
  const freeWorkers = listFreeWorkers(state, workerType);
  const worker =
    freeWorkers.find(({ workerIndex }) => workerIndex === preferredIndex) ?? freeWorkers[0];
  if (worker) {
    return { workerType, workerIndex: worker.workerIndex, isGoblin: false };
  }
  const canHireGoblin =
    (workerType === 'builder' || workerType === 'lab') &&
    !state.timers.some((timer) => timer.workerType === workerType && timer.isGoblin);
  return canHireGoblin ? { workerType, workerIndex: 0, isGoblin: true } : null;
}

/** Adds the copy when the village has no row for it: a new building, or a module of a new season. */
function placeCopy(state: VillageState, { copy, upgrade }: UpgradeOption): VillageState {
  if (copy.level > 0 && countCopies(state, copy.gameId) > 0) {
    return state;
  }
  const merged = consumeMergeInputs(state, upgrade.mergeInputs);
  return { ...merged, structures: addCopies(merged.structures, copy, 1) };
}

export function startUpgrade(
  context: PlanningContext,
  optionKey: string,
  requestedWorker: WorkerReference,
): VillageState {
  const { state, settings, now } = context;
  const options = [...listPermanentOptions(state), ...listTemporaryOptions(state, now)];
  const option = options.find(({ key }) => key === optionKey);
  if (!option || option.lockReason) {
    throw new RefusalError(option?.lockReason ?? 'That upgrade is no longer available.');
  }
  const worker = findAvailableWorker(state, option.upgrade.workerType, requestedWorker.workerIndex);
  if (!worker || getWorkerKey(worker) !== getWorkerKey(requestedWorker)) {
    throw new RefusalError(`${getWorkerName(requestedWorker)} is already busy.`);
  }
  const timer: Timer = {
    ...option.copy,
    ...worker,
    kind: option.upgrade.kind,
    measuredAt: now,
    endsAt: now + secondsToMilliseconds(getEffectivePrice(option.upgrade, settings, now).seconds),
    helperShiftAt: null,
    helperRepeatsAt: null,
  };
  // Resolving completes an instant upgrade.
  return resolveState({ ...placeCopy(state, option), timers: [...state.timers, timer] }, now);
}
