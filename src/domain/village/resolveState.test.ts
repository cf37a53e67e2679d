import {
  createExportText,
  createTestState,
  HOUR_MS,
  NOW,
  parseExportText,
} from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { resolveState } from './resolveState';
import { countCopies, getLevel, getStructures } from './structures';

function resolveAfterAnHour(buildings) {
  return resolveState(createTestState({ buildings }), NOW + HOUR_MS);
}

describe('resolveState', () => {
  it('fault 12: counts a timer from the export time, not the import time', () => {
    const state = createTestState({
      exportedAt: NOW - 5 * HOUR_MS,
      buildings: [{ data: GAME_IDS.cannon, lvl: 5, timer: 3600 }],
    });

    expect(getLevel(resolveState(state, NOW), GAME_IDS.cannon)).toBe(6);
  });

  it('keeps the level while the timer runs', () => {
    expect(
      getLevel(
        resolveAfterAnHour([{ data: GAME_IDS.cannon, lvl: 5, timer: 3601 }]),
        GAME_IDS.cannon,
      ),
    ).toBe(5);
  });

  it('fault 13: completes a gear-up without adding a level', () => {
    const state = resolveAfterAnHour([
      { data: GAME_IDS.archerTower, lvl: 15, timer: 60, gear_up: 0 },
    ]);

    expect(getStructures(state, GAME_IDS.archerTower)).toMatchObject([
      { level: 15, gearedUp: true },
    ]);
  });

  it('fault 18: completes a supercharge without adding a level', () => {
    const state = resolveAfterAnHour([{ data: GAME_IDS.xBow, lvl: 13, timer: 60, supercharge: 1 }]);

    expect(getStructures(state, GAME_IDS.xBow)).toMatchObject([{ level: 13, superchargeLevel: 2 }]);
  });

  it('grants the troop that a finished Barracks level unlocks', () => {
    expect(
      getLevel(
        resolveAfterAnHour([{ data: GAME_IDS.barracks, lvl: 8, timer: 60 }]),
        GAME_IDS.dragon,
      ),
    ).toBe(1);
  });

  it('merges the Eagle Artillery when Town Hall 17 completes', () => {
    const text = createExportText({
      townHall: 16,
      buildings: [{ data: GAME_IDS.eagleArtillery, lvl: 7 }],
    }).replace('"lvl":16', '"lvl":16,"timer":60');

    expect(
      countCopies(
        resolveState(parseExportText(text).state, NOW + HOUR_MS),
        GAME_IDS.eagleArtillery,
      ),
    ).toBe(0);
  });

  it('shows an ended timer as running again when the clock is set back', () => {
    const state = createTestState({ buildings: [{ data: GAME_IDS.cannon, lvl: 5, timer: 60 }] });
    resolveState(state, NOW + HOUR_MS);

    expect(resolveState(state, NOW - HOUR_MS).timers).toHaveLength(1);
  });
});
