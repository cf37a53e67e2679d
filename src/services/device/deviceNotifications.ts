import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import type { ReminderNotification } from '../../domain/reminders/notification';
import { parseSessionTime } from '../../domain/reminders/reminder';
import type { NotificationPermission, Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows the permission prompt only once a channel exists.
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
  // Android 13 reports `denied` before the first prompt, so `status` cannot decide whether to ask.
  const current = await getPermissionsAsync();
  if (current.granted || !current.canAskAgain) {
    return current.status;
  }
  return (await requestPermissionsAsync()).status;
}

function createTrigger(notification: ReminderNotification): SchedulableNotificationTriggerInput {
  const { DAILY, DATE } = SchedulableTriggerInputTypes;
  return notification.type === 'daily'
    ? { type: DAILY, channelId: CHANNEL_ID, ...parseSessionTime(notification.time) }
    : { type: DATE, channelId: CHANNEL_ID, date: notification.firesAt };
}

async function scheduleNotification(notification: ReminderNotification): Promise<void> {
  const { id, title, body, villageId } = notification;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { villageId } },
    trigger: createTrigger(notification),
  });
}

function subscribeToTaps(onTap: (villageId: string) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const villageId = response?.notification.request.content.data?.villageId;
    if (typeof villageId === 'string') {
      clearLastNotificationResponse();
      onTap(villageId);
    }
  }

  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission: async () => (await getPermissionsAsync()).status,
    requestPermission,
    listPendingIds: async () =>
      (await getAllScheduledNotificationsAsync()).map((request) => request.identifier),
    scheduleNotification,
    cancelNotification: cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}
