import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sumBy } from '../../utils/collections';
import { WORKER_TYPES, type Base, type WorkerType } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import { listRemainingChains } from '../planner/remainingUpgrades';
import type { UpgradeChain } from '../planner/upgradeChains';
import { calculateFinishTime } from '../workers/finishTime';
import { countWorkers, getWorkerBase } from '../workers/workers';
import { getEffectivePrice } from './effectivePrice';

export interface Workload {
  workerType: WorkerType;
  workerCount: number;
  /** Timed levels that have not started. */
  levelCount: number;
  /** A lower bound: the work shared among the workers, or the longest chain of one copy. */
  seconds: number;
}

interface ChainWork {
  levelCount: number;
  /** Until the chain's last upgrade ends. */
  elapsedSeconds: number;
  /** The part of `elapsedSeconds` that occupies a regular worker. */
  workerSeconds: number;
}

function measureChain(
  { state, settings, now }: PlanningContext,
  { timer, upgrades }: UpgradeChain,
  workerType: WorkerType,
): ChainWork {
  const timedUpgrades = upgrades.filter(
    (upgrade) => upgrade.workerType === workerType && upgrade.seconds > 0,
  );
  const plannedSeconds = sumBy(
    timedUpgrades,
    (upgrade) => getEffectivePrice(upgrade, settings, now).seconds,
  );
  const runningSeconds =
    timer?.workerType === workerType
      ? differenceInSeconds(calculateFinishTime(state, timer), now)
      : 0;
  return {
    levelCount: timedUpgrades.length,
    elapsedSeconds: plannedSeconds + runningSeconds,
    workerSeconds: plannedSeconds + (timer?.isGoblin ? 0 : runningSeconds),
  };
}

function calculateWorkload(context: PlanningContext, base: Base, workerType: WorkerType): Workload {
  const chains = listRemainingChains(context.state, base).map((chain) =>
    measureChain(context, chain, workerType),
  );
  const workerCount = Math.max(1, countWorkers(context.state, workerType));
  const sharedSeconds = Math.ceil(sumBy(chains, (chain) => chain.workerSeconds) / workerCount);
  return {
    workerType,
    workerCount,
    levelCount: sumBy(chains, (chain) => chain.levelCount),
    seconds: Math.max(sharedSeconds, ...chains.map((chain) => chain.elapsedSeconds)),
  };
}

/** Lists the worker types of `base` that have running or remaining work. */
export function listWorkloads(context: PlanningContext, base: Base): Workload[] {
  return WORKER_TYPES.filter((type) => getWorkerBase(type) === base)
    .map((workerType) => calculateWorkload(context, base, workerType))
    .filter(({ seconds }) => seconds > 0);
}
