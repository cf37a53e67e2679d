import fc from 'fast-check';
import { generateVillage } from '../../../dev/samples/generateVillage';
import { createRandom } from '../../../dev/samples/random';
import { startRandomUpgrades } from '../../../dev/samples/simulatePlayer';
import { createNearlyMaxedState, createTestState, DAY_MS, NOW } from '../../../test/villages';
import { createRange } from '../../utils/collections';
import { formatPercent } from '../../utils/formatNumber';
import { GAME_IDS } from '../catalog/gameIds';
import { BASES } from '../catalog/types';
import { resolveState } from '../village/resolveState';
import { calculateBaseProgress, sumProgress } from './baseProgress';
import { listUncountedProgress } from './uncountedProgress';

function getItemProgress(state, gameId) {
  return calculateBaseProgress(state, 'home')
    .areas.flatMap((area) => area.items)
    .find(({ item }) => item.gameId === gameId);
}

describe('calculateBaseProgress', () => {
  it.each(createRange(19).map((index) => index + 1))(
    'is 100 for a maxed Town Hall %i',
    (townHall) => {
      expect(calculateBaseProgress(createNearlyMaxedState({ townHall }), 'home').percent).toBe(100);
    },
  );

  it('is 0 for a base without data', () => {
    expect(calculateBaseProgress(createTestState(), 'builder')).toEqual({ percent: 0, areas: [] });
  });

  it('counts unbuilt copies and running upgrades as remaining', () => {
    // Town Hall 9 allows five Cannons of level 11.
    const state = createTestState({
      townHall: 9,
      buildings: [{ data: GAME_IDS.cannon, lvl: 10, timer: 60 }],
    });

    expect(getItemProgress(state, GAME_IDS.cannon)).toMatchObject({
      completedLevelCount: 10,
      remainingLevelCount: 45,
    });
  });

  it('counts merged inputs as completed', () => {
    const state = createNearlyMaxedState({ townHall: 17 });

    expect(getItemProgress(state, GAME_IDS.cannon)).toMatchObject({
      completedLevelCount: 7 * 21,
      remainingLevelCount: 0,
    });
  });

  it('counts a level above the maximum as the maximum', () => {
    const state = createTestState({
      townHall: 9,
      buildings: [{ data: GAME_IDS.cannon, lvl: 40, cnt: 5 }],
    });

    expect(getItemProgress(state, GAME_IDS.cannon)).toMatchObject({
      completedLevelCount: 55,
      percent: 100,
    });
  });

  it('weighs each of the seven areas of Town Hall 12 equally', () => {
    const maxed = createNearlyMaxedState();
    const state = {
      ...maxed,
      structures: maxed.structures.filter(({ gameId }) => gameId !== GAME_IDS.wall),
    };

    expect(calculateBaseProgress(state, 'home').percent).toBeCloseTo(600 / 7);
  });

  it('shows 99% with one wall level left', () => {
    const state = createNearlyMaxedState({ townHall: 19, levels: { [GAME_IDS.wall]: 19 } });

    expect(formatPercent(calculateBaseProgress(state, 'home').percent)).toBe('99%');
  });

  it('never falls, and keeps its total of levels, as upgrades finish', () => {
    fc.assert(
      fc.property(fc.integer({ min: 6, max: 19 }), fc.nat(9999), (townHall, seed) => {
        const before = generateVillage({
          townHall,
          builderHall: 8,
          builderCount: 5,
          deficit: 0.4,
          seed,
        });
        const after = resolveState(
          startRandomUpgrades(before, NOW, createRandom(seed)),
          NOW + 30 * DAY_MS,
        );

        for (const base of BASES) {
          const [first, second] = [before, after].map((state) =>
            sumProgress(calculateBaseProgress(state, base).areas),
          );
          expect(second.completedLevelCount).toBeGreaterThanOrEqual(first.completedLevelCount);
          expect(second.completedLevelCount + second.remainingLevelCount).toBe(
            first.completedLevelCount + first.remainingLevelCount,
          );
        }
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('listUncountedProgress', () => {
  it('measures two charges for each Mortar', () => {
    const mortar = { data: GAME_IDS.mortar, lvl: 18 };
    const state = createTestState({
      townHall: 18,
      buildings: [
        { ...mortar, supercharge: 2 },
        { ...mortar, cnt: 3 },
      ],
    });

    expect(listUncountedProgress(state, NOW)).toMatchObject([
      { group: 'supercharges', percent: 25 },
    ]);
  });

  it('lists crafted defenses only during a season', () => {
    const state = createNearlyMaxedState();
    const listGroups = (now) => listUncountedProgress(state, now).map(({ group }) => group);

    expect(listGroups(NOW)).toEqual(['equipment', 'crafted']);
    expect(listGroups(NOW + 365 * DAY_MS)).toEqual(['equipment']);
  });
});
