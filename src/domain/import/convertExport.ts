import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { findItem } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { BoostKey } from '../catalog/types';
import { normalizeStructures } from '../village/structures';
import type { Boost, Cooldown, Structure, VillageState } from '../village/villageState';
import { convertCopy, convertTimers } from './convertTimers';
import { listExportSections } from './exportRows';
import type { ExportJson, ExportRow } from './exportSchema';

export interface VillageExport {
  playerTag: string;
  exportedAt: number;
  state: VillageState;
  /** Ids outside the catalog, in ascending order. Their levels are skipped; their timers are kept. */
  unknownIds: number[];
}

export const BOOST_FIELDS: [keyof ExportJson['boosts'], BoostKey][] = [
  ['builder_boost', 'builderPotion'],
  ['builder_consumable', 'builderBite'],
  ['lab_boost', 'researchPotion'],
  ['lab_consumable', 'studySoup'],
  ['pet_boost', 'petPotion'],
  ['clocktower_boost', 'clockTowerPotion'],
];

function convertBoosts(json: ExportJson, exportedAt: number): Boost[] {
  return BOOST_FIELDS.map(([field, key]) => ({
    key,
    startsAt: exportedAt,
    endsAt: exportedAt + secondsToMilliseconds(json.boosts[field] ?? 0),
  })).filter((boost) => boost.endsAt > exportedAt);
}

function convertCooldowns(json: ExportJson, exportedAt: number): Cooldown[] {
  const secondsById = new Map(json.helpers.map((row) => [row.data, row.helper_cooldown]));
  secondsById.set(GAME_IDS.clockTower, json.boosts.clocktower_cooldown);
  return [...secondsById].flatMap(([gameId, seconds]) =>
    seconds ? { gameId, endsAt: exportedAt + secondsToMilliseconds(seconds) } : [],
  );
}

function convertStructures(rows: ExportRow[]): Structure[] {
  // Level 0 without a timer is a ruin, which is the same as an unbuilt copy.
  const ownedRows = rows.filter(
    (row) => findItem(row.data) && (row.lvl > 0 || row.timer !== undefined),
  );
  return normalizeStructures(
    ownedRows.map((row) => ({ ...convertCopy(row), count: row.cnt ?? 1 })),
  );
}

export function convertExport(json: ExportJson): VillageExport {
  const exportedAt = secondsToMilliseconds(json.timestamp);
  const sections = listExportSections(json);
  const rows = sections.flatMap((section) => section.rows);
  const idleState: VillageState = {
    structures: convertStructures(rows),
    timers: [],
    boosts: convertBoosts(json, exportedAt),
    cooldowns: convertCooldowns(json, exportedAt),
  };
  const unknownIds = new Set(rows.map((row) => row.data).filter((gameId) => !findItem(gameId)));
  return {
    playerTag: json.tag,
    exportedAt,
    state: { ...idleState, timers: convertTimers(sections, idleState, exportedAt) },
    unknownIds: [...unknownIds].sort((first, second) => first - second),
  };
}
