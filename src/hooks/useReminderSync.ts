import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { useOpenBoard } from '../navigation/useOpenBoard';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startReminderListener } from '../store/reminders/reminderListener';
import { selectNeedsPermission } from '../store/reminders/reminderSelectors';
import { checkPermission } from '../store/reminders/reminderThunks';
import type { RootState } from '../store/types';
import { selectVillageRecord } from '../store/villages/villageSelectors';
import { useForegroundEffect } from './useForegroundEffect';

/** Schedules reminders, tracks their permission, and opens the board of a tapped notification. */
export function useReminderSync(): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const services = useServices();
  const openBoard = useOpenBoard();
  const needsPermission = useAppSelector(selectNeedsPermission);

  useEffect(() => startReminderListener(store, services), [store, services]);

  // The prompt follows the state, not a switch, because a restored backup also enables reminders.
  useEffect(() => {
    void dispatch(checkPermission({ canPrompt: needsPermission }));
  }, [dispatch, needsPermission]);
  useForegroundEffect(() => void dispatch(checkPermission({ canPrompt: false })));

  const handleTap = useEffectEvent((villageId: string) => {
    if (selectVillageRecord(store.getState(), villageId)) {
      openBoard(villageId);
    }
  });
  useEffect(() => services.notifications.subscribeToTaps(handleTap), [services]);
}
