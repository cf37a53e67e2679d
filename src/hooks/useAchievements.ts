import { useEffect, useState } from 'react';
import type { AchievementHistory } from '../domain/achievements/achievement';
import type { Village } from '../domain/village/village';
import { useAppDispatch } from '../store/hooks';
import { loadAchievements } from '../store/profiles/loadAchievements';

type LoadResult = { status: 'loaded'; history: AchievementHistory } | { status: 'failed' };

export type AchievementsQuery = (LoadResult | { status: 'loading' }) & { retry: () => void };

/** Reloads whenever the village row changes, as it does with a profile refresh or a restore. */
export function useAchievements(village: Village): AchievementsQuery {
  const dispatch = useAppDispatch();
  const [latest, setLatest] = useState<{ villageId: string; result: LoadResult }>();
  const [attemptCount, setAttemptCount] = useState(0);

  // Transactions run in order, so the last load to start is also the last to finish.
  useEffect(() => {
    const villageId = village.id;
    dispatch(loadAchievements(villageId)).then(
      (history) => setLatest({ villageId, result: { status: 'loaded', history } }),
      () => setLatest({ villageId, result: { status: 'failed' } }),
    );
  }, [dispatch, village, attemptCount]);

  const retry = (): void => setAttemptCount(attemptCount + 1);
  return latest?.villageId === village.id
    ? { ...latest.result, retry }
    : { status: 'loading', retry };
}
