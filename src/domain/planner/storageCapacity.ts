import { catalog } from '../catalog/catalog';
import type { Currency } from '../catalog/types';
import { getStructures } from '../village/structures';
import type { VillageState } from '../village/villageState';

const storages = catalog.items.flatMap(({ gameId, storage = [] }) =>
  storage.map((entry) => ({ gameId, ...entry })),
);

/** Sums the hall and all storages for each currency. */
export function calculateStorageCapacities(state: VillageState): Map<Currency, number> {
  const capacities = new Map<Currency, number>();
  for (const { gameId, currency, capacityByLevel } of storages) {
    for (const { level, count } of getStructures(state, gameId)) {
      const capacity = capacityByLevel[Math.min(level, capacityByLevel.length) - 1] ?? 0;
      capacities.set(currency, (capacities.get(currency) ?? 0) + capacity * count);
    }
  }
  return capacities;
}
