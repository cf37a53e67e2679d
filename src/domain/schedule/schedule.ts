import type { Base, Price, WorkerType } from '../catalog/types';
import type { Upgrade } from '../planner/upgrade';
import type { UpgradeChain } from '../planner/upgradeChains';
import type { Worker } from '../workers/workers';
import type { BlockedUpgrade } from './taskGraph';

export const BUILDER_TYPE_BY_BASE: Record<Base, WorkerType> = {
  home: 'builder',
  builder: 'builderBaseBuilder',
};

/** Why the scheduler chose an upgrade among those that were ready. */
export type SelectionReason = 'queueOrder' | 'longChain' | 'shortWait';

export const SELECTION_REASON_LABELS: Record<SelectionReason, string> = {
  queueOrder: 'Next in your queue by then',
  longChain: 'Fastest: starts the longest work early',
  shortWait: 'Fastest: ends close to when you are around',
};

export interface PlannedUpgrade {
  upgrade: Upgrade;
  chain: UpgradeChain;
  /** After the discounts that apply at `startsAt`. */
  price: Price;
  startsAt: number;
  finishesAt: number;
  reason: SelectionReason;
}

export interface Lane {
  /** Its `job` is the running upgrade. */
  worker: Worker;
  /** In start order. */
  planned: PlannedUpgrade[];
}

export interface Schedule {
  base: Base;
  startsAt: number;
  /** When the last running or planned upgrade of the base ends; `startsAt` when there is none. */
  finishesAt: number;
  /** The same for the base's builders alone. */
  buildersFinishAt: number;
  /** The builders' waiting time before their planned upgrades. */
  builderIdleMs: number;
  /** `builderIdleMs` as a share, from 0 to 1, of the time until each builder's last upgrade ends. */
  builderIdleRatio: number;
  lanes: Lane[];
  blocked: BlockedUpgrade[];
}

/** Lists the planned upgrades of all lanes in start order. */
export function listPlannedUpgrades(schedule: Schedule): PlannedUpgrade[] {
  return schedule.lanes
    .flatMap((lane) => lane.planned)
    .sort((first, second) => first.startsAt - second.startsAt);
}
