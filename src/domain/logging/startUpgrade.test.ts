import {
  createNearlyMaxedState,
  createTestState,
  DAY_MS,
  HOUR_MS,
  NOW,
} from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { createDefaultContext } from '../planner/planningContext';
import { countCopies, getLevel, getStructures } from '../village/structures';
import { getWorkerKey } from '../workers/workers';
import { cancelUpgrade, finishUpgrade } from './editTimer';
import { findAvailableWorker, startUpgrade } from './startUpgrade';

const BUILDER = { workerType: 'builder', workerIndex: 0, isGoblin: false };
const twoCannons = createTestState({
  townHall: 16,
  builderCount: 1,
  buildings: [{ data: GAME_IDS.cannon, lvl: 21, cnt: 2 }],
});

function startLevel(state, gameId, level, settings = {}) {
  return startUpgrade(
    createDefaultContext(state, NOW, settings),
    `${gameId}-level-${level}`,
    BUILDER,
  );
}

describe('startUpgrade', () => {
  it('runs for the discounted time', () => {
    const state = createNearlyMaxedState({ townHall: 19, levels: { [GAME_IDS.airDefense]: 16 } });

    const { timers } = startLevel(state, GAME_IDS.airDefense, 17, {
      goldPass: true,
      goldPassPct: 20,
    });

    expect(timers).toMatchObject([{ endsAt: NOW + 11 * DAY_MS + 4 * HOUR_MS }]);
  });

  it('consumes the inputs of a merge at its start', () => {
    expect(countCopies(startLevel(twoCannons, GAME_IDS.ricochetCannon, 1), GAME_IDS.cannon)).toBe(
      0,
    );
  });

  it('completes one wall piece at once', () => {
    const state = startLevel(
      createTestState({ buildings: [{ data: GAME_IDS.wall, lvl: 9, cnt: 3 }] }),
      GAME_IDS.wall,
      10,
    );

    expect(getStructures(state, GAME_IDS.wall)).toMatchObject([
      { level: 9, count: 2 },
      { level: 10, count: 1 },
    ]);
  });

  it('starts a module that the last export did not list', () => {
    const started = startLevel(createNearlyMaxedState({ townHall: 19 }), 102000042, 2);

    expect(
      getStructures(finishUpgrade(started, getWorkerKey(BUILDER), NOW), 102000042),
    ).toMatchObject([{ level: 2, count: 1 }]);
  });

  it('refuses a locked upgrade with its reason', () => {
    expect(() => startLevel(twoCannons, GAME_IDS.multiArcherTower, 1)).toThrow(
      'Needs 2 × Archer Tower 21 to merge',
    );
  });

  it('refuses a busy worker', () => {
    const busy = startLevel(twoCannons, GAME_IDS.mortar, 1);

    expect(() => startLevel(busy, GAME_IDS.mortar, 1)).toThrow('Builder 1 is already busy.');
  });

  it('offers the Goblin Builder when every builder is busy', () => {
    expect(
      findAvailableWorker(startLevel(twoCannons, GAME_IDS.mortar, 1), 'builder').isGoblin,
    ).toBe(true);
  });
});

describe('finishUpgrade and cancelUpgrade', () => {
  const merging = startLevel(twoCannons, GAME_IDS.ricochetCannon, 1);

  it('adds the level when finished early', () => {
    expect(
      getLevel(finishUpgrade(merging, getWorkerKey(BUILDER), NOW), GAME_IDS.ricochetCannon),
    ).toBe(1);
  });

  it('returns the inputs of a cancelled merge', () => {
    expect(cancelUpgrade(merging, getWorkerKey(BUILDER), NOW)).toEqual(twoCannons);
  });
});
