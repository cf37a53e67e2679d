import { createNearlyMaxedState, createTestState, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { createDefaultContext } from '../planner/planningContext';
import { calculateRemainingCosts } from './remainingCosts';

const GEAR_UPS_GOLD = 1_000_000 + 3_000_000 + 6_000_000;

function getItemCosts(buildings, gameId) {
  const context = createDefaultContext(createTestState({ townHall: 11, buildings }), NOW);
  const items = calculateRemainingCosts(context, 'home').areas.flatMap((area) => area.items);
  return items.find(({ item }) => item.gameId === gameId);
}

describe('calculateRemainingCosts', () => {
  it('totals each currency before and after the discount', () => {
    const levels = { [GAME_IDS.xBow]: 4, [GAME_IDS.dragon]: 6 };
    const context = createDefaultContext(createNearlyMaxedState({ levels }), NOW, {
      eventDiscountPct: 50,
    });

    expect(calculateRemainingCosts(context, 'home').totals).toEqual([
      {
        currency: 'gold',
        cost: 9_100_000,
        undiscountedCost: 3_900_000 + 4_300_000 + GEAR_UPS_GOLD,
      },
      { currency: 'elixir', cost: 2_500_000, undiscountedCost: 5_000_000 },
      { currency: 'darkElixir', cost: 0, undiscountedCost: 0 },
    ]);
  });

  it('keeps the two bases apart', () => {
    const state = createNearlyMaxedState({ builderHall: 6, levels: { [GAME_IDS.guardPost]: 5 } });

    expect(calculateRemainingCosts(createDefaultContext(state, NOW), 'builder')).toMatchObject({
      levelCount: 1,
      areas: [{ area: 'defenses', items: [{ item: { gameId: GAME_IDS.guardPost } }] }],
    });
  });

  it('prices every wall piece', () => {
    const walls = [{ data: GAME_IDS.wall, lvl: 11, cnt: 300 }];

    expect(getItemCosts(walls, GAME_IDS.wall).totals[0].cost).toBe(300 * 1_000_000);
  });

  it('leaves out a running upgrade, which is already paid', () => {
    const xBows = [
      { data: GAME_IDS.xBow, lvl: 4, cnt: 3 },
      { data: GAME_IDS.xBow, lvl: 4, timer: 600 },
    ];

    expect(getItemCosts(xBows, GAME_IDS.xBow).steps).toMatchObject([{ count: 3 }]);
  });

  it('lists no area for a maxed village', () => {
    const context = createDefaultContext(createNearlyMaxedState({ townHall: 5 }), NOW);

    expect(calculateRemainingCosts(context, 'home').areas).toEqual([]);
  });
});
