import { createPlanningContext } from '../../domain/planner/planningContext';
import {
  isNotificationDue,
  choosePendingNotifications,
  type DatedNotification,
  type ReminderNotification,
} from '../../domain/reminders/notification';
import { listSessionNotifications } from '../../domain/reminders/sessionNotifications';
import { listWorkerNotifications } from '../../domain/reminders/workerNotifications';
import type { VillageRecord } from '../../domain/village/villageRecord';
import type { Services } from '../../services/services';

/** The delay before each village's schedule is built, in which renders and touches are handled. */
const PLANNING_DELAY_MS = 30;

export type ReconcilerServices = Pick<Services, 'notifications' | 'getNow'>;

interface CacheEntry {
  plannedAt: number;
  utcOffsetMinutes: number;
  notifications: DatedNotification[];
}

/** Returns a function that makes the system's queue match `records`. Calls must not overlap. */
export function createNotificationReconciler({
  notifications,
  getNow,
}: ReconcilerServices): (records: VillageRecord[]) => Promise<void> {
  const cache = new WeakMap<VillageRecord, CacheEntry>();
  // Empty at launch, so everything is scheduled again: a force stop on Android cancels the alarms
  // but leaves them listed as pending.
  const signaturesById = new Map<string, string>();

  function getUtcOffsetMinutes(): number {
    return new Date(getNow()).getTimezoneOffset();
  }

  async function listVillageNotifications(record: VillageRecord): Promise<DatedNotification[]> {
    const utcOffsetMinutes = getUtcOffsetMinutes();
    const cached = cache.get(record);
    if (cached?.utcOffsetMinutes === utcOffsetMinutes && cached.plannedAt <= getNow()) {
      return cached.notifications;
    }
    await new Promise((resolve) => setTimeout(resolve, PLANNING_DELAY_MS));
    const plannedAt = getNow();
    const planned = listWorkerNotifications(record, createPlanningContext(record, plannedAt));
    cache.set(record, { plannedAt, utcOffsetMinutes, notifications: planned });
    return planned;
  }

  // Android converts a daily time to an instant when it is scheduled, so the offset is included.
  function createSignature(notification: ReminderNotification): string {
    return JSON.stringify([notification, getUtcOffsetMinutes()]);
  }

  function isScheduled(notification: ReminderNotification): boolean {
    return signaturesById.get(notification.id) === createSignature(notification);
  }

  async function scheduleNotification(notification: ReminderNotification): Promise<void> {
    await notifications.scheduleNotification(notification);
    signaturesById.set(notification.id, createSignature(notification));
  }

  return async (records) => {
    const dated: DatedNotification[] = [];
    for (const record of records) {
      dated.push(...(await listVillageNotifications(record)));
    }
    const pendingIds = await notifications.listPendingIds();
    const now = getNow();
    const expected = choosePendingNotifications(listSessionNotifications(records, now), dated, now);
    // The system can deliver late, so a notification that is due stays in its queue.
    const due = dated.filter((entry) => isNotificationDue(entry, now) && isScheduled(entry));
    const keptIds = new Set([...expected, ...due].map(({ id }) => id));
    const obsoleteIds = pendingIds.filter((id) => !keptIds.has(id));
    const changed = expected.filter(
      (entry) => !pendingIds.includes(entry.id) || !isScheduled(entry),
    );
    await Promise.all(obsoleteIds.map((id) => notifications.cancelNotification(id)));
    await Promise.all(changed.map(scheduleNotification));
  };
}
