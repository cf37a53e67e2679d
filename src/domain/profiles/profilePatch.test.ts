import { createProfile } from '../../../test/gameData';
import { createTestState, HOUR_MS, NOW, PLAYER_TAG, SECOND_MS } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { getLevel } from '../village/structures';
import { createVillageRecord, getDefaultName } from '../village/villageRecord';
import { createProfilePatch, listChangedUnits } from './profilePatch';

const HOME_BABY_DRAGON_ID = 4000023;
const BUILDER_BABY_DRAGON_ID = 4000041;
const PERMANENT_METEOR_GOLEM_ID = 4000177;

/** A village imported at NOW with a level 40 Archer Queen. */
function createRecord({ name = 'Main', timer = undefined } = {}) {
  const record = createVillageRecord({
    id: 'village',
    playerTag: PLAYER_TAG,
    name,
    createdAt: NOW,
  });
  const state = createTestState({ heroes: [{ data: GAME_IDS.archerQueen, lvl: 40, timer }] });
  return { ...record, state, village: { ...record.village, importUpdatedAt: NOW } };
}

function applyQueenLevel(record, level: number, fetchedAt = NOW + HOUR_MS) {
  const profile = createProfile({
    units: [{ name: 'Archer Queen', base: 'home', level }],
    fetchedAt,
  });
  return createProfilePatch(record, profile).state ?? record.state;
}

describe('createProfilePatch', () => {
  it('fills in a default name', () => {
    const record = createRecord({ name: getDefaultName(PLAYER_TAG) });

    expect(createProfilePatch(record, createProfile()).village.name).toBe('Northwatch');
  });

  it('keeps a name that the player chose', () => {
    expect(createProfilePatch(createRecord(), createProfile()).village.name).toBe('Main');
  });

  it('clears the clan of a player who has left it', () => {
    const record = createRecord();
    record.village.clanTag = '#CCC';

    expect(createProfilePatch(record, createProfile({ clan: null })).village.clanTag).toBeNull();
  });

  it.each([38, 43])('takes level %i from a profile that is newer than the import', (level) => {
    expect(getLevel(applyQueenLevel(createRecord(), level), GAME_IDS.archerQueen)).toBe(level);
  });

  it('keeps the levels of an import that is newer than the profile', () => {
    expect(
      getLevel(applyQueenLevel(createRecord(), 43, NOW - SECOND_MS), GAME_IDS.archerQueen),
    ).toBe(40);
  });

  it('lowers no level a minute after an import, when the profile can lag behind it', () => {
    expect(
      getLevel(applyQueenLevel(createRecord(), 39, NOW + 60 * SECOND_MS), GAME_IDS.archerQueen),
    ).toBe(40);
  });

  it('ends a timer whose level the profile shows as reached', () => {
    expect(applyQueenLevel(createRecord({ timer: 86_400 }), 41).timers).toEqual([]);
  });

  it.each([39, 40])('keeps a running timer when the profile shows level %i', (level) => {
    expect(applyQueenLevel(createRecord({ timer: 86_400 }), level).timers).toHaveLength(1);
  });

  it('does not take back a timer that ended before the profile caught up', () => {
    const record = createRecord({ timer: 60 });

    expect(applyQueenLevel(record, 40)).toBe(record.state);
  });
});

describe('listChangedUnits', () => {
  it('tells units of the same name apart by base', () => {
    const units = [
      { name: 'Baby Dragon', base: 'home', level: 5 },
      { name: 'Baby Dragon', base: 'builder', level: 14 },
    ];

    expect(listChangedUnits(createRecord(), createProfile({ units }))).toMatchObject([
      { gameId: HOME_BABY_DRAGON_ID, level: 5 },
      { gameId: BUILDER_BABY_DRAGON_ID, level: 14 },
    ]);
  });

  it('picks the permanent unit over an event unit of the same name', () => {
    const units = [{ name: 'Meteor Golem', base: 'home', level: 2 }];

    expect(listChangedUnits(createRecord(), createProfile({ units }))).toMatchObject([
      { gameId: PERMANENT_METEOR_GOLEM_ID },
    ]);
  });

  it.each(['Super Barbarian', 'Cannon', 'Unreleased Troop'])('ignores %s', (name) => {
    const units = [{ name, base: 'home', level: 1 }];

    expect(listChangedUnits(createRecord(), createProfile({ units }))).toEqual([]);
  });
});
