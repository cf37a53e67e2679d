import { createTestState, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { logBoost } from '../logging/logBoost';
import { listExtraResources, listSavedSeconds } from './potionEffect';

const HOUR = 3600;

function createBusyState(...builderHours: number[]) {
  return createTestState({
    buildings: [
      { data: GAME_IDS.laboratory, lvl: 10 },
      ...builderHours.map((hours) => ({ data: GAME_IDS.xBow, lvl: 4, timer: hours * HOUR })),
    ],
    units: [{ data: GAME_IDS.dragon, lvl: 5, timer: 90 * HOUR }],
  });
}

describe('listSavedSeconds', () => {
  it('saves 9 hours on each builder upgrade with a Builder Potion', () => {
    expect(listSavedSeconds(createBusyState(50, 60), 'builderPotion', 1, NOW)).toEqual([
      9 * HOUR,
      9 * HOUR,
    ]);
  });

  it('saves 23 hours in the laboratory for each Research Potion', () => {
    expect(listSavedSeconds(createBusyState(50), 'researchPotion', 2, NOW)).toEqual([46 * HOUR]);
  });

  it('saves less on an upgrade that ends during the boost', () => {
    expect(listSavedSeconds(createBusyState(5), 'builderPotion', 1, NOW)).toEqual([4.5 * HOUR]);
  });

  it('saves nothing on an upgrade that a running potion already finishes', () => {
    const state = logBoost(createBusyState(5), 'builderPotion', 1, NOW);

    expect(listSavedSeconds(state, 'builderPotion', 1, NOW)).toEqual([]);
  });
});

describe('listExtraResources', () => {
  it('adds a day of output for each potion', () => {
    const state = createTestState({ buildings: [{ data: GAME_IDS.goldMine, lvl: 5, cnt: 3 }] });

    expect(listExtraResources(state, 2)).toEqual([{ currency: 'gold', cost: 3 * 1000 * 48 }]);
  });

  it('leaves out a collector under upgrade', () => {
    const state = createTestState({ buildings: [{ data: GAME_IDS.goldMine, lvl: 5, timer: 60 }] });

    expect(listExtraResources(state, 1)).toEqual([]);
  });
});
