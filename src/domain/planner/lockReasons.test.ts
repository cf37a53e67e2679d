import { createNearlyMaxedState, createTestState } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { listPermanentOptions } from './upgradeOptions';

function getLockReason(state, gameId, kind = 'level') {
  return listPermanentOptions(state).find(
    ({ upgrade }) => upgrade.item.gameId === gameId && upgrade.kind === kind,
  ).lockReason;
}

describe('findLockReason', () => {
  it.each([
    [
      'Needs Laboratory 1',
      GAME_IDS.barbarian,
      { [GAME_IDS.barbarian]: 1, [GAME_IDS.laboratory]: 0 },
    ],
    [
      'Needs Hero Hall 2',
      GAME_IDS.barbarianKing,
      { [GAME_IDS.barbarianKing]: 10, [GAME_IDS.heroHall]: 1 },
    ],
    ['Needs Pet House 4', GAME_IDS.unicorn, { [GAME_IDS.unicorn]: 0, [GAME_IDS.petHouse]: 3 }],
    ['Needs Barracks 9', GAME_IDS.dragon, { [GAME_IDS.dragon]: 0, [GAME_IDS.barracks]: 8 }],
  ])('fault 21: locks a unit with "%s"', (expectedReason, gameId, levels) => {
    expect(getLockReason(createNearlyMaxedState({ townHall: 14, levels }), gameId)).toBe(
      expectedReason,
    );
  });

  it('reserves a geared-up copy for the Multi-Gear Tower', () => {
    const state = createTestState({
      townHall: 16,
      buildings: [
        { data: GAME_IDS.cannon, lvl: 21 },
        { data: GAME_IDS.cannon, lvl: 21, gear_up: 1 },
      ],
    });

    expect(getLockReason(state, GAME_IDS.ricochetCannon)).toBe('Needs 2 × Cannon 21 to merge');
  });

  it('locks a gear-up until the Builder Base building is high enough', () => {
    expect(getLockReason(createNearlyMaxedState(), GAME_IDS.cannon, 'gearUp')).toBe(
      'Needs Double Cannon 4 in the Builder Base',
    );
  });

  it('locks the Town Hall until every building is placed', () => {
    const state = createNearlyMaxedState({ levels: { [GAME_IDS.mortar]: 0 } });

    expect(getLockReason(state, GAME_IDS.townHall)).toBe('Build the new Mortar first');
  });

  it('locks Town Hall 17 until the Eagle Artillery is level 7', () => {
    const state = createNearlyMaxedState({
      townHall: 16,
      levels: { [GAME_IDS.eagleArtillery]: 6 },
    });

    expect(getLockReason(state, GAME_IDS.townHall)).toBe('Needs Eagle Artillery 7 to merge');
  });

  it('locks the last B.O.B Control level until all four tasks are done', () => {
    const state = createNearlyMaxedState({ builderHall: 10, levels: { [GAME_IDS.bobControl]: 4 } });

    expect(getLockReason(state, GAME_IDS.bobControl)).toBe('Needs 3 gear-ups');
  });
});
