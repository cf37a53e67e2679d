import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectIsSignedIn } from '../store/account/sessionSelectors';
import { refreshBackupList } from '../store/backups/backupListThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsOnline } from './useIsOnline';

/** Fetches the account's backups when the screen gains focus and when the connection returns. */
export function useBackupListRefresh(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useIsOnline();
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn && isOnline) {
        void dispatch(refreshBackupList());
      }
    }, [dispatch, isSignedIn, isOnline]),
  );
}
