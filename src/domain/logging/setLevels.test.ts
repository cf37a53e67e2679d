import { createTestState } from '../../../test/villages';
import { getItem } from '../catalog/catalog';
import { GAME_IDS } from '../catalog/gameIds';
import { countCopies, createCopy, getLevel, getStructures } from '../village/structures';
import { countWorkers } from '../workers/workers';
import { createManualState } from './manualSetup';
import { setCopyLevel, setWallCounts } from './setLevels';

describe('setCopyLevel', () => {
  const state = createTestState({
    buildings: [
      { data: GAME_IDS.cannon, lvl: 9, cnt: 3 },
      { data: GAME_IDS.mortar, lvl: 5, timer: 60 },
    ],
  });

  it('changes one of several equal copies', () => {
    const edited = setCopyLevel(state, createCopy(GAME_IDS.cannon, 9), 11);

    expect(getStructures(edited, GAME_IDS.cannon)).toMatchObject([
      { level: 9, count: 2 },
      { level: 11, count: 1 },
    ]);
  });

  it('leaves no trace of a mistyped Town Hall level once it is corrected', () => {
    const original = createManualState({ townHall: 9, builderHall: 0, builderCount: 5 });
    const mistyped = setCopyLevel(original, createCopy(GAME_IDS.townHall, 9), 19);

    expect(setCopyLevel(mistyped, createCopy(GAME_IDS.townHall, 19), 9)).toEqual(original);
  });

  it('records a gear-up that the village already has', () => {
    const edited = setCopyLevel(state, createCopy(GAME_IDS.cannon, 9), 9, true);

    expect(getStructures(edited, GAME_IDS.cannon)).toMatchObject([
      { count: 2 },
      { gearedUp: true, count: 1 },
    ]);
  });

  it('refuses a level above the hall limit', () => {
    expect(() => setCopyLevel(state, createCopy(GAME_IDS.cannon, 9), 21)).toThrow(
      'can’t be level 21',
    );
  });

  it('refuses a copy that is upgrading', () => {
    expect(() => setCopyLevel(state, createCopy(GAME_IDS.mortar, 5), 6)).toThrow(
      'Finish or cancel',
    );
  });
});

describe('setWallCounts', () => {
  const state = createTestState({
    townHall: 19,
    buildings: [{ data: GAME_IDS.wall, lvl: 9, cnt: 30 }],
  });
  const wall = getItem(GAME_IDS.wall);

  it('replaces the counts of every level', () => {
    expect(
      getStructures(setWallCounts(state, wall, [{ level: 19, count: 350 }]), wall.gameId),
    ).toMatchObject([{ level: 19, count: 350 }]);
  });

  it.each([
    [19, 351, 'this hall allows 350'],
    [20, 151, 'Only 150 walls'],
  ])('refuses level %i with %i pieces', (level, count, expectedCause) => {
    expect(() => setWallCounts(state, wall, [{ level, count }])).toThrow(expectedCause);
  });
});

describe('createManualState', () => {
  it('starts from the maximum of the previous hall', () => {
    expect(
      getLevel(
        createManualState({ townHall: 13, builderHall: 0, builderCount: 5 }),
        GAME_IDS.barbarianKing,
      ),
    ).toBe(65);
  });

  it.each([
    [1, 2],
    [12, 6],
  ])('gives Town Hall %i the chosen %i builders', (townHall, builderCount) => {
    expect(
      countWorkers(createManualState({ townHall, builderHall: 1, builderCount }), 'builder'),
    ).toBe(builderCount);
  });

  it('has no Eagle Artillery at Town Hall 17', () => {
    expect(
      countCopies(
        createManualState({ townHall: 17, builderHall: 0, builderCount: 5 }),
        GAME_IDS.eagleArtillery,
      ),
    ).toBe(0);
  });
});
