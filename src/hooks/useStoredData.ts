import { useEffect, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';

type LoadResult<Data> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; data: Data };

export type StoredData<Data> = LoadResult<Data> & { reload: () => void };

/**
 * Dispatches `loadData`, which must be memoized, whenever it changes. The previous data stays until
 * the next result arrives, so give the component a `key` for what must never show outdated data.
 */
export function useStoredData<Data>(loadData: AppThunk<Promise<Data>>): StoredData<Data> {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<LoadResult<Data>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadData).then(
      (data) => isCurrent && setResult({ status: 'ready', data }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, loadData, reloadCount]);

  return { ...result, reload: () => setReloadCount((count) => count + 1) };
}
