import fc from 'fast-check';
import { generateVillage } from '../../../dev/samples/generateVillage';
import { createRandom } from '../../../dev/samples/random';
import { startRandomUpgrades } from '../../../dev/samples/simulatePlayer';
import { measureLowerBoundGapPct } from '../../../scripts/bench/scheduleQuality';
import { validateSchedule } from '../../../scripts/validation/validateSchedule';
import { villageStateArbitrary } from '../../../test/arbitraries';
import { createNearlyMaxedState, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { BASES } from '../catalog/types';
import { createManualState } from '../logging/manualSetup';
import { createDefaultContext } from '../planner/planningContext';
import { describeTarget, getUpgradeTarget } from '../planner/upgradeLabels';
import { SCHEDULE_STRATEGIES } from '../village/settings';
import { DEFAULT_AVAILABILITIES } from './availabilityChoices';
import { getSchedule } from './buildSchedule';
import { listPlannedUpgrades } from './schedule';
import { calculateStrategySavings } from './strategySavings';

const settingsArbitrary = fc.record({
  scheduleStrategy: fc.constantFrom(...SCHEDULE_STRATEGIES),
  availability: fc.constantFrom(...Object.values(DEFAULT_AVAILABILITIES)),
});
const contextArbitrary = fc
  .tuple(villageStateArbitrary, settingsArbitrary)
  .map(([state, settings]) => createDefaultContext(state, NOW, settings));

/** Cannon 21 takes 36 hours. */
const oneCannonLeft = createNearlyMaxedState({ townHall: 15, levels: { [GAME_IDS.cannon]: 20 } });

function buildHomeSchedule(state, settings = {}) {
  return getSchedule(createDefaultContext(state, NOW, settings), 'home');
}

describe('getSchedule', () => {
  it('breaks no game rule and omits no upgrade in any village', () => {
    fc.assert(
      fc.property(contextArbitrary, (context) => {
        expect(
          BASES.flatMap((base) =>
            validateSchedule(context.state.structures, getSchedule(context, base)),
          ),
        ).toEqual([]);
      }),
      { seed: 6, numRuns: 30, endOnFailure: true },
    );
  });

  it.each([16, 17, 18, 19])(
    'schedules the merges of a new Town Hall %i within the rules',
    (townHall) => {
      const state = createManualState({ townHall, builderHall: 10, builderCount: 6 });

      expect(validateSchedule(state.structures, buildHomeSchedule(state))).toEqual([]);
    },
  );

  it('never ends later with Fastest than with My priorities', () => {
    fc.assert(
      fc.property(contextArbitrary, (context) => {
        const { totalMs, builderMs } = calculateStrategySavings(context, 'home');

        expect(Math.min(totalMs, builderMs)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 7, numRuns: 20, endOnFailure: true },
    );
  });

  it('ends within 4% of the lower bound when heroes and the Laboratory compete for builders', () => {
    const village = generateVillage({
      townHall: 11,
      builderHall: 10,
      builderCount: 6,
      deficit: 0.5,
      seed: 102,
    });
    const state = startRandomUpgrades(village, NOW, createRandom(102));

    expect(measureLowerBoundGapPct({ state, exportedAt: NOW })).toBeLessThan(4);
  });

  it('starts upgrades only at check-ins, also after daylight saving changes', () => {
    const state = createManualState({ townHall: 15, builderHall: 0, builderCount: 5 });

    const planned = listPlannedUpgrades(
      buildHomeSchedule(state, { availability: DEFAULT_AVAILABILITIES.checkIns }),
    );

    expect(
      new Set(planned.map(({ startsAt }) => new Date(startsAt).toTimeString().slice(0, 8))),
    ).toEqual(new Set(['08:00:00', '13:00:00', '21:00:00']));
  });

  it('fault 16: gives each hero upgrade a builder of its own', () => {
    const state = createNearlyMaxedState({
      builderCount: 1,
      levels: { [GAME_IDS.barbarianKing]: 64, [GAME_IDS.archerQueen]: 64 },
    });

    const [first, second] = listPlannedUpgrades(buildHomeSchedule(state));

    expect(second.startsAt).toBe(first.finishesAt);
  });

  it('starts research once its Laboratory is built', () => {
    const state = createNearlyMaxedState({
      townHall: 3,
      levels: { [GAME_IDS.laboratory]: 0, [GAME_IDS.barbarian]: 1 },
    });

    const [laboratory, research] = listPlannedUpgrades(buildHomeSchedule(state));

    expect(research.startsAt).toBe(laboratory.finishesAt);
  });

  it('blocks the merge that needs a gear-up the Builder Base cannot do yet', () => {
    const { blocked } = buildHomeSchedule(
      createManualState({ townHall: 17, builderHall: 0, builderCount: 5 }),
    );

    expect(blocked.map(({ upgrade }) => describeTarget(getUpgradeTarget(upgrade)))).toEqual(
      expect.arrayContaining(['Cannon gear-up', 'Multi-Gear Tower merge']),
    );
  });

  it('counts the wait for the next check-in as idle time', () => {
    expect(
      buildHomeSchedule(oneCannonLeft, { availability: DEFAULT_AVAILABILITIES.checkIns })
        .builderIdleMs,
    ).toBe(3 * HOUR_MS);
  });

  it('applies an event only to upgrades that start before its end', () => {
    const state = createNearlyMaxedState({ townHall: 15, levels: { [GAME_IDS.cannon]: 19 } });

    const planned = listPlannedUpgrades(
      buildHomeSchedule(state, { eventDiscountPct: 50, eventEndsAt: NOW + HOUR_MS }),
    );

    expect(planned.map(({ price, upgrade }) => price.cost / upgrade.cost)).toEqual([0.5, 1]);
  });
});
