import type { Base, Currency } from './types';

/** The currencies that pay for a base's permanent upgrades. */
export const CURRENCIES_BY_BASE: Record<Base, Currency[]> = {
  home: ['gold', 'elixir', 'darkElixir'],
  builder: ['builderGold', 'builderElixir'],
};
