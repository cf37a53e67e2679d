import { createTestState } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { EMPTY_VILLAGE_STATE } from '../village/villageState';
import { getDefaultArmyName, getUnitStatus, listUnitGroups } from './armySummary';
import { decodeArmyCode } from './decodeArmyCode';

const SUPER_BARBARIAN_ID = 4_000_026;

describe('listUnitGroups', () => {
  it('groups units as the game does', () => {
    const { units } = decodeArmyCode('s1x2u1x900-1x51-1x199-1x10-1x0');

    expect(listUnitGroups(units).map(({ title }) => title)).toEqual([
      'Elixir troops',
      'Dark troops',
      'Squads',
      'Spells',
      'Siege machines',
      'New to Buildkeep',
    ]);
  });
});

describe('getUnitStatus', () => {
  it('gives a super troop the level of its base troop', () => {
    const state = createTestState({ units: [{ data: GAME_IDS.barbarian, lvl: 9 }] });

    expect(getUnitStatus(state, SUPER_BARBARIAN_ID)).toMatchObject({ level: 9, isMaxed: true });
  });

  it('marks a unit that the village lacks as locked', () => {
    expect(getUnitStatus(createTestState(), GAME_IDS.rootRider).isLocked).toBe(true);
  });

  it('locks nothing before the first import', () => {
    expect(getUnitStatus(EMPTY_VILLAGE_STATE, GAME_IDS.rootRider).isLocked).toBe(false);
  });
});

describe('getDefaultArmyName', () => {
  it.each([
    ['u20x1-8x5-10x8', 'Dragon + Balloon'],
    ['s4x2', 'Rage Spell'],
    ['i1x8', 'New army'],
  ])('names %s "%s"', (code, expectedName) => {
    expect(getDefaultArmyName(decodeArmyCode(code))).toBe(expectedName);
  });
});
