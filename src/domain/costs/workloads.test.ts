import { createNearlyMaxedState, DAY_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { setCopyLevel } from '../logging/setLevels';
import { startUpgrade } from '../logging/startUpgrade';
import { createDefaultContext } from '../planner/planningContext';
import { createCopy } from '../village/structures';
import { listWorkloads } from './workloads';

const X_BOW_5_SECONDS = 259_200;
const X_BOW_6_SECONDS = 280_800;

describe('listWorkloads', () => {
  it('shares the upgrades of different copies among the builders', () => {
    let state = createNearlyMaxedState({ builderCount: 2 });
    for (let index = 0; index < 4; index++) {
      state = setCopyLevel(state, createCopy(GAME_IDS.xBow, 6), 5);
    }

    expect(listWorkloads(createDefaultContext(state, NOW), 'home')).toEqual([
      { workerType: 'builder', workerCount: 2, levelCount: 4, seconds: 2 * X_BOW_6_SECONDS },
    ]);
  });

  it('does not share the levels of one copy', () => {
    const state = createNearlyMaxedState({ levels: { [GAME_IDS.xBow]: 4 } });

    expect(listWorkloads(createDefaultContext(state, NOW), 'home')).toMatchObject([
      { seconds: X_BOW_5_SECONDS + X_BOW_6_SECONDS },
    ]);
  });

  it('includes the time left on a running upgrade', () => {
    const idle = createNearlyMaxedState({ levels: { [GAME_IDS.xBow]: 5 } });
    const worker = { workerType: 'builder', workerIndex: 0, isGoblin: false };
    const state = startUpgrade(createDefaultContext(idle, NOW), `${GAME_IDS.xBow}-level-6`, worker);

    expect(listWorkloads(createDefaultContext(state, NOW + DAY_MS), 'home')).toMatchObject([
      { levelCount: 0, seconds: X_BOW_6_SECONDS - 86_400 },
    ]);
  });
});
