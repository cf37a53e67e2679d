import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { Currency, Price } from '../catalog/types';
import { isTemporaryUpgrade, type Upgrade } from '../planner/upgrade';
import type { Settings } from '../village/settings';

const UNDISCOUNTED_CURRENCIES: Currency[] = ['gems', 'shinyOre', 'glowyOre', 'starryOre'];

export function isEventActive(settings: Settings, now: number): boolean {
  return settings.eventDiscountPct > 0 && now < (settings.eventEndsAt ?? Infinity);
}

function getEventPct(upgrade: Upgrade, settings: Settings, startsAt: number): number {
  if (!isEventActive(settings, startsAt)) {
    return 0;
  }
  const isPermanentHome = upgrade.item.base === 'home' && !isTemporaryUpgrade(upgrade);
  return isPermanentHome || !settings.eventPermanentHomeOnly ? settings.eventDiscountPct : 0;
}

/** Discounts multiply. One division of an integer product avoids floating-point drift. */
function applyDiscounts(value: number, eventPct: number, goldPassPct: number): number {
  return (value * (100 - eventPct) * (100 - goldPassPct)) / 10_000;
}

/** The game rounds a discounted time by a step that depends on the undiscounted time. */
function discountSeconds(baseSeconds: number, eventPct: number, goldPassPct: number): number {
  const seconds = applyDiscounts(baseSeconds, eventPct, goldPassPct);
  if (seconds === baseSeconds || baseSeconds <= 30 * secondsInMinute) {
    return Math.ceil(seconds);
  }
  const stepSeconds = baseSeconds <= secondsInDay ? 10 * secondsInMinute : secondsInHour;
  return Math.floor(seconds / stepSeconds) * stepSeconds;
}

/** Returns the price of starting `upgrade` at `startsAt`, after the Gold Pass and the event. */
export function getEffectivePrice(upgrade: Upgrade, settings: Settings, startsAt: number): Price {
  const { cost, currency, seconds } = upgrade;
  const eventPct = getEventPct(upgrade, settings, startsAt);
  const goldPassPct = settings.goldPass ? settings.goldPassPct : 0;
  if (eventPct + goldPassPct === 0 || UNDISCOUNTED_CURRENCIES.includes(currency)) {
    return { cost, currency, seconds };
  }
  return {
    cost: Math.ceil(applyDiscounts(cost, eventPct, goldPassPct)),
    currency,
    seconds: discountSeconds(seconds, settings.eventCutsTime ? eventPct : 0, goldPassPct),
  };
}
