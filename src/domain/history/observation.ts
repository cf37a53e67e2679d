import { hasBuildings } from '../village/structures';
import type { StateChange, VillageRecord } from '../village/villageRecord';

/** What a change of state says about the game. */
export interface Observation {
  /** A `baseline` gains nothing: a manual setup, a first import, or a profile with nothing to compare. */
  type: 'baseline' | 'export' | 'olderExport' | 'profile' | 'logging' | 'undo';
  /** When the game was in the new state. */
  observedAt: number;
  /** The time of the export that the previous state was based on. */
  previousExportAt: number | null;
}

export function getObservation({ before, after, source, changedAt }: StateChange): Observation {
  const previousExportAt = before.village.importUpdatedAt;
  if (source !== 'import') {
    const isUnconfirmed = previousExportAt === null && before.village.profileUpdatedAt === null;
    const isBaseline =
      source === 'setup' ||
      (source === 'profile' && (isUnconfirmed || !hasBuildings(before.state)));
    return { type: isBaseline ? 'baseline' : source, observedAt: changedAt, previousExportAt };
  }
  const observedAt = after.village.importUpdatedAt ?? changedAt;
  if (previousExportAt === null) {
    return { type: 'baseline', observedAt, previousExportAt };
  }
  return {
    type: observedAt < previousExportAt ? 'olderExport' : 'export',
    observedAt,
    previousExportAt,
  };
}

/** Returns the export time of the import that `change` undoes, or null. */
export function getUndoneExportAt({ before, after, source }: StateChange): number | null {
  const exportedAt = before.village.importUpdatedAt;
  return source === 'undo' && (exportedAt ?? 0) > (after.village.importUpdatedAt ?? 0)
    ? exportedAt
    : null;
}

/**
 * Dates an event that `observation` is the first to show. An `estimatedAt` before the previous
 * export or after the observation is impossible, and is replaced by the time of the observation.
 */
export function estimateStartTime(
  { observedAt, previousExportAt }: Observation,
  estimatedAt: number,
): number {
  return estimatedAt >= (previousExportAt ?? 0) ? Math.min(estimatedAt, observedAt) : observedAt;
}

/** Returns the latest instant known to have passed. A device's clock can lag the game's. */
export function getKnownTime({ village }: VillageRecord, now: number): number {
  return Math.max(now, village.importUpdatedAt ?? 0);
}
