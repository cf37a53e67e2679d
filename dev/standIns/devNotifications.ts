import type { ReminderNotification } from '../../src/domain/reminders/notification';
import type { Notifications } from '../../src/services/notifications';
import { createObservable } from '../../src/utils/observable';

export const isPermissionDenied = createObservable(false);
export const isSchedulingFailing = createObservable(false);

/** The last content scheduled under each id. The app schedules everything again at launch. */
export const scheduledById = new Map<string, ReminderNotification>();

/** Adds the dev menu's controls to the platform's notifications. */
export function createDevNotifications(notifications: Notifications): Notifications {
  return {
    ...notifications,
    getPermission: async () =>
      isPermissionDenied.getValue() ? 'denied' : notifications.getPermission(),
    requestPermission: async () =>
      isPermissionDenied.getValue() ? 'denied' : notifications.requestPermission(),
    async scheduleNotification(notification) {
      if (isSchedulingFailing.getValue()) {
        throw new Error(`the dev menu rejected notification ${notification.id}`);
      }
      await notifications.scheduleNotification(notification);
      scheduledById.set(notification.id, notification);
    },
  };
}
