import { createTestState, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { calculateFinishTime } from '../workers/finishTime';
import { logBoost } from './logBoost';

describe('logBoost', () => {
  const boosted = createTestState({
    buildings: [{ data: GAME_IDS.cannon, lvl: 9, timer: 40 * 3600 }],
    boosts: { builder_boost: 3600 },
  });

  it('fault 10: extends a running potion', () => {
    expect(logBoost(boosted, 'builderPotion', 1, NOW + 60_000).boosts).toEqual([
      { key: 'builderPotion', startsAt: NOW, endsAt: NOW + 2 * HOUR_MS },
    ]);
  });

  it('keeps the time that an ended potion saved', () => {
    const state = logBoost(boosted, 'builderPotion', 1, NOW + 5 * HOUR_MS);

    expect(calculateFinishTime(state, state.timers[0])).toBe(NOW + 22 * HOUR_MS);
  });
});
