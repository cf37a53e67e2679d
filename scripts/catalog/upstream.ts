import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Currency } from '../../src/domain/catalog/types';

const CURRENCY_BY_NAME: Record<string, Currency> = {
  Gold: 'gold',
  Elixir: 'elixir',
  'Dark Elixir': 'darkElixir',
  'Builder Gold': 'builderGold',
  'Builder Elixir': 'builderElixir',
  Gems: 'gems',
  'Shiny Ore': 'shinyOre',
  'Glowy Ore': 'glowyOre',
  'Starry Ore': 'starryOre',
};

export function parseCurrency(name: string): Currency {
  const currency = CURRENCY_BY_NAME[name];
  if (!currency) {
    throw new Error(`unknown currency name "${name}"`);
  }
  return currency;
}

const currencySchema = z.string().transform(parseCurrency);
const namedSchema = z.object({ _id: z.number(), name: z.string() });
const pricedSchema = namedSchema.extend({
  village: z.enum(['home', 'builderBase']).default('home'),
  upgrade_resource: currencySchema,
});
const levelSchema = z.object({ level: z.number(), required_townhall: z.number().nullable() });
const producedShape = {
  production_building: z.string().nullish(),
  production_building_level: z.number().nullish(),
};

const buildingSchema = pricedSchema.extend({
  type: z.string().default('Trap'),
  levels: z.array(
    levelSchema.extend({
      build_cost: z.number(),
      build_time: z.number(),
      unlocks: z.array(z.object({ _id: z.number(), quantity: z.number() })).default([]),
      merge_requirement: z
        .array(z.object({ _id: z.number(), level: z.number(), geared_up: z.boolean() }))
        .optional(),
    }),
  ),
  seasonal_defenses: z.array(z.object({ modules: z.array(namedSchema) })).default([]),
});

const unitSchema = pricedSchema.extend({
  ...producedShape,
  housing_space: z.number().nullish(),
  is_seasonal: z.boolean().default(false),
  super_troop: z.object({ original_id: z.number() }).optional(),
  squad: z
    .object({ members: z.array(z.object({ troop_id: z.number(), count: z.number() })) })
    .optional(),
  levels: z.array(
    levelSchema.extend({
      upgrade_cost: z.number(),
      upgrade_time: z.number().default(0),
      required_lab_level: z.number().nullish(),
      required_hero_tavern_level: z.number().nullish(),
      required_pet_house_level: z.number().nullish(),
    }),
  ),
});

const equipmentSchema = namedSchema.extend({
  ...producedShape,
  hero: z.string(),
  levels: z.array(
    levelSchema.extend({
      required_blacksmith_level: z.number(),
      upgrade_cost: z.object({
        shiny_ore: z.number(),
        glowy_ore: z.number(),
        starry_ore: z.number(),
      }),
    }),
  ),
});

const upstreamSchema = z.object({
  buildings: z.array(buildingSchema),
  traps: z.array(buildingSchema),
  troops: z.array(unitSchema),
  spells: z.array(unitSchema),
  heroes: z.array(unitSchema),
  pets: z.array(unitSchema),
  guardians: z.array(unitSchema),
  // The Prospector has no levels and no currency.
  helpers: z.array(unitSchema.extend({ upgrade_resource: currencySchema.default('gems') })),
  equipment: z.array(equipmentSchema),
});

export type Upstream = z.infer<typeof upstreamSchema>;
export type UpstreamBuilding = z.infer<typeof buildingSchema>;
export type UpstreamUnit = z.infer<typeof unitSchema>;
export type UpstreamEquipment = z.infer<typeof equipmentSchema>;

export function readUpstream(filePath: string): Upstream {
  return upstreamSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

export function getIdByName(entries: { _id: number; name: string }[], name: string): number {
  const entry = entries.find((candidate) => candidate.name === name);
  if (!entry) {
    throw new Error(`no upstream entry is named "${name}"`);
  }
  return entry._id;
}
