import fc from 'fast-check';
import { villageStateArbitrary } from '../../../test/arbitraries';
import { createNearlyMaxedState, NOW } from '../../../test/villages';
import { GAME_IDS } from '../catalog/gameIds';
import { startUpgrade } from '../logging/startUpgrade';
import { SCHEDULE_STRATEGIES } from '../village/settings';
import { getWorkerKey, listWorkers } from '../workers/workers';
import { assignNextUpgrades } from './nextUpgrades';
import { createDefaultContext } from './planningContext';

function listNextUpgrades(options, settings = {}) {
  const context = createDefaultContext(createNearlyMaxedState(options), NOW, settings);
  return [...assignNextUpgrades(context).values()].map(({ row, note }) => [
    row.upgrade.item.name,
    note,
  ]);
}

describe('assignNextUpgrades', () => {
  it('gives a hero to only one of two free builders', () => {
    const levels = { [GAME_IDS.barbarianKing]: 10, [GAME_IDS.cannon]: 5 };

    expect(listNextUpgrades({ builderCount: 2, levels })).toEqual([
      ['Barbarian King', null],
      ['Cannon', 'No. 2 in the queue. Another builder takes No. 1.'],
    ]);
  });

  it('suggests walls only when nothing else is left', () => {
    const levels = { [GAME_IDS.wall]: 5, [GAME_IDS.goldMine]: 5 };

    expect(
      listNextUpgrades({ townHall: 19, builderCount: 2, levels }).map(([name]) => name),
    ).toEqual(['Gold Mine', 'Wall']);
  });

  it('says why Fastest departs from the queue', () => {
    const levels = {
      [GAME_IDS.armyCamp]: 9,
      [GAME_IDS.clanCastle]: 7,
      [GAME_IDS.barbarianKing]: 10,
    };

    expect(
      listNextUpgrades({ builderCount: 2, levels }, { scheduleStrategy: 'fastest' })[0],
    ).toEqual(['Barbarian King', 'Fastest: starts the longest work early']);
  });

  it('gives every free worker an upgrade that can start together with the others', () => {
    fc.assert(
      fc.property(
        villageStateArbitrary,
        fc.constantFrom(...SCHEDULE_STRATEGIES),
        (initialState, scheduleStrategy) => {
          const nextUpgrades = assignNextUpgrades(
            createDefaultContext(initialState, NOW, { scheduleStrategy }),
          );

          function startAll() {
            let state = initialState;
            for (const worker of listWorkers(initialState).filter((entry) =>
              nextUpgrades.has(getWorkerKey(entry)),
            )) {
              state = startUpgrade(
                createDefaultContext(state, NOW),
                nextUpgrades.get(getWorkerKey(worker)).row.key,
                worker,
              );
            }
          }

          expect(startAll).not.toThrow();
        },
      ),
      { seed: 5, numRuns: 30 },
    );
  });
});
