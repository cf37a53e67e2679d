import fc from 'fast-check';
import { villageStateArbitrary } from '../../../test/arbitraries';
import { createNearlyMaxedState, createTestState, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { createManualState } from '../logging/manualSetup';
import { createDefaultContext } from './planningContext';
import { describeTarget, getUpgradeTarget } from './upgradeLabels';
import { getUpgradeQueues } from './upgradeQueues';

function getQueues(state, overrides = {}) {
  return getUpgradeQueues({ ...createDefaultContext(state, NOW), ...overrides });
}

function listLabels(rows) {
  return rows.map((row) => describeTarget(getUpgradeTarget(row.upgrade)));
}

function listItemRows(state, gameId, kind = 'level') {
  return Object.values(getQueues(state))
    .flatMap((queue) => [...queue.rows, ...queue.wallRows, ...queue.lockedRows])
    .filter(({ upgrade }) => upgrade.item.gameId === gameId && upgrade.kind === kind);
}

describe('queue order', () => {
  const newHall = createManualState({ townHall: 13, builderHall: 0, builderCount: 5 });

  it('sorts by weight descending, then by cost ascending', () => {
    fc.assert(
      fc.property(villageStateArbitrary, (state) => {
        const keys = getQueues(state).builder.rows.map((row) => [row.weight, row.price.cost]);

        expect(keys).toEqual(
          [...keys].sort((first, second) => second[0] - first[0] || first[1] - second[1]),
        );
      }),
      { seed: 4, numRuns: 15 },
    );
  });

  it.each([
    ['farming', 'resource'],
    ['war', 'hero'],
    ['trophy', 'defense'],
    ['balanced', 'army'],
  ])('starts the %s playstyle with a %s upgrade', (playstyle, expectedGroup) => {
    const state = createNearlyMaxedState({
      levels: {
        [GAME_IDS.goldMine]: 9,
        [GAME_IDS.archerQueen]: 50,
        [GAME_IDS.xBow]: 4,
        [GAME_IDS.armyCamp]: 9,
      },
    });

    expect(getQueues(state, { playstyle }).builder.rows[0].upgrade.item.group).toBe(expectedGroup);
  });

  it('lets the weight that the player set override the playstyle', () => {
    const priorities = [{ category: 'builder', gameId: GAME_IDS.cannon, weight: 10 }];

    expect(getQueues(newHall, { priorities }).builder.rows[0].upgrade.item.name).toBe('Cannon');
  });

  it('ranks the Town Hall last', () => {
    const state = createNearlyMaxedState({ levels: { [GAME_IDS.goldMine]: 1 } });

    expect(listLabels(getQueues(state).builder.rows)).toEqual([
      'Gold Mine to 2',
      'Town Hall to 13',
    ]);
  });

  it('gives identical copies one row', () => {
    expect(listItemRows(newHall, GAME_IDS.cannon)).toMatchObject([{ count: 7 }]);
  });
});

describe('queue contents', () => {
  it('offers an unbuilt building', () => {
    expect(listLabels(getQueues(createTestState({ townHall: 4 })).builder.rows)).toContain(
      'Air Defense build',
    );
  });

  it('never offers a hut that costs Gems', () => {
    expect(listItemRows(createTestState({ builderCount: 2 }), GAME_IDS.buildersHut)).toEqual([]);
  });

  it('does not offer a copy that is upgrading', () => {
    const state = createTestState({
      heroes: [{ data: GAME_IDS.barbarianKing, lvl: 5, timer: 60 }],
    });

    expect(listItemRows(state, GAME_IDS.barbarianKing)).toEqual([]);
  });

  it('prices a Builder Base Army Camp by its copy number', () => {
    const state = createTestState({
      buildings2: [
        { data: GAME_IDS.builderHall, lvl: 4 },
        { data: 1000042, lvl: 1, cnt: 2 },
      ],
    });

    expect(listItemRows(state, 1000042)).toMatchObject([{ count: 1, price: { cost: 180_000 } }]);
  });

  it('warns about a cost above the storage capacity without locking the upgrade', () => {
    const state = createTestState({
      townHall: 19,
      buildings: [{ data: GAME_IDS.airDefense, lvl: 16, cnt: 5 }],
    });

    expect(listItemRows(state, GAME_IDS.airDefense)).toMatchObject([
      { exceedsStorage: true, lockReason: null },
    ]);
  });

  it.each(['cannon', 'archerTower', 'scattershot', 'eagleArtillery'])(
    'fault 17: does not offer a merged %s again',
    (name) => {
      const state = createTestState({
        townHall: 19,
        buildings: [
          { data: GAME_IDS.ricochetCannon, lvl: 1, cnt: 3 },
          { data: GAME_IDS.multiArcherTower, lvl: 1, cnt: 3 },
          { data: GAME_IDS.multiGearTower, lvl: 1 },
          { data: GAME_IDS.firecrackerTower, lvl: 1 },
          { data: GAME_IDS.firecrackerTower, lvl: 0, timer: 600 },
        ],
      });

      expect(listItemRows(state, GAME_IDS[name])).toEqual([]);
    },
  );

  it('fault 20: offers level 20 to no more than 150 walls', () => {
    const state = createTestState({
      townHall: 19,
      buildings: [
        { data: GAME_IDS.wall, lvl: 19, cnt: 210 },
        { data: GAME_IDS.wall, lvl: 20, cnt: 140 },
      ],
    });

    expect(listItemRows(state, GAME_IDS.wall)).toMatchObject([{ count: 10 }]);
  });

  it('fault 21: offers no event or super unit', () => {
    const { lab } = getQueues(createTestState({ townHall: 19 }));

    expect([...lab.rows, ...lab.lockedRows].filter((row) => row.upgrade.item.temporary)).toEqual(
      [],
    );
  });

  it('fault 22: does not rank an unknown unit as free', () => {
    expect(listItemRows(createTestState({ units: [{ data: 4000999, lvl: 1 }] }), 4000999)).toEqual(
      [],
    );
  });

  it('fault 22: prices the permanent Meteor Golem and not its event namesake', () => {
    const [row] = listItemRows(
      createTestState({ townHall: 18, units: [{ data: 4000177, lvl: 1 }] }),
      4000177,
    );

    expect(row.price.cost).toBeGreaterThan(1_000_000);
  });

  it('offers only as many merges as the idle inputs allow', () => {
    const state = createTestState({
      townHall: 16,
      buildings: [{ data: GAME_IDS.cannon, lvl: 21, cnt: 3 }],
    });

    expect(listItemRows(state, GAME_IDS.ricochetCannon)).toMatchObject([
      { count: 1, lockReason: null },
    ]);
  });

  it('queues a gear-up for the Builder Base', () => {
    const state = createTestState({
      buildings: [{ data: GAME_IDS.cannon, lvl: 7 }],
      buildings2: [
        { data: GAME_IDS.builderHall, lvl: 4 },
        { data: GAME_IDS.doubleCannon, lvl: 4 },
      ],
    });

    expect(listLabels(getQueues(state).builderBase.rows)).toContain('Cannon gear-up');
  });
});
