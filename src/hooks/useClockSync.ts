import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useEffect } from 'react';
import { resolveState } from '../domain/village/resolveState';
import { findNextTransition } from '../domain/workers/nextTransition';
import { advanceClock, selectNow } from '../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectVillageRecords } from '../store/villages/villageSelectors';
import { useForegroundEffect } from './useForegroundEffect';

/** Bounds how outdated a planned start, a day label or an expired plan can be. */
const MAX_CLOCK_AGE_MS = minutesToMilliseconds(5);

/** Advances the store's clock whenever a worker, boost or helper of any village changes status. */
export function useClockSync(): void {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const records = useAppSelector(selectVillageRecords);

  useForegroundEffect(() => dispatch(advanceClock()));

  useEffect(() => {
    const transitions = records.map(({ state }) =>
      findNextTransition(resolveState(state, now), now),
    );
    const delayMs = Math.min(now + MAX_CLOCK_AGE_MS, ...transitions) - now;
    const timeout = setTimeout(() => dispatch(advanceClock()), delayMs);
    return () => clearTimeout(timeout);
  }, [dispatch, now, records]);
}
