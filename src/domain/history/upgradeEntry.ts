import { z } from 'zod';
import { gameIdSchema, instantSchema, levelSchema } from '../fields';

/**
 * One copy's upgrade in the log. Its key says which copy reached which level, not who reported it,
 * so logging and importing the same upgrade write the same row.
 */
export const upgradeEntrySchema = z.object({
  stepKey: z.string(),
  /** The number of copies that reached the level before this one. */
  copyIndex: z.int().min(0),
  gameId: gameIdSchema,
  kind: z.enum(['level', 'gearUp', 'supercharge']),
  /** The level or charge reached; 0 for a gear-up. */
  level: levelSchema,
  /**
   * `cancelled`: taken back, and a later start is a new upgrade. `suspended`: it happened, but the
   * village's state was set to before it; the entry returns unchanged with the level.
   */
  status: z.enum(['counted', 'cancelled', 'suspended']),
  /** Null when the upgrade started before the baseline. */
  startedAt: instantSchema.nullable(),
  /** A forecast while the upgrade runs. Null when it finished before the baseline. */
  finishesAt: instantSchema.nullable(),
  /** After discounts. Both are null for a level that the catalog has no price for. */
  cost: z.int().min(0).nullable(),
  currency: z.string().nullable(),
});
export type UpgradeEntry = z.infer<typeof upgradeEntrySchema>;

/** A level, charge or gear-up of an item, which each copy reaches once. */
export type UpgradeStep = Pick<UpgradeEntry, 'stepKey' | 'gameId' | 'kind' | 'level'>;

/** `count` copies that finished the same step within a period. */
export const finishedUpgradeSchema = upgradeEntrySchema
  .pick({ stepKey: true, gameId: true, kind: true, level: true })
  .extend({ count: z.int() });
export type FinishedUpgrade = z.infer<typeof finishedUpgradeSchema>;
