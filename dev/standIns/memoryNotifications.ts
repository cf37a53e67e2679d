import type { Notifications } from '../../src/services/notifications';

export function createMemoryNotifications(): Notifications {
  return { getPermission: () => Promise.resolve('undetermined') };
}
