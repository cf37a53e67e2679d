import { WORKER_TYPES } from '../../src/domain/catalog/types';
import { startUpgrade } from '../../src/domain/logging/startUpgrade';
import { createDefaultContext } from '../../src/domain/planner/planningContext';
import { listPermanentOptions } from '../../src/domain/planner/upgradeOptions';
import { resolveState } from '../../src/domain/village/resolveState';
import type { VillageState } from '../../src/domain/village/villageState';
import { listFreeWorkers } from '../../src/domain/workers/workers';
import type { Random } from './random';

/** Gives every worker that is free at `now` a random timed upgrade other than a hall. */
export function startRandomUpgrades(
  initialState: VillageState,
  now: number,
  random: Random,
): VillageState {
  let state = resolveState(initialState, now);
  for (const worker of WORKER_TYPES.flatMap((workerType) => listFreeWorkers(state, workerType))) {
    const options = listPermanentOptions(state).filter(
      ({ upgrade, lockReason }) =>
        !lockReason &&
        upgrade.workerType === worker.workerType &&
        upgrade.seconds > 0 &&
        upgrade.item.group !== 'hall',
    );
    const option = options[Math.floor(random() * options.length)];
    state = option ? startUpgrade(createDefaultContext(state, now), option.key, worker) : state;
  }
  return state;
}
