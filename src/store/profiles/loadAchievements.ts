import type { AchievementHistory } from '../../domain/achievements/achievement';
import { readAchievementHistory } from '../../storage/achievementRepository';
import type { AppThunk } from '../types';

export function loadAchievements(villageId: string): AppThunk<Promise<AchievementHistory>> {
  return (_dispatch, _getState, { database }) =>
    database.runTransaction((connection) => readAchievementHistory(connection, villageId));
}
