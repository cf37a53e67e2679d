import { createNearlyMaxedState, HOUR_MS, NOW, PLAYER_TAG } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { startUpgrade } from '../logging/startUpgrade';
import { createDefaultContext, createPlanningContext } from '../planner/planningContext';
import { DEFAULT_SETTINGS } from '../village/settings';
import { createVillageRecord } from '../village/villageRecord';
import { listWorkerNotifications } from './workerNotifications';

/** A Town Hall 10, where Cannons reach level 13, whose only builder upgrades its last Cannon. */
function listCannonNotifications({
  level = 10,
  isGoblin = false,
  kind = 'builderFree',
  settings = {},
} = {}) {
  const idle = createNearlyMaxedState({
    townHall: 10,
    builderCount: 1,
    levels: { [GAME_IDS.cannon]: level },
  });
  const worker = { workerType: 'builder', workerIndex: 0, isGoblin: false };
  const state = startUpgrade(
    createDefaultContext(idle, NOW),
    `${GAME_IDS.cannon}-level-${level + 1}`,
    worker,
  );
  const record = {
    ...createVillageRecord({
      id: 'north',
      playerTag: PLAYER_TAG,
      name: 'Northwatch',
      createdAt: NOW,
    }),
    state: { ...state, timers: [{ ...state.timers[0], isGoblin }] },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    reminders: [{ id: kind, kind, time: null, enabled: true }],
  };
  return listWorkerNotifications(record, createPlanningContext(record, NOW));
}

describe('listWorkerNotifications', () => {
  it('names the village, what finished and what to start next', () => {
    expect(listCannonNotifications()).toMatchObject([
      {
        villageId: 'north',
        title: 'Northwatch: Builder 1 is free',
        body: 'Cannon to 11 finished. Up next: Cannon to 12 for 600K Gold.',
        firesAt: NOW + 4.5 * HOUR_MS,
      },
    ]);
  });

  it('adds the planned start when the next upgrade waits for a check-in', () => {
    const [{ body }] = listCannonNotifications({
      settings: { availability: { type: 'checkIns', minutes: [480] } },
    });

    expect(body).toMatch(/for 600K Gold \(Tomorrow 8:00\sAM\)\.$/);
  });

  it('names the next Town Hall when the schedule has nothing left', () => {
    expect(listCannonNotifications({ level: 12 })[0].body).toBe(
      'Cannon to 13 finished. Up next: Town Hall to 11 for 4M Gold.',
    );
  });

  it('does not call a Goblin free', () => {
    expect(listCannonNotifications({ isGoblin: true })).toMatchObject([
      { title: 'Northwatch: Goblin Builder is done', body: 'Cannon to 11 finished.' },
    ]);
  });

  it('skips a job that no reminder covers', () => {
    expect(listCannonNotifications({ kind: 'labFree' })).toEqual([]);
  });
});
