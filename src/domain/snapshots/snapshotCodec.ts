import { z } from 'zod';
import {
  boostSchema,
  cooldownSchema,
  structureSchema,
  timerSchema,
  type Structure,
  type VillageState,
} from '../village/villageState';

/** The order of a timer's values in a snapshot. Stored data depends on it: only append. */
const TIMER_FIELDS = [
  'gameId',
  'level',
  'superchargeLevel',
  'gearedUp',
  'kind',
  'workerType',
  'workerIndex',
  'isGoblin',
  'measuredAt',
  'endsAt',
  'helperShiftAt',
  'helperRepeatsAt',
] as const;

/** Each row is [gameId minus the previous row's, level, count, superchargeLevel, gearedUp]. */
function encodeStructures(structures: Structure[]): number[][] {
  return structures.map(({ gameId, level, count, superchargeLevel, gearedUp }, index) => {
    const idDelta = gameId - (structures[index - 1]?.gameId ?? 0);
    if (superchargeLevel > 0 || gearedUp) {
      return [idDelta, level, count, superchargeLevel, Number(gearedUp)];
    }
    return count > 1 ? [idDelta, level, count] : [idDelta, level];
  });
}

function decodeStructures(rows: number[][]): Structure[] {
  let gameId = 0;
  return rows.map(([idDelta = 0, level = 0, count = 1, superchargeLevel = 0, gearedUp = 0]) => {
    gameId += idDelta;
    return { gameId, level, count, superchargeLevel, gearedUp: gearedUp === 1 };
  });
}

function decodeTimer(values: unknown[]): unknown {
  return Object.fromEntries(TIMER_FIELDS.map((field, index) => [field, values[index]]));
}

const encodedStateSchema = z.object({
  structures: z
    .array(z.array(z.number()).min(2))
    .transform(decodeStructures)
    .pipe(z.array(structureSchema)),
  timers: z.array(z.array(z.unknown()).transform(decodeTimer).pipe(timerSchema)),
  boosts: z.array(boostSchema),
  cooldowns: z.array(cooldownSchema),
});

export function encodeSnapshotBody({
  structures,
  timers,
  boosts,
  cooldowns,
}: VillageState): string {
  return JSON.stringify({
    structures: encodeStructures(structures),
    timers: timers.map((timer) => TIMER_FIELDS.map((field) => timer[field])),
    boosts,
    cooldowns,
  });
}

/** Throws when `body` was not produced by `encodeSnapshotBody`. */
export function decodeSnapshotBody(body: string): VillageState {
  return encodedStateSchema.parse(JSON.parse(body));
}
