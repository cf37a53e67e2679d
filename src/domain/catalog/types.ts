export const BASES = ['home', 'builder'] as const;
export type Base = (typeof BASES)[number];

export type Currency =
  | 'gold'
  | 'elixir'
  | 'darkElixir'
  | 'builderGold'
  | 'builderElixir'
  | 'gems'
  | 'shinyOre'
  | 'glowyOre'
  | 'starryOre';

export type ItemKind =
  | 'building'
  | 'trap'
  | 'wall'
  | 'hero'
  | 'guardian'
  | 'pet'
  | 'troop'
  | 'siege'
  | 'spell'
  | 'equipment'
  | 'helper'
  | 'module';

export type ItemGroup =
  | 'hall'
  | 'defense'
  | 'resource'
  | 'army'
  | 'trap'
  | 'wall'
  | 'hero'
  | 'guardian'
  | 'pet'
  | 'elixir'
  | 'dark'
  | 'squad'
  | 'siege'
  | 'spell'
  | 'equipment'
  | 'helper'
  | 'crafted';

export interface Cost {
  cost: number;
  currency: Currency;
}

export interface Price extends Cost {
  seconds: number;
}

export interface ItemLevel {
  gameId: number;
  level: number;
}

export interface MergeInput extends ItemLevel {
  count: number;
  gearedUp: boolean;
}

/** The price and requirements of reaching `level`. */
export interface GameLevel extends Price {
  level: number;
  /** Town Hall level, or Builder Hall level for a Builder Base item. */
  thRequired: number;
  /** Required level of the item's `facilityId` building. */
  facilityLevel?: number;
  mergeInputs?: MergeInput[];
  additionalCosts?: Cost[];
  alternateCurrency?: Currency;
  /** Maximum number of wall pieces at this level. */
  maxCount?: number;
  /** Values before the latest update's discounts, for display only. */
  previousCost?: number;
  previousSeconds?: number;
}

export interface GearUp extends Price {
  requiredLevel: number;
  builderBaseRequirement: ItemLevel;
}

export interface GameItem {
  gameId: number;
  name: string;
  base: Base;
  kind: ItemKind;
  group: ItemGroup;
  /** True for crafted defenses, super troops, event units and unreleased items. */
  temporary: boolean;
  /** Ascending and contiguous. Some Builder Base units start above level 1. */
  levels: GameLevel[];
  /** Copies allowed before merges. Index 0 is hall level 1. */
  countByHall?: number[];
  /** The building level that grants this item's first level. */
  unlockedBy?: ItemLevel;
  /** The building whose level limits this item: a laboratory, Hero Hall, Pet House or Blacksmith. */
  facilityId?: number;
  /** Construction prices that differ by copy. Index 0 is the first copy. */
  priceByCopy?: Price[];
  gearUp?: GearUp;
  supercharges?: GameLevel[];
  /** Index 0 of each array is level 1. */
  storage?: { currency: Currency; capacityByLevel: number[] }[];
  production?: { currency: Currency; perHourByLevel: number[] };
  housingSpace?: number;
  /** The troop whose level a super troop uses. */
  baseTroopId?: number;
  squadMembers?: { gameId: number; count: number }[];
  /** The hero that carries this equipment. */
  heroId?: number;
  /** The crafted defense that this module belongs to. */
  craftedDefenseId?: number;
}

export const BOOST_KEYS = [
  'builderPotion',
  'researchPotion',
  'petPotion',
  'clockTowerPotion',
  'resourcePotion',
  'builderBite',
  'studySoup',
] as const;
export type BoostKey = (typeof BOOST_KEYS)[number];

export const WORKER_TYPES = [
  'builder',
  'lab',
  'petHouse',
  'builderBaseBuilder',
  'starLab',
] as const;
export type WorkerType = (typeof WORKER_TYPES)[number];

export interface BoostDefinition {
  key: BoostKey;
  name: string;
  /** Empty for a boost that only affects resource production. */
  workerTypes: WorkerType[];
  multiplier: number;
  durationSeconds: number;
}

export interface CraftedSeason {
  season: number;
  startsAt: number;
  /** Exclusive. */
  endsAt: number;
  minTownHall: number;
  defenses: { gameId: number; name: string; moduleIds: number[] }[];
}

export interface Catalog {
  /** Release tag of the upstream data file. */
  version: string;
  /** ISO date on which the corrections were last checked. */
  asOf: string;
  items: GameItem[];
  boosts: BoostDefinition[];
  craftedSeasons: CraftedSeason[];
  helperSchedule: { workSeconds: number; cooldownSeconds: number; repeatSeconds: number };
  goldPass: { percents: number[] };
  /** Thresholds of the four tasks that raise B.O.B Control. */
  sixthBuilder: {
    gearUpCount: number;
    builderTroopLevel: number;
    builderDefenseLevel: number;
    builderHeroLevelSum: number;
  };
}
