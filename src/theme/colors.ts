import type { Area } from '../domain/catalog/areas';
import type { Currency, ItemGroup } from '../domain/catalog/types';

export const colors = {
  background: '#05222F',
  tabBar: '#072B3B',
  surface: '#0A3649',
  raisedSurface: '#0D465E',
  highlight: '#0D5A73',
  border: '#14536B',
  text: '#F2F8FA',
  mutedText: '#9CC3CC',
  onAccent: '#05222F',
  accent: '#33BABA',
  accentText: '#7FE0E0',
  success: '#4EC291',
  warning: '#F4C724',
  danger: '#FF7979',
  elixir: '#EE82F5',
  darkElixir: '#AFA2FF',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export type Gradient = readonly [start: string, end: string];

export const groupGradients: Record<ItemGroup, Gradient> = {
  hall: ['#F0BE3C', '#B83B3B'],
  defense: ['#F08A5D', '#B83B3B'],
  crafted: ['#F08A5D', '#B83B3B'],
  resource: ['#F0BE3C', '#B97A12'],
  army: ['#5BC98C', '#1F8560'],
  trap: ['#8FA6B8', '#4A6174'],
  equipment: ['#8FA6B8', '#4A6174'],
  wall: ['#B9A58C', '#75624C'],
  hero: ['#9B7BFF', '#5536C4'],
  guardian: ['#9B7BFF', '#5536C4'],
  elixir: ['#EE7BE0', '#A233A8'],
  siege: ['#EE7BE0', '#A233A8'],
  dark: ['#6D63C9', '#2F2A6E'],
  squad: ['#FF9DB0', '#C43D68'],
  spell: ['#5AB8FF', '#2563C9'],
  pet: ['#3FD0C9', '#14808A'],
  helper: ['#3FD0C9', '#14808A'],
};

export const areaGradients: Record<Area, Gradient> = {
  heroes: groupGradients.hero,
  defenses: groupGradients.defense,
  laboratory: groupGradients.elixir,
  pets: groupGradients.pet,
  army: groupGradients.army,
  resources: groupGradients.resource,
  traps: groupGradients.trap,
  walls: groupGradients.wall,
};

export const currencyColors: Record<Currency, string> = {
  gold: colors.warning,
  elixir: colors.elixir,
  darkElixir: colors.darkElixir,
  builderGold: colors.warning,
  builderElixir: colors.elixir,
  gems: colors.success,
  shinyOre: '#7CC7FF',
  glowyOre: '#D79BFF',
  starryOre: colors.warning,
};

/** Appends an alpha channel to a six-digit hex color. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `${color}${alpha}`;
}
