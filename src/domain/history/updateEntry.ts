import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { getItem } from '../catalog/catalog';
import { getEffectivePrice } from '../costs/effectivePrice';
import { isTemporaryUpgrade } from '../planner/upgrade';
import type { Settings } from '../village/settings';
import type { StateChange } from '../village/villageRecord';
import type { Job } from '../workers/jobs';
import { estimateStartTime, getObservation, type Observation } from './observation';
import type { UpgradeEntry } from './upgradeEntry';
import { findStepUpgrade } from './upgradeSteps';

/** A copy before the change. One that the log does not know has an undated `entry`. */
export interface PreviousCopy {
  entry: UpgradeEntry;
  isLogged: boolean;
  isStarted: boolean;
}

/** A copy after the change: its job while it runs the step, or null once it has completed it. */
export type CurrentCopy = Job | null;

export const UNDATED = {
  status: 'counted',
  startedAt: null,
  finishesAt: null,
  cost: null,
  currency: null,
} as const;

function isNewUpgrade(
  { entry, isLogged, isStarted }: PreviousCopy,
  { type }: Observation,
): boolean {
  const canGain = type === 'export' || type === 'profile' || type === 'logging';
  return canGain && !isStarted && (!isLogged || entry.status === 'cancelled');
}

function createEntry(
  blank: UpgradeEntry,
  job: CurrentCopy,
  observation: Observation,
  settings: Settings,
): UpgradeEntry {
  const { type, observedAt } = observation;
  const dates = { startedAt: observedAt, finishesAt: job?.finishesAt ?? observedAt };
  const upgrade = findStepUpgrade(blank, blank.copyIndex);
  if (!upgrade) {
    return { ...blank, ...UNDATED, ...dates };
  }
  // An export has no start times, so the start is the end minus the duration.
  const durationMs = secondsToMilliseconds(
    getEffectivePrice(upgrade, settings, observedAt).seconds,
  );
  const startedAt =
    type === 'logging'
      ? observedAt
      : estimateStartTime(observation, (job?.timer.endsAt ?? observedAt) - durationMs);
  const { cost, currency } = getEffectivePrice(upgrade, settings, startedAt);
  return { ...blank, ...dates, status: 'counted', startedAt, cost, currency };
}

/** Dates a completed copy: when its timer was due, or when it was seen complete if that is earlier. */
function getCompletionTime(
  { startedAt, finishesAt }: UpgradeEntry,
  { type, observedAt }: Observation,
): number | null {
  if (finishesAt === null || finishesAt <= observedAt) {
    return finishesAt;
  }
  // An undo can return a running copy to a level that it had before the baseline.
  return type === 'undo' && startedAt === null ? null : observedAt;
}

function continueEntry(
  { entry, isStarted }: PreviousCopy,
  job: CurrentCopy,
  observation: Observation,
): UpgradeEntry {
  const known = observation.type === 'baseline' && !isStarted ? { ...entry, ...UNDATED } : entry;
  return {
    ...known,
    status: 'counted',
    finishesAt: job?.finishesAt ?? getCompletionTime(known, observation),
  };
}

/** Returns the status of an entry whose copy no longer has or runs the step. */
function getRemovalStatus(entry: UpgradeEntry, change: StateChange): UpgradeEntry['status'] {
  const { type, observedAt, previousExportAt } = getObservation(change);
  const finishesAt = entry.finishesAt ?? 0;
  if (type === 'undo') {
    const precedesBaseline =
      entry.startedAt === null && change.after.village.importUpdatedAt !== null;
    return precedesBaseline ? 'suspended' : 'cancelled';
  }
  // The game itself removes finished supercharges and modules.
  const isTemporary = isTemporaryUpgrade({ item: getItem(entry.gameId), kind: entry.kind });
  if (type === 'export' && isTemporary && finishesAt <= observedAt) {
    return 'counted';
  }
  const isConfirmedByExport = previousExportAt !== null && finishesAt <= previousExportAt;
  return type === 'olderExport' || isConfirmedByExport ? 'suspended' : 'cancelled';
}

/** Returns the entry of a copy after `change`. `job` is undefined when the copy lost the step. */
export function updateEntry(
  copy: PreviousCopy,
  job: CurrentCopy | undefined,
  change: StateChange,
): UpgradeEntry {
  if (job === undefined) {
    return { ...copy.entry, status: getRemovalStatus(copy.entry, change) };
  }
  const observation = getObservation(change);
  return isNewUpgrade(copy, observation)
    ? createEntry(copy.entry, job, observation, change.after.settings)
    : continueEntry(copy, job, observation);
}
