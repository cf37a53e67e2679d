import { useAppDispatch } from '../store/hooks';
import { refreshProfile } from '../store/profiles/refreshProfile';
import { useAsyncAction } from './useAsyncAction';

export function useProfileRefresh(
  villageId: string,
): [startRefresh: () => void, isRefreshing: boolean] {
  const dispatch = useAppDispatch();
  return useAsyncAction(() => dispatch(refreshProfile(villageId)));
}
