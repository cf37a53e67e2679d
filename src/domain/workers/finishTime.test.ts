import fc from 'fast-check';
import { createTestState, NOW, SECOND_MS } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { calculateFinishTime, calculateRemainingWorkMs } from './finishTime';

const PUSH_TRAP_ID = 12000011;
const RAGED_BARBARIAN_ID = 4000031;

function getFinishSeconds(options) {
  const state = createTestState(options);
  return (calculateFinishTime(state, state.timers[0]) - NOW) / SECOND_MS;
}

function createKingRows(fields) {
  return [{ data: GAME_IDS.barbarianKing, lvl: 40, ...fields }];
}

function createApprenticeRows(fields) {
  return [{ data: GAME_IDS.buildersApprentice, lvl: 8, ...fields }];
}

describe('calculateFinishTime', () => {
  it('fault 8: runs research at 24× during a Research Potion', () => {
    expect(
      getFinishSeconds({
        units: [{ data: GAME_IDS.dragon, lvl: 3, timer: 100_000 }],
        boosts: { lab_boost: 3600 },
      }),
    ).toBe(100_000 - 23 * 3600);
  });

  it('fault 8: runs a pet at 24× during a Pet Potion', () => {
    expect(
      getFinishSeconds({
        pets: [{ data: GAME_IDS.lassi, lvl: 3, timer: 2400 }],
        boosts: { pet_boost: 3600 },
      }),
    ).toBe(100);
  });

  it('does not apply a Research Potion to a pet', () => {
    expect(
      getFinishSeconds({
        pets: [{ data: GAME_IDS.lassi, lvl: 3, timer: 2400 }],
        boosts: { lab_boost: 3600 },
      }),
    ).toBe(2400);
  });

  it.each([
    ['traps2', PUSH_TRAP_ID],
    ['units2', RAGED_BARBARIAN_ID],
  ])('fault 9: runs %s at 10× during a Clock Tower boost', (section, data) => {
    expect(
      getFinishSeconds({
        [section]: [{ data, lvl: 3, timer: 40_000 }],
        boosts: { clocktower_boost: 1500 },
      }),
    ).toBe(40_000 - 9 * 1500);
  });

  it('fault 9: takes no speed from the Clock Tower cooldown', () => {
    expect(
      getFinishSeconds({
        traps2: [{ data: PUSH_TRAP_ID, lvl: 3, timer: 40_000 }],
        boosts: { clocktower_cooldown: 70_000 },
      }),
    ).toBe(40_000);
  });

  it('fault 10: keeps stacked Builder Potions at 10×', () => {
    expect(
      getFinishSeconds({
        heroes: createKingRows({ timer: 50_001 }),
        boosts: { builder_boost: 7200 },
      }),
    ).toBe(5001);
  });

  it('fault 11: adds a Builder Bite to a potion for 11×', () => {
    const boosts = { builder_boost: 7000, builder_consumable: 3000 };

    expect(
      getFinishSeconds({ heroes: createKingRows({ timer: 11 * 3000 + 10 * 500 }), boosts }),
    ).toBe(3500);
  });

  it.each([
    [{ builder_boost: 1000 }, 11_000],
    [{ clocktower_boost: 1000 }, 20_000],
  ])('speeds up a gear-up under %j to %i seconds', (boosts, expectedSeconds) => {
    expect(
      getFinishSeconds({
        buildings: [{ data: GAME_IDS.cannon, lvl: 9, timer: 20_000, gear_up: 0 }],
        boosts,
      }),
    ).toBe(expectedSeconds);
  });

  it('adds a level 8 helper to a potion for 18×', () => {
    expect(
      getFinishSeconds({
        heroes: createKingRows({ timer: 18_000, helper_timer: 3000 }),
        helpers: createApprenticeRows(),
        boosts: { builder_boost: 3600 },
      }),
    ).toBe(1000);
  });

  it('repeats a recurrent helper every 24 hours from the end of its cooldown', () => {
    const finishSeconds = getFinishSeconds({
      heroes: createKingRows({
        timer: 10_000 + 86_400 + 8 * 3600 + 9 * 100,
        helper_recurrent: true,
      }),
      helpers: createApprenticeRows({ helper_cooldown: 10_000 }),
    });

    expect(finishSeconds).toBe(10_000 + 86_400 + 100);
  });

  it('ignores helper fields on a guardian', () => {
    expect(
      getFinishSeconds({
        guardians: [{ data: 107000000, lvl: 1, timer: 200_000, helper_recurrent: true }],
        helpers: createApprenticeRows(),
      }),
    ).toBe(200_000);
  });

  it('is the first second at which no work remains', () => {
    const seconds = fc.integer({ min: 1, max: 20_000 });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1_500_000 }),
        seconds,
        seconds,
        seconds,
        (timer, potion, bite, cooldown) => {
          const state = createTestState({
            heroes: createKingRows({ timer, helper_recurrent: true }),
            helpers: createApprenticeRows({ helper_cooldown: cooldown }),
            boosts: { builder_boost: potion, builder_consumable: bite },
          });
          const finishesAt = calculateFinishTime(state, state.timers[0]);

          expect(calculateRemainingWorkMs(state, state.timers[0], finishesAt)).toBe(0);
          expect(
            calculateRemainingWorkMs(state, state.timers[0], finishesAt - SECOND_MS),
          ).toBeGreaterThan(0);
        },
      ),
      { seed: 3 },
    );
  });
});
