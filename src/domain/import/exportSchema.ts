import { z } from 'zod';
import { GAME_IDS } from '../catalog/gameIds';
import { copyCountSchema, gameIdSchema, levelSchema } from '../fields';
import { normalizeTag } from '../village/tag';
import { villageSchema } from '../village/village';

/** 2012-01-01 and 2096-10-02 in Unix seconds. The upper bound also rejects milliseconds. */
const MIN_TIMESTAMP = 1_325_376_000;
const MAX_TIMESTAMP = 4_000_000_000;
const MAX_DURATION_SECONDS = 365 * 86_400;

const secondsSchema = z.int().min(0).max(MAX_DURATION_SECONDS).optional();

/** Far above any level in the game, and low enough that a timer's result can be stored. */
const rowLevelSchema = levelSchema.max(500);

const itemRowSchema = z.object({
  data: gameIdSchema,
  lvl: rowLevelSchema,
  cnt: copyCountSchema.optional(),
  timer: secondsSchema,
  extra: z.boolean().optional(),
  supercharge: rowLevelSchema.optional(),
  weapon: rowLevelSchema.optional(),
  gear_up: z.int().min(0).max(1).optional(),
  helper_timer: secondsSchema,
  helper_recurrent: z.boolean().optional(),
  helper_cooldown: secondsSchema,
});
export type ExportRow = z.infer<typeof itemRowSchema>;

/** A row of a section that this version does not know. Only its timer is of interest. */
export const unknownSectionRowSchema = itemRowSchema.extend({
  lvl: rowLevelSchema.default(0),
  timer: secondsSchema.unwrap(),
});

const sectionSchema = z.array(itemRowSchema).default([]);

// The Crafting Station is the only row without `lvl`; its modules are nested under `types`.
const buildingRowSchema = itemRowSchema
  .extend({
    lvl: rowLevelSchema.optional(),
    types: z.array(z.object({ modules: sectionSchema })).optional(),
  })
  .refine((row) => row.lvl !== undefined || row.types || row.data === GAME_IDS.craftingStation, {
    path: ['lvl'],
    message: 'is missing',
  });

export const exportSchema = z.looseObject({
  tag: z.string().transform(normalizeTag).pipe(villageSchema.shape.playerTag),
  timestamp: z.int().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP),
  buildings: z.array(buildingRowSchema),
  helpers: sectionSchema,
  guardians: sectionSchema,
  traps: sectionSchema,
  units: sectionSchema,
  siege_machines: sectionSchema,
  heroes: sectionSchema,
  spells: sectionSchema,
  pets: sectionSchema,
  equipment: sectionSchema,
  buildings2: sectionSchema,
  traps2: sectionSchema,
  units2: sectionSchema,
  heroes2: sectionSchema,
  boosts: z
    .object({
      builder_boost: secondsSchema,
      lab_boost: secondsSchema,
      pet_boost: secondsSchema,
      clocktower_boost: secondsSchema,
      clocktower_cooldown: secondsSchema,
      builder_consumable: secondsSchema,
      lab_consumable: secondsSchema,
    })
    .default({}),
});
export type ExportJson = z.infer<typeof exportSchema>;
