import fc from 'fast-check';
import { generateVillage } from '../../../dev/samples/generateVillage';
import { createRandom } from '../../../dev/samples/random';
import { startRandomUpgrades } from '../../../dev/samples/simulatePlayer';
import { createTestState, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { BOOST_KEYS } from '../catalog/types';
import { createSnapshot } from './snapshot';
import { decodeSnapshotBody, encodeSnapshotBody } from './snapshotCodec';
import { listAreaDifferences } from './snapshotComparison';

/** Every worker is busy, every boost runs, and copies differ in level, charge and gear-up. */
function createBusyState(townHall, deficitPct, seed) {
  const idle = generateVillage({
    townHall,
    builderHall: 10,
    builderCount: 6,
    deficit: deficitPct / 100,
    seed,
  });
  const { structures, timers } = startRandomUpgrades(idle, NOW, createRandom(seed));
  return {
    structures: structures.map((group, index) =>
      group.gameId === GAME_IDS.mortar
        ? { ...group, superchargeLevel: index % 3, gearedUp: index % 2 === 0 }
        : group,
    ),
    timers: timers.map((timer, index) =>
      index < 2 ? { ...timer, helperShiftAt: NOW, helperRepeatsAt: NOW + 23 * HOUR_MS } : timer,
    ),
    boosts: BOOST_KEYS.map((key) => ({ key, startsAt: NOW, endsAt: NOW + HOUR_MS })),
    cooldowns: [GAME_IDS.buildersApprentice, GAME_IDS.labAssistant, GAME_IDS.clockTower].map(
      (gameId) => ({ gameId, endsAt: NOW }),
    ),
  };
}

function createStateArbitrary(minTownHall) {
  return fc
    .tuple(fc.integer({ min: minTownHall, max: 19 }), fc.nat(70), fc.nat(9999))
    .map((values) => createBusyState(...values));
}

describe('the snapshot codec', () => {
  it('returns the state that was encoded', () => {
    fc.assert(
      fc.property(createStateArbitrary(10), (state) => {
        expect(decodeSnapshotBody(encodeSnapshotBody(state))).toEqual(state);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('encodes a Town Hall 19 in at most 5 KB', () => {
    fc.assert(
      fc.property(createStateArbitrary(19), (state) => {
        expect(Buffer.byteLength(encodeSnapshotBody(state))).toBeLessThanOrEqual(5000);
      }),
      { seed: 1, numRuns: 25, endOnFailure: true },
    );
  });

  it.each(['', '{}', '{"structures":[[1,-1]],"timers":[],"boosts":[],"cooldowns":[]}'])(
    'rejects the body %j',
    (body) => {
      expect(() => decodeSnapshotBody(body)).toThrow();
    },
  );
});

describe('createSnapshot', () => {
  it('counts a timer that has ended as its level', () => {
    const idle = createTestState();
    const hall = idle.structures.find(({ gameId }) => gameId === GAME_IDS.townHall);
    const { timers } = createTestState({
      buildings: [{ data: hall.gameId, lvl: hall.level, timer: 60 }],
    });
    const record = { village: { importUpdatedAt: NOW }, state: { ...idle, timers } };

    expect(
      createSnapshot(record, { id: 'a', takenAt: NOW + HOUR_MS, reason: 'manual' }).townHall,
    ).toBe(13);
  });
});

describe('listAreaDifferences', () => {
  it('sums the levels of each area, with the hall first and the Builder Base last', () => {
    const createState = (townHall, cannon, king, doubleCannon) =>
      createTestState({
        townHall,
        buildings: [{ data: GAME_IDS.cannon, lvl: cannon, cnt: 3 }],
        heroes: [{ data: GAME_IDS.barbarianKing, lvl: king }],
        buildings2: [{ data: GAME_IDS.doubleCannon, lvl: doubleCannon }],
      });

    const differences = listAreaDifferences(createState(11, 10, 40, 4), createState(12, 12, 39, 5));

    expect(
      differences.map(({ base, title, netLevelCount }) => [base, title, netLevelCount]),
    ).toEqual([
      ['home', 'Town Hall', 1],
      ['home', 'Heroes', -1],
      ['home', 'Defenses', 6],
      ['builder', 'Defenses', 1],
    ]);
  });
});
