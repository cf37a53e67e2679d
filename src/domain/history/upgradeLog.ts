import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { createRange } from '../../utils/collections';
import { getItem } from '../catalog/catalog';
import { getEffectivePrice } from '../costs/effectivePrice';
import { isTemporaryUpgrade } from '../planner/upgrade';
import type { Settings } from '../village/settings';
import type { StateChange } from '../village/villageRecord';
import { calculateFinishTime } from '../workers/finishTime';
import { estimateStartTime, getObservation, type Observation } from './observation';
import type { UpgradeEntry, UpgradeStep } from './upgradeEntry';
import { countCompletedCopies, findStepUpgrade, listStepTimers } from './upgradeSteps';

/** A copy before the change. One that the log does not know has an undated `entry`. */
interface PreviousCopy {
  entry: UpgradeEntry;
  isLogged: boolean;
  isStarted: boolean;
}

/** A copy after the change: its job while it runs the step, or null once it has completed it. */
type CurrentCopy = { endsAt: number; finishesAt: number } | null;

const UNDATED = {
  status: 'counted',
  startedAt: null,
  finishesAt: null,
  cost: null,
  currency: null,
} as const;

/** Reorders `previous` to line up with `current`. A job whose finish time is unchanged keeps its entry. */
function alignCopies(previous: PreviousCopy[], current: CurrentCopy[]): PreviousCopy[] {
  const unmatched = [...previous];
  const matches = current.map((job) => {
    const index = job
      ? unmatched.findIndex(({ entry }) => entry.finishesAt === job.finishesAt)
      : -1;
    return index === -1 ? undefined : unmatched.splice(index, 1)[0];
  });
  return [...matches.flatMap((match) => match ?? unmatched.shift() ?? []), ...unmatched];
}

function isNewUpgrade(
  { entry, isLogged, isStarted }: PreviousCopy,
  { type }: Observation,
): boolean {
  const canGain = type !== 'baseline' && type !== 'undo';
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
      : estimateStartTime(observation, (job?.endsAt ?? observedAt) - durationMs);
  const { cost, currency } = getEffectivePrice(upgrade, settings, startedAt);
  return { ...blank, ...dates, status: 'counted', startedAt, cost, currency };
}

function continueEntry(
  { entry, isStarted }: PreviousCopy,
  job: CurrentCopy,
  observation: Observation,
): UpgradeEntry {
  const known = observation.type === 'baseline' && !isStarted ? { ...entry, ...UNDATED } : entry;
  const completedAt =
    known.finishesAt === null ? null : Math.min(known.finishesAt, observation.observedAt);
  return { ...known, status: 'counted', finishesAt: job?.finishesAt ?? completedAt };
}

/** Returns the status of an entry whose copy no longer has or runs the step. */
function getRemovalStatus(
  { gameId, kind, finishesAt }: UpgradeEntry,
  { type, previousExportAt }: Observation,
): UpgradeEntry['status'] {
  if (type === 'olderExport') {
    return 'suspended';
  }
  const isConfirmed = previousExportAt !== null && (finishesAt ?? 0) <= previousExportAt;
  if (type === 'undo' || !isConfirmed) {
    return 'cancelled';
  }
  // The game itself removes finished supercharges and modules.
  return type === 'export' && isTemporaryUpgrade({ item: getItem(gameId), kind })
    ? 'counted'
    : 'suspended';
}

/** Returns the entries of `step` to write for `change`. `storedEntries` are those in the log. */
export function reconcileStep(
  step: UpgradeStep,
  storedEntries: UpgradeEntry[],
  change: StateChange,
): UpgradeEntry[] {
  const { before, after } = change;
  const observation = getObservation(change);
  const jobs = listStepTimers(after.state, step).map((timer) => ({
    endsAt: timer.endsAt,
    finishesAt: calculateFinishTime(after.state, timer),
  }));
  if (observation.type === 'baseline' && jobs.length + storedEntries.length === 0) {
    return [];
  }
  const completedBefore = countCompletedCopies(before.state, step);
  const completedAfter = countCompletedCopies(after.state, step);
  const firstIndex = Math.min(completedBefore, completedAfter);
  const startedCount = completedBefore - firstIndex + listStepTimers(before.state, step).length;
  const current = [...Array<CurrentCopy>(completedAfter - firstIndex).fill(null), ...jobs];
  const storedByIndex = new Map(storedEntries.map((entry) => [entry.copyIndex, entry]));
  const previous = createRange(Math.max(startedCount, current.length)).map((offset) => ({
    entry: storedByIndex.get(firstIndex + offset) ?? {
      ...step,
      ...UNDATED,
      copyIndex: firstIndex + offset,
    },
    isLogged: storedByIndex.has(firstIndex + offset),
    isStarted: offset < startedCount,
  }));

  function updateEntry(copy: PreviousCopy, job: CurrentCopy | undefined): UpgradeEntry {
    if (job === undefined) {
      return { ...copy.entry, status: getRemovalStatus(copy.entry, observation) };
    }
    return isNewUpgrade(copy, observation)
      ? createEntry(copy.entry, job, observation, after.settings)
      : continueEntry(copy, job, observation);
  }

  return alignCopies(previous, current)
    .map((copy, offset) => ({
      ...updateEntry(copy, current[offset]),
      copyIndex: firstIndex + offset,
    }))
    .filter(
      ({ finishesAt, status, copyIndex }) =>
        finishesAt !== null || status === 'suspended' || storedByIndex.has(copyIndex),
    );
}
