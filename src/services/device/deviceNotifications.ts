import { getPermissionsAsync } from 'expo-notifications';
import type { Notifications } from '../notifications';

export function createDeviceNotifications(): Notifications {
  return { getPermission: async () => (await getPermissionsAsync()).status };
}
