import {
  createExportText,
  createTestState,
  NOW,
  parseExportText,
  SECOND_MS,
} from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { describeTarget, getTimerTarget } from '../planner/upgradeLabels';
import { countCopies, getLevel } from '../village/structures';
import { listFreeWorkers } from '../workers/workers';

const LONGSHOT_ID = 107000000;
const MODULE_ID = 102000042;
const PAST_MODULE_ID = 102000015;

function createStationRow(modules) {
  return { data: GAME_IDS.craftingStation, types: [{ data: 103000014, modules }] };
}

function describeTimers(state) {
  return state.timers.map((timer) => describeTarget(getTimerTarget(timer)));
}

describe('convertExport', () => {
  it('sums grouped, ungrouped and running copies', () => {
    const state = createTestState({
      buildings: [
        { data: GAME_IDS.cannon, lvl: 5, timer: 60 },
        { data: GAME_IDS.cannon, lvl: 7, gear_up: 1 },
        { data: GAME_IDS.cannon, lvl: 5, cnt: 3 },
      ],
    });

    expect(countCopies(state, GAME_IDS.cannon)).toBe(5);
  });

  it('fault 1: gives a guardian upgrade a builder', () => {
    const state = createTestState({ guardians: [{ data: LONGSHOT_ID, lvl: 1, timer: 600 }] });

    expect(state.timers).toMatchObject([{ gameId: LONGSHOT_ID, workerType: 'builder' }]);
  });

  it('fault 1: keeps a timer in an unknown section', () => {
    const villageExport = parseExportText(
      createExportText({ statues: [7, { data: 200000001, lvl: 2, timer: 600 }] }),
    );

    expect(villageExport).toMatchObject({
      unknownIds: [200000001],
      state: { timers: [{ gameId: 200000001 }] },
    });
  });

  it('fault 2: reads the modules nested in the Crafting Station', () => {
    const state = createTestState({ buildings: [createStationRow([{ data: MODULE_ID, lvl: 4 }])] });

    expect(getLevel(state, MODULE_ID)).toBe(4);
  });

  it('fault 3: names a running module of a past season', () => {
    const state = createTestState({
      buildings: [createStationRow([{ data: PAST_MODULE_ID, lvl: 4, timer: 60 }])],
    });

    expect(describeTimers(state)).toEqual(['Light Beam Module 1 to 5']);
  });

  it('fault 3: lets a module of no known season occupy a builder', () => {
    const state = createTestState({
      builderCount: 2,
      buildings: [createStationRow([{ data: 102000999, lvl: 1, timer: 60 }])],
    });

    expect(listFreeWorkers(state, 'builder')).toHaveLength(1);
  });

  it('fault 4: reads a helper without a cooldown beside one with a cooldown', () => {
    const state = createTestState({
      helpers: [
        { data: 93000003, lvl: 1 },
        { data: GAME_IDS.labAssistant, lvl: 2, helper_cooldown: 500 },
      ],
    });

    expect(state.cooldowns).toEqual([
      { gameId: GAME_IDS.labAssistant, endsAt: NOW + 500 * SECOND_MS },
    ]);
  });

  it.each([
    [1, 'X-Bow supercharge 2'],
    [0, 'X-Bow supercharge 1'],
  ])(
    'fault 18: reads a timer beside supercharge %i as the next charge',
    (supercharge, expectedLabel) => {
      const state = createTestState({
        buildings: [{ data: GAME_IDS.xBow, lvl: 13, timer: 600, supercharge }],
      });

      expect(describeTimers(state)).toEqual([expectedLabel]);
    },
  );

  it.each([
    [Date.UTC(2026, 5, 1), 'weapon'],
    [NOW, 'level'],
  ])('reads a Town Hall 17 timer exported at %i as a %s upgrade', (exportedAt, expectedKind) => {
    const text = createExportText({ exportedAt, townHall: 17 }).replace(
      '"lvl":17',
      '"lvl":17,"weapon":2,"timer":600',
    );

    expect(parseExportText(text).state.timers[0].kind).toBe(expectedKind);
  });

  it('lists and skips an unknown id', () => {
    const { unknownIds, state } = parseExportText(
      createExportText({ units: [{ data: 4000999, lvl: 3 }] }),
    );

    expect(unknownIds).toEqual([4000999]);
    expect(countCopies(state, 4000999)).toBe(0);
  });

  it('does not report cosmetic ids', () => {
    const text = createExportText({
      obstacles: [{ data: 8000999, cnt: 1, timer: 5 }],
      skins: [52000999],
    });

    expect(parseExportText(text).unknownIds).toEqual([]);
  });

  it('renumbers equipment of the August 2025 format', () => {
    expect(getLevel(createTestState({ equipment: [{ data: 106000010, lvl: 9 }] }), 90000010)).toBe(
      9,
    );
  });

  it('keeps a level above the catalog maximum', () => {
    expect(
      getLevel(
        createTestState({ heroes: [{ data: GAME_IDS.barbarianKing, lvl: 200 }] }),
        GAME_IDS.barbarianKing,
      ),
    ).toBe(200);
  });
});
