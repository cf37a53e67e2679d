import { z } from 'zod';
import { instantSchema } from '../fields';

export const MAX_EVENT_DISCOUNT_PCT = 50;
export const MAX_CHECK_IN_COUNT = 6;

/** Minutes after local midnight. */
const minuteOfDaySchema = z.int().min(0).max(1439);

const availabilitySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('anyTime') }),
  z.object({
    type: z.literal('wakingHours'),
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
  }),
  z.object({
    type: z.literal('checkIns'),
    minutes: z.array(minuteOfDaySchema).min(1).max(MAX_CHECK_IN_COUNT),
  }),
]);
export type Availability = z.infer<typeof availabilitySchema>;

export const SCHEDULE_STRATEGIES = ['priorities', 'fastest'] as const;
export type ScheduleStrategy = (typeof SCHEDULE_STRATEGIES)[number];

export const settingsSchema = z.object({
  goldPass: z.boolean(),
  goldPassPct: z.int().min(0).max(50),
  eventDiscountPct: z.int().min(0).max(MAX_EVENT_DISCOUNT_PCT),
  /** Exclusive; null for an event without an end date. */
  eventEndsAt: instantSchema.nullable(),
  eventCutsTime: z.boolean(),
  eventPermanentHomeOnly: z.boolean(),
  availability: availabilitySchema,
  scheduleStrategy: z.enum(SCHEDULE_STRATEGIES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  goldPass: false,
  goldPassPct: 20,
  eventDiscountPct: 0,
  eventEndsAt: null,
  eventCutsTime: false,
  eventPermanentHomeOnly: false,
  availability: { type: 'anyTime' },
  scheduleStrategy: 'priorities',
};
