import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { getItem } from '../../src/domain/catalog/catalog';
import { GAME_IDS } from '../../src/domain/catalog/gameIds';
import type { ItemKind } from '../../src/domain/catalog/types';
import { BOOST_FIELDS } from '../../src/domain/import/convertExport';
import type { ExportRow } from '../../src/domain/import/exportSchema';
import { resolveState } from '../../src/domain/village/resolveState';
import { countIdleCopies } from '../../src/domain/village/structures';
import type { Copy, Timer, VillageState } from '../../src/domain/village/villageState';
import { calculateRemainingWorkMs } from '../../src/domain/workers/finishTime';
import { getCooldownEnd, HELPER_SHIFT_MS } from '../../src/domain/workers/helperShifts';
import { findUpcomingShift } from '../../src/domain/workers/helperStatus';
import { groupBy } from '../../src/utils/collections';

const SECTION_BY_KIND: Record<ItemKind, string> = {
  building: 'buildings',
  wall: 'buildings',
  trap: 'traps',
  hero: 'heroes',
  guardian: 'guardians',
  pet: 'pets',
  troop: 'units',
  siege: 'siege_machines',
  spell: 'spells',
  equipment: 'equipment',
  helper: 'helpers',
  module: 'modules',
};

function getSectionName(row: ExportRow): string {
  const { kind, base } = getItem(row.data);
  return `${SECTION_BY_KIND[kind]}${base === 'builder' ? '2' : ''}`;
}

/** Returns undefined, which JSON omits, for an instant that has passed. */
function getSecondsLeft(endsAt: number, now: number): number | undefined {
  return endsAt > now ? millisecondsToSeconds(endsAt - now) : undefined;
}

function createRow({ gameId, level, superchargeLevel, gearedUp }: Copy): ExportRow {
  return {
    data: gameId,
    lvl: level,
    supercharge: superchargeLevel || undefined,
    gear_up: gearedUp ? 1 : undefined,
  };
}

function createTimerRow(state: VillageState, timer: Timer, now: number): ExportRow {
  const shiftAt = findUpcomingShift(timer, now) ?? Infinity;
  return {
    ...createRow(timer),
    ...(timer.kind === 'gearUp' ? { gear_up: 0 } : {}),
    supercharge: timer.kind === 'supercharge' ? timer.superchargeLevel : undefined,
    timer: millisecondsToSeconds(calculateRemainingWorkMs(state, timer, now)),
    extra: timer.isGoblin || undefined,
    helper_timer: shiftAt <= now ? getSecondsLeft(shiftAt + HELPER_SHIFT_MS, now) : undefined,
    helper_recurrent: timer.helperRepeatsAt !== null || undefined,
  };
}

function nestModules(row: ExportRow, moduleRows: ExportRow[]): object {
  if (row.data !== GAME_IDS.craftingStation) {
    return row;
  }
  const rowsByDefense = groupBy(moduleRows, ({ data }) => getItem(data).craftedDefenseId);
  return {
    data: row.data,
    types: [...rowsByDefense].map(([data, modules]) => ({ data, modules })),
  };
}

/** Writes the export that the game would produce for `storedState` at `now`. */
export function serializeExport(playerTag: string, storedState: VillageState, now: number): string {
  const state = resolveState(storedState, now);
  const idleRows = state.structures
    .map((structure) => ({ ...createRow(structure), cnt: countIdleCopies(state, structure) }))
    .filter((row) => row.cnt > 0);
  const timerRows = state.timers.map((timer) => createTimerRow(state, timer, now));
  const {
    modules = [],
    buildings = [],
    helpers,
    ...sections
  } = Object.fromEntries(groupBy([...timerRows, ...idleRows], getSectionName));
  const boostEntries = BOOST_FIELDS.map(([field, key]) => {
    const boost = state.boosts.find((entry) => entry.key === key && entry.endsAt > now);
    return [field, getSecondsLeft(boost?.endsAt ?? 0, now)] as const;
  });
  return JSON.stringify({
    tag: playerTag,
    timestamp: millisecondsToSeconds(now),
    helpers: helpers?.map((row) => ({
      ...row,
      helper_cooldown: getSecondsLeft(getCooldownEnd(state, row.data), now),
    })),
    buildings: buildings.map((row) => nestModules(row, modules)),
    ...sections,
    boosts: {
      ...Object.fromEntries(boostEntries),
      clocktower_cooldown: getSecondsLeft(getCooldownEnd(state, GAME_IDS.clockTower), now),
    },
  });
}
