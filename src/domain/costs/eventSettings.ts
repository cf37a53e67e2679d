import type { Settings } from '../village/settings';

export const HAMMER_JAM = {
  eventDiscountPct: 50,
  eventCutsTime: true,
  eventPermanentHomeOnly: true,
} satisfies Partial<Settings>;

export function hasEventEnded({ eventEndsAt }: Settings, now: number): boolean {
  return eventEndsAt !== null && eventEndsAt <= now;
}

/** A new discount must not inherit the end date of an event that is over. */
export function clearPastEndDate(settings: Settings, now: number): Partial<Settings> {
  return hasEventEnded(settings, now) ? { eventEndsAt: null } : {};
}

/** Returns an instant within the event's last day, or null without an end date. */
export function getEventLastDay({ eventEndsAt }: Settings): number | null {
  return eventEndsAt === null ? null : eventEndsAt - 1;
}
