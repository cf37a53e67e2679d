import type { Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import { selectNow } from '../clockSlice';
import type { RootState } from '../types';
import { createNotificationReconciler, type ReconcilerServices } from './notificationReconciler';
import { syncFailed, syncSucceeded } from './notificationsSlice';
import { selectRemindedRecords } from './reminderSelectors';

function selectSyncInputs(state: RootState): unknown[] {
  return [state.notifications.checkCount, selectNow(state), ...selectRemindedRecords(state)];
}

/** Keeps the pending notifications equal to the store. Returns the function that unsubscribes. */
export function startReminderListener(
  store: Store<RootState>,
  services: ReconcilerServices,
): () => void {
  const reconcileNotifications = createNotificationReconciler(services);
  const runExclusive = pLimit(1);
  let previousInputs = selectSyncInputs(store.getState());

  async function syncNotifications(): Promise<void> {
    const state = store.getState();
    const { permission } = state.notifications;
    if (permission === null) {
      return;
    }
    try {
      await reconcileNotifications(permission === 'granted' ? selectRemindedRecords(state) : []);
      store.dispatch(syncSucceeded());
    } catch {
      store.dispatch(syncFailed());
    }
  }

  return store.subscribe(() => {
    const inputs = selectSyncInputs(store.getState());
    // A queued run reads the state when it starts, so one is enough for any number of changes.
    if (!shallowEqual(inputs, previousInputs) && runExclusive.pendingCount === 0) {
      void runExclusive(syncNotifications);
    }
    previousInputs = inputs;
  });
}
