interface NotificationContent {
  /** Independent of the text and the instant, so that a change replaces the pending notification. */
  id: string;
  /** The village whose board a tap opens. */
  villageId: string;
  title: string;
  body: string;
}

export interface DatedNotification extends NotificationContent {
  type: 'date';
  firesAt: number;
}

export interface DailyNotification extends NotificationContent {
  type: 'daily';
  /** Local time as HH:mm. */
  time: string;
}

export type ReminderNotification = DatedNotification | DailyNotification;

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_COUNT = 64;

/** Daily notifications never leave the queue, so they must not be able to fill it. */
const MAX_DAILY_COUNT = 40;

/** iOS truncates a trigger date to whole seconds and rejects one that is not in the future. */
const MIN_LEAD_TIME_MS = 2000;

export function isNotificationDue({ firesAt }: DatedNotification, now: number): boolean {
  return firesAt < now + MIN_LEAD_TIME_MS;
}

/** Selects what fits the system's queue. `daily` must be in order of next occurrence. */
export function choosePendingNotifications(
  daily: DailyNotification[],
  dated: DatedNotification[],
  now: number,
): ReminderNotification[] {
  const upcoming = dated
    .filter((notification) => !isNotificationDue(notification, now))
    .sort((first, second) => first.firesAt - second.firesAt);
  const dailyCount = Math.max(MAX_DAILY_COUNT, MAX_PENDING_COUNT - upcoming.length);
  return [...daily.slice(0, dailyCount), ...upcoming].slice(0, MAX_PENDING_COUNT);
}
