import { findItem } from '../catalog/catalog';
import type { ItemKind, ItemLevel } from '../catalog/types';
import { createCopy, normalizeStructures } from './structures';
import type { VillageState } from './villageState';

/** The kinds of item whose levels both an export and a profile report. */
const UNIT_KINDS: ItemKind[] = ['troop', 'siege', 'spell', 'hero', 'pet', 'equipment'];

export function listUnitLevels(state: VillageState): ItemLevel[] {
  return state.structures.filter(({ gameId }) =>
    UNIT_KINDS.some((kind) => kind === findItem(gameId)?.kind),
  );
}

/** Applies the levels of a newer source. A timer ends when its unit is no longer at its level. */
export function applyUnitLevels(state: VillageState, unitLevels: ItemLevel[]): VillageState {
  const levelById = new Map(unitLevels.map(({ gameId, level }) => [gameId, level]));
  return {
    ...state,
    structures: normalizeStructures([
      ...state.structures.filter(({ gameId }) => !levelById.has(gameId)),
      ...[...levelById].map(([gameId, level]) => ({ ...createCopy(gameId, level), count: 1 })),
    ]),
    timers: state.timers.filter(({ gameId, level }) => (levelById.get(gameId) ?? level) === level),
  };
}
