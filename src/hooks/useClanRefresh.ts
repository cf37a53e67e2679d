import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useCallback } from 'react';
import type { GameFailure } from '../api/gameFailure';
import type { ClanIdentity, ClanResource } from '../domain/clans/clan';
import { selectClanRequest } from '../store/clans/clanSelectors';
import { refreshClan, refreshStaleClan } from '../store/clans/refreshClan';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useAsyncAction } from './useAsyncAction';
import { useForegroundEffect } from './useForegroundEffect';
import { useIsOnline } from './useIsOnline';

/** The game API updates a war this often. */
const POLL_INTERVAL_MS = minutesToMilliseconds(2);

export interface ClanRefresh {
  failure: GameFailure | null;
  /** True only during a refresh that the player asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Keeps `resource` of each clan current while the screen is focused. `clans` must be memoized. */
export function useClanRefresh(clans: ClanIdentity[], resource: ClanResource): ClanRefresh {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requestFailure = useAppSelector((state) =>
    clans.map(({ tag }) => selectClanRequest(state, tag, resource)?.failure).find(Boolean),
  );
  const [refresh, isRefreshing] = useAsyncAction(() =>
    Promise.all(clans.map((clan) => dispatch(refreshClan(clan, resource)))),
  );

  const refreshStaleClans = useCallback(() => {
    if (isOnline && navigation.isFocused()) {
      clans.forEach((clan) => void dispatch(refreshStaleClan(clan, resource)));
    }
  }, [clans, dispatch, isOnline, navigation, resource]);

  useForegroundEffect(refreshStaleClans);
  useFocusEffect(
    useCallback(() => {
      refreshStaleClans();
      const interval = setInterval(refreshStaleClans, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [refreshStaleClans]),
  );

  return { failure: isOnline ? (requestFailure ?? null) : 'offline', isRefreshing, refresh };
}
