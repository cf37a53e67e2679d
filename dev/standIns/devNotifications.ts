import type { Notifications } from '../../src/services/notifications';

export function createDevNotifications(notifications: Notifications): Notifications {
  return notifications;
}
