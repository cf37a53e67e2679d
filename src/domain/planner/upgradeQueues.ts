import { memoizeByReference } from '../../utils/memoizeByReference';
import type { Price } from '../catalog/types';
import { getEffectivePrice } from '../costs/effectivePrice';
import type { PlanningContext } from './planningContext';
import { CATEGORY_BY_WORKER_TYPE, getWeight, type Category } from './priority';
import { calculateStorageCapacities } from './storageCapacity';
import type { Upgrade } from './upgrade';
import { listPermanentOptions, type UpgradeOption } from './upgradeOptions';

export interface RankedUpgrade {
  upgrade: Upgrade;
  /** After discounts. */
  price: Price;
  weight: number;
}

export interface QueueRow extends UpgradeOption, RankedUpgrade {
  /** Rewards can overfill storages, so this is a warning and not a lock. */
  exceedsStorage: boolean;
}

export interface UpgradeQueue {
  /** Startable upgrades other than walls, best first. */
  rows: QueueRow[];
  wallRows: QueueRow[];
  lockedRows: QueueRow[];
}

export type UpgradeQueues = Record<Category, UpgradeQueue>;

/** Orders by weight descending, then effective cost ascending. The other keys only break ties. */
export function compareRankedUpgrades(first: RankedUpgrade, second: RankedUpgrade): number {
  return (
    second.weight - first.weight ||
    first.price.cost - second.price.cost ||
    first.upgrade.item.gameId - second.upgrade.item.gameId ||
    first.upgrade.level - second.upgrade.level
  );
}

export function rankOptions(options: UpgradeOption[], context: PlanningContext): QueueRow[] {
  const capacities = calculateStorageCapacities(context.state);
  return options
    .map((option) => {
      const price = getEffectivePrice(option.upgrade, context.settings, context.now);
      const exceedsStorage = price.cost > (capacities.get(price.currency) ?? 0);
      return { ...option, price, exceedsStorage, weight: getWeight(option.upgrade.item, context) };
    })
    .sort(compareRankedUpgrades);
}

function createQueue(rankedRows: QueueRow[], category: Category): UpgradeQueue {
  const categoryRows = rankedRows.filter(
    (row) => CATEGORY_BY_WORKER_TYPE[row.upgrade.workerType] === category,
  );
  const startableRows = categoryRows.filter((row) => row.lockReason === null);
  return {
    rows: startableRows.filter((row) => row.upgrade.item.kind !== 'wall'),
    wallRows: startableRows.filter((row) => row.upgrade.item.kind === 'wall'),
    lockedRows: categoryRows.filter((row) => row.lockReason !== null),
  };
}

/** Returns the queue of each category, built once for each context. */
export const getUpgradeQueues = memoizeByReference((context: PlanningContext): UpgradeQueues => {
  const rankedRows = rankOptions(listPermanentOptions(context.state), context);
  return {
    builder: createQueue(rankedRows, 'builder'),
    lab: createQueue(rankedRows, 'lab'),
    pet: createQueue(rankedRows, 'pet'),
    builderBase: createQueue(rankedRows, 'builderBase'),
  };
});
