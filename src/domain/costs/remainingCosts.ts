import { groupBy, sumBy } from '../../utils/collections';
import { AREAS, getArea, type Area } from '../catalog/areas';
import { CURRENCIES_BY_BASE } from '../catalog/currencies';
import type { Base, Cost, Currency, GameItem, Price } from '../catalog/types';
import type { PlanningContext } from '../planner/planningContext';
import { listRemainingChains } from '../planner/remainingUpgrades';
import { getUpgradeKey, type Upgrade } from '../planner/upgrade';
import { getEffectivePrice } from './effectivePrice';

/** One upgrade that `count` copies still need, with its discounted price for each. */
export interface CostStep {
  upgrade: Upgrade;
  price: Price;
  count: number;
}

export interface CurrencyTotal extends Cost {
  undiscountedCost: number;
}

export interface CostSummary {
  /** One entry for each currency of the base, zeros included. */
  totals: CurrencyTotal[];
  levelCount: number;
  gearUpCount: number;
  /** The sum of the upgrade times, as if one worker did them all. */
  seconds: number;
}

export interface ItemCosts extends CostSummary {
  item: GameItem;
  steps: CostStep[];
}

export interface AreaCosts extends CostSummary {
  area: Area;
  items: ItemCosts[];
}

export interface RemainingCosts extends CostSummary {
  areas: AreaCosts[];
}

function listCostSteps({ state, settings, now }: PlanningContext, base: Base): CostStep[] {
  const entries = listRemainingChains(state, base).flatMap(({ upgrades, count }) =>
    upgrades.map((upgrade) => ({ upgrade, count })),
  );
  // The key includes the cost, because some constructions are priced by copy.
  const groups = groupBy(entries, ({ upgrade }) => `${getUpgradeKey(upgrade)}-${upgrade.cost}`);
  return [...groups.values()]
    .map((group) => ({
      upgrade: group[0].upgrade,
      price: getEffectivePrice(group[0].upgrade, settings, now),
      count: sumBy(group, ({ count }) => count),
    }))
    .sort((first, second) => first.upgrade.level - second.upgrade.level);
}

function sumCurrency(steps: CostStep[], currency: Currency): CurrencyTotal {
  const currencySteps = steps.filter(({ price }) => price.currency === currency);
  return {
    currency,
    cost: sumBy(currencySteps, ({ price, count }) => price.cost * count),
    undiscountedCost: sumBy(currencySteps, ({ upgrade, count }) => upgrade.cost * count),
  };
}

function summarizeSteps(steps: CostStep[], base: Base): CostSummary {
  return {
    totals: CURRENCIES_BY_BASE[base].map((currency) => sumCurrency(steps, currency)),
    levelCount: sumBy(steps, ({ upgrade, count }) => (upgrade.kind === 'level' ? count : 0)),
    gearUpCount: steps.filter(({ upgrade }) => upgrade.kind === 'gearUp').length,
    seconds: sumBy(steps, ({ price, count }) => price.seconds * count),
  };
}

/** Prices what `base` has left at its hall with the discounts of `now`. Running upgrades are paid. */
export function calculateRemainingCosts(context: PlanningContext, base: Base): RemainingCosts {
  const allSteps = listCostSteps(context, base);
  const allItems = [...groupBy(allSteps, ({ upgrade }) => upgrade.item)]
    .map(([item, steps]) => ({ item, steps, ...summarizeSteps(steps, base) }))
    .sort((first, second) => second.seconds - first.seconds);
  const areas = AREAS.flatMap((area) => {
    const items = allItems.filter(({ item }) => getArea(item) === area);
    const areaSteps = items.flatMap(({ steps }) => steps);
    return items.length > 0 ? { area, items, ...summarizeSteps(areaSteps, base) } : [];
  });
  return { areas, ...summarizeSteps(allSteps, base) };
}
