import { useMemo } from 'react';
import type { TrackedMission } from '../domain/missions/mission';
import type { VillageRecord } from '../domain/village/villageRecord';
import { loadMissions } from '../store/missions/missionThunks';
import { useStoredData, type StoredData } from './useStoredData';

export function useMissions(record: VillageRecord, now: number): StoredData<TrackedMission[]> {
  return useStoredData(useMemo(() => loadMissions(record, now), [record, now]));
}
