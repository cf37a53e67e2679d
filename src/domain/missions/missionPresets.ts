import { addDays } from 'date-fns/addDays';
import { sumBy } from '../../utils/collections';
import { getNextMidnight } from '../../utils/nextMidnight';
import { BASES } from '../catalog/types';
import { listOwnedHelperIds } from '../history/helperShiftLog';
import type { PlanningContext } from '../planner/planningContext';
import { getSchedule } from '../schedule/buildSchedule';
import { listPlannedUpgrades } from '../schedule/schedule';
import { MISSION_CURRENCIES, type MissionDraft } from './mission';

const PRESET_DAY_COUNT = 7;
const SIGNIFICANT_DIGIT_COUNT = 2;

function roundTargetDown(amount: number): number {
  const step = 10 ** Math.max(0, String(amount).length - SIGNIFICANT_DIGIT_COUNT);
  return amount - (amount % step);
}

export function getPresetEnd(now: number): number {
  return getNextMidnight(addDays(now, PRESET_DAY_COUNT));
}

/** Lists week-long missions that fit the village: a daily shift for each helper, and its schedule's costs. */
export function listMissionPresets(context: PlanningContext): MissionDraft[] {
  const endsAt = getPresetEnd(context.now);
  const helperIds = listOwnedHelperIds(context.state);
  // Both schedules list the gear-ups.
  const prices = BASES.flatMap((base) =>
    listPlannedUpgrades(getSchedule(context, base))
      .filter(({ upgrade, startsAt }) => upgrade.item.base === base && startsAt < endsAt)
      .map(({ price }) => price),
  );
  const resourceDrafts = MISSION_CURRENCIES.map((currency) => ({
    currency,
    target: roundTargetDown(
      sumBy(prices, (price) => (price.currency === currency ? price.cost : 0)),
    ),
    endsAt,
  }));
  return [
    { currency: null, target: helperIds.length * PRESET_DAY_COUNT, endsAt },
    ...resourceDrafts,
  ].filter(({ target }) => target > 0);
}
