import { createRange } from '../../utils/collections';
import type { StateChange } from '../village/villageRecord';
import { getObservation } from './observation';
import { UNDATED, updateEntry, type CurrentCopy, type PreviousCopy } from './updateEntry';
import type { UpgradeEntry, UpgradeStep } from './upgradeEntry';
import { countCompletedCopies, listStepJobs } from './upgradeSteps';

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

/** Returns the entries of `step` to write for `change`. `storedEntries` are those in the log. */
export function reconcileStep(
  step: UpgradeStep,
  storedEntries: UpgradeEntry[],
  change: StateChange,
): UpgradeEntry[] {
  const { before, after } = change;
  const jobs = listStepJobs(after.state, step);
  if (getObservation(change).type === 'baseline' && jobs.length + storedEntries.length === 0) {
    return [];
  }
  const completedBefore = countCompletedCopies(before.state, step);
  const completedAfter = countCompletedCopies(after.state, step);
  const firstIndex = Math.min(completedBefore, completedAfter);
  const startedCount = completedBefore - firstIndex + listStepJobs(before.state, step).length;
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

  return alignCopies(previous, current)
    .map((copy, offset) => ({
      ...updateEntry(copy, current[offset], change),
      copyIndex: firstIndex + offset,
    }))
    .filter(
      ({ finishesAt, status, copyIndex }) =>
        finishesAt !== null || status === 'suspended' || storedByIndex.has(copyIndex),
    );
}
