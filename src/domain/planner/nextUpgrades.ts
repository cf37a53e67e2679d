import { WORKER_TYPES, type WorkerType } from '../catalog/types';
import { getSchedule } from '../schedule/buildSchedule';
import {
  listPlannedUpgrades,
  SELECTION_REASON_LABELS,
  type PlannedUpgrade,
  type SelectionReason,
} from '../schedule/schedule';
import { consumeMergeInputs, countPossibleMerges } from '../village/merges';
import { getWorkerBase, getWorkerKey, listFreeWorkers } from '../workers/workers';
import type { PlanningContext } from './planningContext';
import { CATEGORY_BY_WORKER_TYPE } from './priority';
import { getUpgradeKey } from './upgrade';
import { getUpgradeQueues, type QueueRow } from './upgradeQueues';

export interface NextUpgrade {
  row: QueueRow;
  /** Tells the player why this is not the queue's first row; null when it is. */
  note: string | null;
}

interface Candidate {
  row: QueueRow;
  reason: SelectionReason;
}

/** True when nothing runs or is planned on the same copy before `planned`. */
function isFirstOfChain({ chain, upgrade }: PlannedUpgrade): boolean {
  return chain.timer === null && chain.upgrades[0] === upgrade;
}

/** Lists one candidate for each startable copy: in schedule order, then the unscheduled rows. */
function listCandidates(
  context: PlanningContext,
  workerType: WorkerType,
  rows: QueueRow[],
): Candidate[] {
  const rowsByKey = new Map(rows.map((row) => [row.key, row]));
  const scheduled = listPlannedUpgrades(getSchedule(context, getWorkerBase(workerType)))
    .filter(isFirstOfChain)
    .flatMap(({ upgrade, reason }) => {
      const row = rowsByKey.get(getUpgradeKey(upgrade));
      return row ? { row, reason } : [];
    });
  const unscheduled = rows.flatMap((row) => {
    const scheduledCount = scheduled.filter((candidate) => candidate.row === row).length;
    return Array<Candidate>(Math.max(0, row.count - scheduledCount)).fill({
      row,
      reason: 'queueOrder',
    });
  });
  return [...scheduled, ...unscheduled];
}

function explainCandidate(
  { row, reason }: Candidate,
  rows: QueueRow[],
  isFirstRowAssigned: boolean,
): string | null {
  if (row.upgrade.item.kind === 'wall') {
    return 'Only walls are left for this builder';
  }
  const [firstRow] = rows;
  if (!firstRow || row === firstRow) {
    return null;
  }
  if (row.upgrade.kind === 'gearUp') {
    return 'Gear-ups go first, for your Home Village';
  }
  if (reason !== 'queueOrder') {
    return SELECTION_REASON_LABELS[reason];
  }
  const { name, group } = firstRow.upgrade.item;
  if (isFirstRowAssigned) {
    return `No. ${rows.indexOf(row) + 1} in the queue. Another builder takes No. 1.`;
  }
  return group === 'hall' ? `The schedule leaves the ${name} to you` : `${name} is scheduled later`;
}

function assignWorkers(context: PlanningContext, workerType: WorkerType): [string, NextUpgrade][] {
  const freeWorkers = listFreeWorkers(context.state, workerType);
  if (freeWorkers.length === 0) {
    return [];
  }
  const queue = getUpgradeQueues(context)[CATEGORY_BY_WORKER_TYPE[workerType]];
  const rows = [...queue.rows, ...queue.wallRows].filter(
    (row) => row.upgrade.workerType === workerType,
  );
  const assignments: [string, NextUpgrade][] = [];
  let { state } = context;
  for (const candidate of listCandidates(context, workerType, rows)) {
    const worker = freeWorkers[assignments.length];
    if (!worker) {
      break;
    }
    // Two merges can compete for the same inputs.
    const { mergeInputs } = candidate.row.upgrade;
    if (countPossibleMerges(state, mergeInputs) > 0) {
      state = consumeMergeInputs(state, mergeInputs);
      const isFirstRowAssigned = assignments.some(([, { row }]) => row === rows[0]);
      const note = explainCandidate(candidate, rows, isFirstRowAssigned);
      assignments.push([getWorkerKey(worker), { row: candidate.row, note }]);
    }
  }
  return assignments;
}

/** Maps the key of each free worker to what it should start. No two workers get the same copy. */
export function assignNextUpgrades(context: PlanningContext): Map<string, NextUpgrade> {
  return new Map(WORKER_TYPES.flatMap((workerType) => assignWorkers(context, workerType)));
}

/** Tells the player why a free worker has no next upgrade. */
export function explainIdleWorker(context: PlanningContext, workerType: WorkerType): string {
  const { lockedRows } = getUpgradeQueues(context)[CATEGORY_BY_WORKER_TYPE[workerType]];
  const locked = lockedRows.find((row) => row.upgrade.workerType === workerType);
  return locked
    ? `${locked.upgrade.item.name}: ${locked.lockReason}`
    : 'No permanent upgrade left to start';
}
