import { useMemo } from 'react';
import type { AchievementHistory } from '../domain/achievements/achievement';
import type { Village } from '../domain/village/village';
import { loadAchievements } from '../store/profiles/loadAchievements';
import { useStoredData, type StoredData } from './useStoredData';

export type AchievementsQuery = StoredData<AchievementHistory>;

/** Reloads whenever the village row changes, as it does with a profile refresh or a restore. */
export function useAchievements(village: Village): AchievementsQuery {
  return useStoredData(useMemo(() => loadAchievements(village.id), [village]));
}
