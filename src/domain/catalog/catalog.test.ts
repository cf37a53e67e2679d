import {
  catalog,
  findCraftedSeason,
  findLevel,
  getCopyLimit,
  getItem,
  getMaxLevel,
} from './catalog';
import { GAME_IDS } from './gameIds';

const POWER_PEKKA_ID = 4000036;

describe('catalog', () => {
  it('is under 450 KB when minified', () => {
    expect(Buffer.byteLength(JSON.stringify(catalog))).toBeLessThan(450_000);
  });

  it('has unique ids', () => {
    expect(new Set(catalog.items.map((item) => item.gameId)).size).toBe(catalog.items.length);
  });

  it('numbers the levels of every item consecutively', () => {
    const irregular = catalog.items.filter(({ levels }) =>
      levels.some(({ level }, index) => level !== levels[0].level + index),
    );

    expect(irregular).toEqual([]);
  });

  it('never lowers the required hall from one level to the next', () => {
    const irregular = catalog.items.filter(({ levels }) =>
      levels.some((row, index) => row.thRequired < levels[index - 1]?.thRequired),
    );

    expect(irregular).toEqual([]);
  });

  it.each([
    ['elixir', 19],
    ['dark', 13],
    ['squad', 12],
    ['siege', 9],
  ])('groups the permanent home units: %s has %i', (group, expectedCount) => {
    const items = catalog.items.filter(
      (item) => item.group === group && item.base === 'home' && !item.temporary,
    );

    expect(items).toHaveLength(expectedCount);
  });

  it.each([
    [
      'Town Hall 19',
      GAME_IDS.townHall,
      { level: 19, cost: 27_000_000, seconds: 1_123_200, thRequired: 18 },
    ],
    [
      'Cannon 21',
      GAME_IDS.cannon,
      { level: 21, cost: 3_000_000, seconds: 129_600, thRequired: 15 },
    ],
    [
      'Barbarian 2',
      GAME_IDS.barbarian,
      { level: 2, cost: 10_000, seconds: 1800, currency: 'elixir' },
    ],
    ['Blacksmith 11', GAME_IDS.blacksmith, { level: 11, cost: 31_000_000, thRequired: 18 }],
    ['Apprentice 8', GAME_IDS.buildersApprentice, { level: 8, cost: 1000, currency: 'gems' }],
  ])('holds the price of reaching %s', (_name, gameId, expected) => {
    expect(findLevel(getItem(gameId), expected.level)).toMatchObject(expected);
  });

  it('keeps the price from before the update beside the discounted one', () => {
    expect(findLevel(getItem(GAME_IDS.townHall), 18)).toMatchObject({
      cost: 20_000_000,
      previousCost: 25_000_000,
    });
  });

  it('uses in-game level numbers for Builder Base troops', () => {
    expect(getItem(POWER_PEKKA_ID).levels.map(({ level }) => level)).toEqual([
      13, 14, 15, 16, 17, 18, 19, 20,
    ]);
  });

  it('allows no spell before the hall of its factory', () => {
    expect(getMaxLevel(getItem(GAME_IDS.lightningSpell), 4)).toBe(0);
  });

  it.each([
    [3, 0],
    [4, 1],
    [18, 4],
    [19, 5],
  ])('allows at Town Hall %i a total of %i Air Defenses', (townHall, expectedCount) => {
    expect(getCopyLimit(getItem(GAME_IDS.airDefense), townHall)).toBe(expectedCount);
  });

  it('knows no crafted season after the last one ends', () => {
    expect(findCraftedSeason(Date.UTC(2027, 4, 31, 8))).toBeUndefined();
  });
});
