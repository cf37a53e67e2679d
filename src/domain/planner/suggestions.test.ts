import { createNearlyMaxedState, createTestState, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { createDefaultContext } from './planningContext';
import { buildSuggestions } from './suggestions';
import { explainMissingTemporaryOptions, listTemporaryOptions } from './temporaryOptions';

function getSuggestions(options, now = NOW) {
  return buildSuggestions(createDefaultContext(createNearlyMaxedState(options), now));
}

describe('buildSuggestions', () => {
  it('fault 19: offers supercharges only for the buildings that have them', () => {
    const names = getSuggestions({ townHall: 19 }).superchargeRows.map(
      (row) => row.upgrade.item.name,
    );

    expect(names.sort()).toEqual([
      'Bomb Tower',
      'Firespitter',
      'Inferno Tower',
      'Monolith',
      'Mortar',
      'Revenge Tower',
      'Super Wizard Tower',
    ]);
  });

  it('offers one module of each crafted defense', () => {
    const defenseIds = getSuggestions({ townHall: 19 }).moduleRows.map(
      (row) => row.upgrade.item.craftedDefenseId,
    );

    expect(defenseIds.sort()).toEqual([103000014, 103000015, 103000016]);
  });

  it('offers no module outside a known season', () => {
    expect(getSuggestions({ townHall: 19 }, Date.UTC(2027, 6, 1)).moduleRows).toEqual([]);
  });

  it.each([
    ['a building', { townHall: 19, levels: { [GAME_IDS.goldMine]: 1 } }],
    ['a wall', { townHall: 19, levels: { [GAME_IDS.wall]: 18 } }],
    ['the next Town Hall', { townHall: 18 }],
  ])('returns null while %s can start', (_name, options) => {
    expect(getSuggestions(options)).toBeNull();
  });
});

describe('listTemporaryOptions', () => {
  it.each([
    ['below its Town Hall', 17, { lvl: 18 }],
    ['below the last level', 18, { lvl: 17 }],
    ['after the last charge', 18, { lvl: 18, supercharge: 2 }],
  ])('fault 19: offers no supercharge %s', (_name, townHall, row) => {
    expect(
      listTemporaryOptions(
        createTestState({ townHall, buildings: [{ data: GAME_IDS.mortar, ...row }] }),
        NOW,
      ),
    ).toEqual([]);
  });

  it('offers no module of a defense that is upgrading another', () => {
    const types = [{ data: 103000014, modules: [{ data: 102000042, lvl: 1, timer: 600 }] }];
    const state = createTestState({
      townHall: 19,
      buildings: [{ data: GAME_IDS.craftingStation, types }],
    });

    const defenseIds = listTemporaryOptions(state, NOW).map(
      ({ upgrade }) => upgrade.item.craftedDefenseId,
    );

    expect(new Set(defenseIds)).toEqual(new Set([103000015, 103000016]));
  });

  it('explains why a small village has none', () => {
    expect(explainMissingTemporaryOptions(createTestState({ townHall: 9 }), NOW)).toBe(
      'Supercharges open at Town Hall 18. Crafted defenses open at Town Hall 12.',
    );
  });
});
