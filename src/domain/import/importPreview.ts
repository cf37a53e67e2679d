import { calculateBaseProgress } from '../progress/baseProgress';
import { countNetLevels, listLevelChanges, type LevelChange } from '../village/levelChanges';
import { listEndedTimers, resolveState } from '../village/resolveState';
import { getLevel, hasBuildings } from '../village/structures';
import { applyUnitLevels, listUnitLevels } from '../village/unitLevels';
import type { VillageRecord } from '../village/villageRecord';
import { EMPTY_VILLAGE_STATE, type Timer, type VillageState } from '../village/villageState';
import type { VillageExport } from './convertExport';
import { keepWorkerIndexes, listMovedTimers, matchTimers, sortByFinishTime } from './matchTimers';

export interface ImportPreview {
  /** The imported state, resolved at the time of the preview. */
  state: VillageState;
  isFirstImport: boolean;
  /** True when the export predates the village's last import. */
  isOlder: boolean;
  levelChanges: LevelChange[];
  /** Levels gained minus levels lost. */
  netLevelCount: number;
  addedTimers: Timer[];
  /** Known timers whose finish time changes, as it does after a potion. */
  movedTimers: Timer[];
  /** Running timers that the export lacks. */
  removedTimers: Timer[];
  /** Timers of the export that have ended since it was taken. */
  endedTimers: Timer[];
  percentBefore: number;
  percentAfter: number;
}

/** Returns the state to store. The export replaces all logging; a newer profile keeps its units. */
export function getImportedState(
  record: VillageRecord,
  villageExport: VillageExport,
): VillageState {
  const { profileUpdatedAt } = record.village;
  const state = keepWorkerIndexes(record.state, villageExport.state);
  if (profileUpdatedAt === null || profileUpdatedAt <= villageExport.exportedAt) {
    return state;
  }
  const profileLevels = listUnitLevels(resolveState(record.state, profileUpdatedAt));
  return applyUnitLevels(
    state,
    profileLevels.filter(({ gameId, level }) => level > getLevel(state, gameId)),
  );
}

/** `record` is undefined for an export of a village that has not been added. */
export function buildImportPreview(
  record: VillageRecord | undefined,
  villageExport: VillageExport,
  now: number,
): ImportPreview {
  const imported = record ? getImportedState(record, villageExport) : villageExport.state;
  const before = resolveState(record?.state ?? EMPTY_VILLAGE_STATE, now);
  const after = resolveState(imported, now);
  const matches = matchTimers(before, after);
  const keptTimers = new Set(matches.values());
  const levelChanges = listLevelChanges(before, after);
  return {
    state: after,
    isFirstImport: !hasBuildings(before),
    isOlder: villageExport.exportedAt < (record?.village.importUpdatedAt ?? 0),
    levelChanges,
    netLevelCount: countNetLevels(levelChanges),
    movedTimers: listMovedTimers(before, after),
    addedTimers: sortByFinishTime(after).filter((timer) => !matches.has(timer)),
    removedTimers: before.timers.filter((timer) => !keptTimers.has(timer)),
    endedTimers: listEndedTimers(imported, now),
    percentBefore: calculateBaseProgress(before, 'home').percent,
    percentAfter: calculateBaseProgress(after, 'home').percent,
  };
}
