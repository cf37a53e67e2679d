import { createTestState, DAY_MS, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { resolveState } from '../village/resolveState';
import { calculateFinishTime } from '../workers/finishTime';
import { listHelperStatuses } from '../workers/helperStatus';
import { getWorkerKey } from '../workers/workers';
import { assignHelper } from './assignHelper';

const state = createTestState({
  buildings: [
    { data: GAME_IDS.cannon, lvl: 9, timer: 40 * 3600 },
    { data: GAME_IDS.mortar, lvl: 5, timer: 40 * 3600 },
  ],
  pets: [{ data: GAME_IDS.lassi, lvl: 1, timer: 40 * 3600 }],
  helpers: [{ data: GAME_IDS.buildersApprentice, lvl: 4 }],
});
const [cannonKey, mortarKey, petKey] = state.timers.map(getWorkerKey);

function listBuilderFinishHours(assigned) {
  return assigned.timers
    .slice(0, 2)
    .map((timer) => (calculateFinishTime(assigned, timer) - NOW) / HOUR_MS);
}

describe('assignHelper', () => {
  it('saves the helper level in hours with one shift', () => {
    expect(listBuilderFinishHours(assignHelper(state, cannonKey, false, NOW))).toEqual([36, 40]);
  });

  it('saves the hours again on the next day with daily shifts', () => {
    expect(listBuilderFinishHours(assignHelper(state, cannonKey, true, NOW))).toEqual([32, 40]);
  });

  it('counts one shift when it is assigned twice', () => {
    const once = assignHelper(state, cannonKey, false, NOW);

    expect(listBuilderFinishHours(assignHelper(once, cannonKey, false, NOW + 60_000))).toEqual([
      36, 40,
    ]);
  });

  it('keeps the work already done when the helper moves to another job', () => {
    const onCannon = assignHelper(state, cannonKey, true, NOW);

    expect(
      listBuilderFinishHours(assignHelper(onCannon, mortarKey, true, NOW + 2 * HOUR_MS)),
    ).toEqual([36, 36]);
  });

  it('refuses a pet upgrade', () => {
    expect(() => assignHelper(state, petKey, false, NOW)).toThrow('No helper');
  });

  it.each([
    [0.5, 'working'],
    [2, 'cooldown'],
    [23, 'ready'],
  ])('reports the helper %f hours after one shift began as %s', (hours, expectedStatus) => {
    expect(
      listHelperStatuses(assignHelper(state, cannonKey, false, NOW), NOW + hours * HOUR_MS)[0]
        .status,
    ).toBe(expectedStatus);
  });

  it('keeps the cooldown of the last daily shift after the job has ended', () => {
    const now = NOW + 1.5 * DAY_MS;

    const [status] = listHelperStatuses(
      resolveState(assignHelper(state, cannonKey, true, NOW), now),
      now,
    );

    expect(status).toMatchObject({ status: 'cooldown', endsAt: NOW + 46 * HOUR_MS });
  });
});
