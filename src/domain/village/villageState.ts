import { z } from 'zod';
import { BOOST_KEYS, WORKER_TYPES } from '../catalog/types';
import { copyCountSchema, gameIdSchema, instantSchema, levelSchema } from '../fields';

/** One instance of an item. The game gives instances no id, so equal copies are interchangeable. */
const copySchema = z.object({
  gameId: gameIdSchema,
  /** Completed level; 0 while under construction. */
  level: levelSchema,
  superchargeLevel: levelSchema,
  gearedUp: z.boolean(),
});
export type Copy = z.infer<typeof copySchema>;

/** A group of equal copies, including those with a running timer. */
export const structureSchema = copySchema.extend({ count: copyCountSchema });
export type Structure = z.infer<typeof structureSchema>;

/** A running upgrade. The copy fields describe the copy before the upgrade. */
export const timerSchema = copySchema.extend({
  kind: z.enum(['level', 'gearUp', 'supercharge', 'weapon']),
  workerType: z.enum(WORKER_TYPES),
  /** Zero-based. Goblin workers are numbered separately from regular workers. */
  workerIndex: z.int().min(0),
  isGoblin: z.boolean(),
  /** The instant at which `endsAt - measuredAt` of work remained. */
  measuredAt: instantSchema,
  /** The end at normal speed, before boosts and helpers. */
  endsAt: instantSchema,
  /** Start of a single helper shift. It precedes `measuredAt` when the shift was running. */
  helperShiftAt: instantSchema.nullable(),
  /** Start of the first of the helper's daily shifts. */
  helperRepeatsAt: instantSchema.nullable(),
});
export type Timer = z.infer<typeof timerSchema>;

export const boostSchema = z.object({
  key: z.enum(BOOST_KEYS),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Boost = z.infer<typeof boostSchema>;

/** The cooldown of a helper or of the Clock Tower. */
export const cooldownSchema = z.object({ gameId: gameIdSchema, endsAt: instantSchema });
export type Cooldown = z.infer<typeof cooldownSchema>;

/** Everything that an export says about both bases. */
export interface VillageState {
  structures: Structure[];
  timers: Timer[];
  boosts: Boost[];
  cooldowns: Cooldown[];
}

export const EMPTY_VILLAGE_STATE: VillageState = {
  structures: [],
  timers: [],
  boosts: [],
  cooldowns: [],
};
