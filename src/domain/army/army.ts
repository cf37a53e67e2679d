import { z } from 'zod';
import { gameIdSchema, idSchema } from '../fields';

const armyUnitSchema = z.object({ gameId: gameIdSchema, count: z.int().min(1) });
export type ArmyUnit = z.infer<typeof armyUnitSchema>;

const armyHeroSchema = z.object({
  gameId: gameIdSchema,
  isAirMode: z.boolean(),
  petId: gameIdSchema.nullable(),
  equipmentIds: z.array(gameIdSchema),
});
export type ArmyHero = z.infer<typeof armyHeroSchema>;

/** Ids outside the catalog are kept, so that a later catalog can name them. */
export const armySchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  /** The player's own troops, siege machines and spells. */
  units: z.array(armyUnitSchema),
  heroes: z.array(armyHeroSchema),
  castleUnits: z.array(armyUnitSchema),
  /** Sections and entries of the link that do not match the grammar. */
  unparsedParts: z.array(z.string()),
  sourceLink: z.string(),
});
export type Army = z.infer<typeof armySchema>;

export type ArmyContents = Pick<Army, 'units' | 'heroes' | 'castleUnits' | 'unparsedParts'>;
export type ParsedArmy = Omit<Army, 'id' | 'name'>;
