import { secondsInHour } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sumBy } from '../../utils/collections';
import { getBoostDefinition, getItem } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import type { BoostKey, Cost } from '../catalog/types';
import { logBoost } from '../logging/logBoost';
import { countIdleCopies, getStructures } from '../village/structures';
import type { VillageState } from '../village/villageState';
import { calculateFinishTime } from '../workers/finishTime';

const COLLECTOR_IDS = [GAME_IDS.goldMine, GAME_IDS.elixirCollector, GAME_IDS.darkElixirDrill];

/** Returns what `count` boosts save on an upgrade that outlasts them. */
export function calculateMaxSavedSeconds(key: BoostKey, count: number): number {
  const { multiplier, durationSeconds } = getBoostDefinition(key);
  return count * (multiplier - 1) * durationSeconds;
}

/** Lists the seconds saved on each running upgrade that would end earlier. `state` must be resolved. */
export function listSavedSeconds(
  state: VillageState,
  key: BoostKey,
  count: number,
  now: number,
): number[] {
  const boosted = logBoost(state, key, count, now);
  return state.timers
    .map((timer) =>
      differenceInSeconds(calculateFinishTime(state, timer), calculateFinishTime(boosted, timer)),
    )
    .filter((seconds) => seconds > 0);
}

/** Lists the extra output of `count` Resource Potions. A collector under upgrade produces nothing. */
export function listExtraResources(state: VillageState, count: number): Cost[] {
  const extraHours = calculateMaxSavedSeconds('resourcePotion', count) / secondsInHour;
  return COLLECTOR_IDS.map(getItem).flatMap(({ gameId, production }) => {
    const rates = production?.perHourByLevel ?? [];
    const perHour = sumBy(getStructures(state, gameId), (structure) => {
      const rate = rates[Math.min(structure.level, rates.length) - 1] ?? 0;
      return rate * countIdleCopies(state, structure);
    });
    return production && perHour > 0
      ? { currency: production.currency, cost: perHour * extraHours }
      : [];
  });
}
