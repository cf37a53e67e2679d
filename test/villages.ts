import { createMaxedState } from '../dev/samples/generateVillage';
import { serializeExport } from '../dev/samples/serializeExport';
import { GAME_IDS } from '../src/domain/catalog/gameIds';
import { parseVillageExport } from '../src/domain/import/parseVillageExport';
import { setCopyLevel } from '../src/domain/logging/setLevels';
import { getStructures } from '../src/domain/village/structures';
import type { VillageState } from '../src/domain/village/villageState';

/** Friday 2027-01-08, 10:00 in the tests' time zone, Europe/Berlin. */
export const NOW = Date.UTC(2027, 0, 8, 9);
export const SECOND_MS = 1000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
export const PLAYER_TAG = '#2PQ8LYV90';

/** Returns the text of a small export: a Town Hall, huts, and the rows of the given sections. */
export function createExportText({
  tag = PLAYER_TAG,
  exportedAt = NOW,
  townHall = 12,
  builderCount = 5,
  buildings = [],
  ...sections
}: Record<string, unknown> = {}) {
  return JSON.stringify({
    tag,
    timestamp: exportedAt / SECOND_MS,
    buildings: [
      { data: GAME_IDS.townHall, lvl: townHall },
      { data: GAME_IDS.buildersHut, lvl: 1, cnt: builderCount },
      ...buildings,
    ],
    ...sections,
  });
}

export function parseExportText(text: string) {
  const result = parseVillageExport(text);
  if (!result.ok) {
    throw new Error(`test export is invalid: ${result.problem.code} ${result.problem.detail}`);
  }
  return result.villageExport;
}

/** Returns the state of `createExportText(options)`. */
export function createTestState(options?: Record<string, unknown>) {
  return parseExportText(createExportText(options)).state;
}

/** Returns a maxed village in which one copy of each item in `levels` has the given level. */
export function createNearlyMaxedState({
  townHall = 12,
  builderHall = 0,
  builderCount = 5,
  levels = {} as Record<number, number>,
} = {}) {
  let state = createMaxedState({ townHall, builderHall, builderCount });
  for (const [gameId, level] of Object.entries(levels)) {
    state = setCopyLevel(state, getStructures(state, Number(gameId)).at(-1), level);
  }
  return state;
}

export function exportState(state: VillageState, tag = PLAYER_TAG, exportedAt = NOW) {
  return serializeExport(tag, state, exportedAt);
}
