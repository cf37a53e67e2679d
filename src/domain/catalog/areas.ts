import type { GameItem, ItemGroup } from './types';

/** The areas that count towards progress and remaining costs, in display order. */
export const AREAS = [
  'heroes',
  'defenses',
  'laboratory',
  'pets',
  'army',
  'resources',
  'traps',
  'walls',
] as const;
export type Area = (typeof AREAS)[number];

const AREA_BY_GROUP: Record<ItemGroup, Area | null> = {
  hero: 'heroes',
  guardian: 'heroes',
  defense: 'defenses',
  elixir: 'laboratory',
  dark: 'laboratory',
  squad: 'laboratory',
  siege: 'laboratory',
  spell: 'laboratory',
  pet: 'pets',
  army: 'army',
  resource: 'resources',
  trap: 'traps',
  wall: 'walls',
  hall: null,
  equipment: null,
  helper: null,
  crafted: null,
};

export function getArea(item: GameItem): Area | null {
  return item.temporary ? null : AREA_BY_GROUP[item.group];
}
