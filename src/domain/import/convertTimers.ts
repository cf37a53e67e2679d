import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { findItem } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { WorkerType } from '../catalog/types';
import type { Copy, Timer, VillageState } from '../village/villageState';
import {
  HELPER_COOLDOWN_MS,
  HELPER_ID_BY_WORKER_TYPE,
  HELPER_SHIFT_MS,
} from '../workers/helperShifts';
import { countWorkers } from '../workers/workers';
import type { ExportSection } from './exportRows';
import type { ExportRow } from './exportSchema';

/** Town Hall 17 had five weapon levels until the update of 2026-11-16. */
const WEAPON_RULE = { townHall: 17, maxLevel: 5, removedAt: Date.UTC(2026, 10, 16) };

export function convertCopy(row: ExportRow): Copy {
  return {
    gameId: row.data,
    level: row.lvl,
    superchargeLevel: row.supercharge ?? 0,
    gearedUp: row.gear_up === 1,
  };
}

/** `gear_up: 0` and `supercharge: 0` both mark a running job, so presence is tested. */
function getTimerKind(row: ExportRow, exportedAt: number): Timer['kind'] {
  if (row.gear_up === 0) {
    return 'gearUp';
  }
  if (row.supercharge !== undefined) {
    return 'supercharge';
  }
  const isWeapon =
    row.data === GAME_IDS.townHall &&
    row.lvl === WEAPON_RULE.townHall &&
    (row.weapon ?? WEAPON_RULE.maxLevel) < WEAPON_RULE.maxLevel &&
    exportedAt < WEAPON_RULE.removedAt;
  return isWeapon ? 'weapon' : 'level';
}

function convertHelperShifts(
  row: ExportRow,
  workerType: WorkerType,
  state: VillageState,
  exportedAt: number,
): Pick<Timer, 'helperShiftAt' | 'helperRepeatsAt'> {
  const helperId = HELPER_ID_BY_WORKER_TYPE[workerType];
  // The game writes helper fields on guardians that no helper works on.
  if (helperId === undefined || findItem(row.data)?.kind === 'guardian') {
    return { helperShiftAt: null, helperRepeatsAt: null };
  }
  const helperShiftAt = row.helper_timer
    ? exportedAt + secondsToMilliseconds(row.helper_timer) - HELPER_SHIFT_MS
    : null;
  const cooldown = state.cooldowns.find(({ gameId }) => gameId === helperId);
  const readyAt = helperShiftAt === null ? exportedAt : helperShiftAt + HELPER_COOLDOWN_MS;
  return {
    helperShiftAt,
    helperRepeatsAt: row.helper_recurrent ? (cooldown?.endsAt ?? readyAt) : null,
  };
}

function countJobs(timers: Timer[], workerType: WorkerType, isGoblin: boolean): number {
  return timers.filter((timer) => timer.workerType === workerType && timer.isGoblin === isGoblin)
    .length;
}

/** `state` supplies the structures and cooldowns of the same export. */
export function convertTimers(
  sections: ExportSection[],
  state: VillageState,
  exportedAt: number,
): Timer[] {
  const timers: Timer[] = [];
  for (const section of sections) {
    for (const row of section.rows) {
      if (row.timer === undefined) {
        continue;
      }
      const kind = getTimerKind(row, exportedAt);
      const workerType = kind === 'gearUp' ? 'builderBaseBuilder' : section.workerType;
      // Exports before November 2025 do not flag a Goblin's job; it is the one without a worker.
      const isUnflaggedGoblin =
        (workerType === 'builder' || workerType === 'lab') &&
        countJobs(timers, workerType, false) >= Math.max(1, countWorkers(state, workerType));
      const isGoblin = row.extra === true || isUnflaggedGoblin;
      timers.push({
        ...convertCopy(row),
        kind,
        workerType,
        workerIndex: countJobs(timers, workerType, isGoblin),
        isGoblin,
        measuredAt: exportedAt,
        endsAt: exportedAt + secondsToMilliseconds(row.timer),
        ...convertHelperShifts(row, workerType, state, exportedAt),
      });
    }
  }
  return timers;
}
