import fc from 'fast-check';
import { NOW } from '../../../test/villages';
import { catalog, getItem } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import { DEFAULT_SETTINGS } from '../village/settings';
import { getEffectivePrice } from './effectivePrice';
import { HAMMER_JAM } from './eventSettings';

const HOUR = 3600;
const DAY = 86_400;
const GOLD_PASS = { goldPass: true, goldPassPct: 20 };
const PRICE = { cost: 1_000_000, currency: 'gold', seconds: 14 * DAY };

function getPrice(settings, upgrade = {}) {
  return getEffectivePrice(
    { item: getItem(GAME_IDS.mortar), kind: 'level', ...PRICE, ...upgrade },
    { ...DEFAULT_SETTINGS, ...settings },
    NOW,
  );
}

describe('getEffectivePrice', () => {
  it('applies an event to the cost only', () => {
    expect(getPrice({ eventDiscountPct: 20 })).toEqual({ ...PRICE, cost: 800_000 });
  });

  it('halves cost and time during Hammer Jam', () => {
    expect(getPrice(HAMMER_JAM)).toMatchObject({ cost: 500_000, seconds: 7 * DAY });
  });

  it('multiplies the event and the Gold Pass', () => {
    expect(getPrice({ ...GOLD_PASS, eventDiscountPct: 50 }).cost).toBe(400_000);
  });

  it('ignores the Gold Pass percent while the pass is off', () => {
    expect(getPrice({ goldPass: false, goldPassPct: 20 })).toEqual(PRICE);
  });

  it('ignores an event from the instant it ends', () => {
    expect(getPrice({ eventDiscountPct: 20, eventEndsAt: NOW })).toEqual(PRICE);
  });

  it('rounds a cost up', () => {
    expect(getPrice({ eventDiscountPct: 15 }, { cost: 250 }).cost).toBe(213);
  });

  it.each([
    ['up to a second within 30 minutes', 7, 6],
    ['down to 10 minutes within a day', 2 * HOUR, 1.5 * HOUR],
    ['down to an hour above a day', 14 * DAY, 11 * DAY + 4 * HOUR],
  ])('rounds a Gold Pass time %s', (_rule, seconds, expectedSeconds) => {
    expect(getPrice(GOLD_PASS, { seconds }).seconds).toBe(expectedSeconds);
  });

  it.each(['gems', 'shinyOre'])('never discounts %s', (currency) => {
    expect(getPrice({ ...GOLD_PASS, ...HAMMER_JAM }, { currency }).cost).toBe(1_000_000);
  });

  it.each([
    ['a supercharge', { kind: 'supercharge' }],
    ['a crafted module', { item: catalog.items.find(({ kind }) => kind === 'module') }],
    ['the Builder Base', { item: getItem(GAME_IDS.doubleCannon) }],
  ])('fault 23: Hammer Jam does not discount %s', (_scope, upgrade) => {
    expect(getPrice(HAMMER_JAM, upgrade)).toEqual(PRICE);
  });

  it('equals exact integer arithmetic for every cost and discount', () => {
    fc.assert(
      fc.property(
        fc.nat(40_000_000),
        fc.nat(50),
        fc.constantFrom(10, 15, 20),
        (cost, eventDiscountPct, goldPassPct) => {
          const product = BigInt(cost) * BigInt((100 - eventDiscountPct) * (100 - goldPassPct));
          const price = getPrice({ goldPass: true, goldPassPct, eventDiscountPct }, { cost });
          expect(price.cost).toBe(Number((product + 9999n) / 10_000n));
        },
      ),
      { seed: 7, numRuns: 500 },
    );
  });
});
