import type { Area } from './areas';
import type { Base, Currency, ItemGroup } from './types';

export const BASE_LABELS: Record<Base, string> = { home: 'Home Village', builder: 'Builder Base' };

export const HALL_LABELS: Record<Base, string> = { home: 'Town Hall', builder: 'Builder Hall' };

export const AREA_LABELS: Record<Area, string> = {
  heroes: 'Heroes',
  defenses: 'Defenses',
  laboratory: 'Laboratory',
  pets: 'Pets',
  army: 'Army buildings',
  resources: 'Resources',
  traps: 'Traps',
  walls: 'Walls',
};

export const GROUP_LABELS: Record<ItemGroup, string> = {
  hall: 'Hall',
  hero: 'Heroes',
  guardian: 'Guardians',
  defense: 'Defenses',
  army: 'Army buildings',
  resource: 'Resources',
  trap: 'Traps',
  wall: 'Walls',
  elixir: 'Elixir troops',
  dark: 'Dark troops',
  squad: 'Squads',
  spell: 'Spells',
  siege: 'Siege machines',
  pet: 'Pets',
  equipment: 'Equipment',
  crafted: 'Crafted defenses',
  helper: 'Helpers',
};

export const CURRENCY_LABELS: Record<Currency, string> = {
  gold: 'Gold',
  elixir: 'Elixir',
  darkElixir: 'Dark Elixir',
  builderGold: 'Builder Gold',
  builderElixir: 'Builder Elixir',
  gems: 'Gems',
  shinyOre: 'Shiny Ore',
  glowyOre: 'Glowy Ore',
  starryOre: 'Starry Ore',
};

/** The Builder Base has one kind of troop. */
export function getGroupLabel(group: ItemGroup, base: Base): string {
  if (group === 'hall') {
    return HALL_LABELS[base];
  }
  return group === 'elixir' && base === 'builder' ? 'Troops' : GROUP_LABELS[group];
}
