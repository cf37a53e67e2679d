import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { idSchema } from '../fields';
import { RefusalError } from '../RefusalError';

export const WORKER_REMINDER_KINDS = [
  'builderFree',
  'labFree',
  'petFree',
  'builderBaseFree',
] as const;
export type WorkerReminderKind = (typeof WORKER_REMINDER_KINDS)[number];

export const MAX_SESSION_COUNT = 3;

export const reminderSchema = z.object({
  id: idSchema,
  kind: z.enum([...WORKER_REMINDER_KINDS, 'session']),
  /** Local time as HH:mm for a session; null for the other kinds. */
  time: z.iso.time({ precision: -1 }).nullable(),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
export type SessionReminder = Reminder & { time: string };

export function isReminderEnabled(reminders: Reminder[], kind: WorkerReminderKind): boolean {
  return reminders.some((reminder) => reminder.kind === kind && reminder.enabled);
}

export function hasEnabledReminder(reminders: Reminder[]): boolean {
  return reminders.some((reminder) => reminder.enabled);
}

/** Lists the daily sessions in time order. */
export function listSessions(reminders: Reminder[]): SessionReminder[] {
  return reminders
    .filter((reminder): reminder is SessionReminder => reminder.time !== null)
    .sort((first, second) => first.time.localeCompare(second.time));
}

/** Adds `reminder`, replacing the one with its id and any other with its kind and time. */
export function upsertReminder(reminders: Reminder[], reminder: Reminder): Reminder[] {
  const others = reminders.filter(
    ({ id, kind, time }) =>
      id !== reminder.id && (kind !== reminder.kind || time !== reminder.time),
  );
  if (reminder.kind === 'session' && listSessions(others).length >= MAX_SESSION_COUNT) {
    throw new RefusalError(`A village can have ${MAX_SESSION_COUNT} daily sessions.`);
  }
  return [...others, reminder];
}

/** `time` has the format HH:mm. */
export function parseSessionTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns the first instant after `now` at which the local clock shows `time`. */
export function getNextSessionAt(time: string, now: number): number {
  const { hour, minute } = parseSessionTime(time);
  const todayAt = new Date(now).setHours(hour, minute, 0, 0);
  return todayAt > now ? todayAt : addDays(now, 1).setHours(hour, minute, 0, 0);
}
