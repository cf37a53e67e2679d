import type { ReminderNotification } from '../../src/domain/reminders/notification';
import type { NotificationPermission, Notifications } from '../../src/services/notifications';
import { createObservable, type Observable } from '../../src/utils/observable';

export interface MemoryNotifications extends Notifications {
  permission: Observable<NotificationPermission>;
  /** What the player answers to the permission prompt. */
  promptAnswer: Observable<NotificationPermission>;
  listPending(): ReminderNotification[];
  /** A tap without a subscriber is delivered to the next one, as on a cold start. */
  tapNotification(villageId: string): void;
}

/** A notification queue that never delivers. */
export function createMemoryNotifications(): MemoryNotifications {
  const pendingById = new Map<string, ReminderNotification>();
  const permission = createObservable<NotificationPermission>('undetermined');
  const promptAnswer = createObservable<NotificationPermission>('granted');
  const tappedVillageId = createObservable<string | null>(null);
  return {
    permission,
    promptAnswer,
    listPending: () => [...pendingById.values()],
    tapNotification: tappedVillageId.setValue,
    getPermission: () => Promise.resolve(permission.getValue()),
    requestPermission() {
      if (permission.getValue() === 'undetermined') {
        permission.setValue(promptAnswer.getValue());
      }
      return Promise.resolve(permission.getValue());
    },
    listPendingIds: () => Promise.resolve([...pendingById.keys()]),
    scheduleNotification: (notification) =>
      Promise.resolve(void pendingById.set(notification.id, notification)),
    cancelNotification: (id) => Promise.resolve(void pendingById.delete(id)),
    subscribeToTaps(onTap) {
      function deliverTap(): void {
        const villageId = tappedVillageId.getValue();
        if (villageId !== null) {
          tappedVillageId.setValue(null);
          onTap(villageId);
        }
      }

      deliverTap();
      return tappedVillageId.subscribe(deliverTap);
    },
  };
}
