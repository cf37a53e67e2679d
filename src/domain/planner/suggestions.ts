import { groupBy } from '../../utils/collections';
import { listFreeWorkers } from '../workers/workers';
import type { PlanningContext } from './planningContext';
import { explainMissingTemporaryOptions, listTemporaryOptions } from './temporaryOptions';
import { getUpgradeQueues, rankOptions, type QueueRow } from './upgradeQueues';

export interface Suggestions {
  superchargeRows: QueueRow[];
  /** The best module of each idle crafted defense. */
  moduleRows: QueueRow[];
  /** Set when both lists are empty. */
  emptyReason: string | null;
}

/** Returns null unless a builder is free and no permanent builder upgrade can start. */
export function buildSuggestions(context: PlanningContext): Suggestions | null {
  const { state, now } = context;
  const queue = getUpgradeQueues(context).builder;
  const startableCount = queue.rows.length + queue.wallRows.length;
  if (startableCount > 0 || listFreeWorkers(state, 'builder').length === 0) {
    return null;
  }
  const rows = rankOptions(listTemporaryOptions(state, now), context);
  const modulesByDefense = groupBy(
    rows.filter((row) => row.upgrade.item.kind === 'module'),
    (row) => row.upgrade.item.craftedDefenseId,
  );
  return {
    superchargeRows: rows.filter((row) => row.upgrade.kind === 'supercharge'),
    moduleRows: [...modulesByDefense.values()].map(([bestRow]) => bestRow),
    emptyReason: rows.length === 0 ? explainMissingTemporaryOptions(state, now) : null,
  };
}
