import { getKnownTime } from '../../domain/history/observation';
import {
  createMission,
  findEndDateProblem,
  type Mission,
  type MissionDraft,
  type TrackedMission,
} from '../../domain/missions/mission';
import { RefusalError } from '../../domain/RefusalError';
import type { VillageRecord } from '../../domain/village/villageRecord';
import type { SqlConnection } from '../../storage/database';
import { countHelperShifts } from '../../storage/helperShiftRepository';
import { sumInvestment } from '../../storage/upgradeLogRepository';
import type { AppThunk } from '../types';
import { changeVillage } from '../villages/changeVillage';

/** Returns the mission's progress before the player's correction. */
function measureProgress(
  connection: SqlConnection,
  record: VillageRecord,
  mission: Mission,
  now: number,
): Promise<number> {
  return mission.kind === 'helperUse'
    ? countHelperShifts(connection, record, mission, getKnownTime(record, now))
    : sumInvestment(connection, record.village.id, mission);
}

/** Loads the village's missions with their progress, in order of their ends. */
export function loadMissions(
  record: VillageRecord,
  now: number,
): AppThunk<Promise<TrackedMission[]>> {
  return (_dispatch, _getState, { database }) =>
    database.runTransaction(async (connection) => {
      const missions: TrackedMission[] = [];
      for (const mission of record.missions) {
        const measured = await measureProgress(connection, record, mission, now);
        missions.push({ ...mission, progress: Math.max(0, measured + mission.correction) });
      }
      return missions.sort((first, second) => first.endsAt - second.endsAt);
    });
}

export function startMission(villageId: string, draft: MissionDraft): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ missions }, { now, createId }) => {
    const problem = findEndDateProblem(draft.endsAt, now);
    if (problem) {
      throw new RefusalError(problem);
    }
    return {
      patch: { missions: [...missions, createMission(draft, createId(), now)] },
      message: 'Mission started',
    };
  });
}

/** Sets the mission's progress. Later upgrades and shifts add to it. */
export function correctMission(
  villageId: string,
  mission: Mission,
  progress: number,
): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, async (record, { connection, now }) => {
    const correction = progress - (await measureProgress(connection, record, mission, now));
    const missions = record.missions.map((entry) =>
      entry.id === mission.id ? { ...entry, correction } : entry,
    );
    return { patch: { missions }, message: 'Progress corrected' };
  });
}

export function deleteMission(villageId: string, missionId: string): AppThunk<Promise<boolean>> {
  return changeVillage(villageId, ({ missions }) => ({
    patch: { missions: missions.filter(({ id }) => id !== missionId) },
    message: 'Mission deleted',
  }));
}
