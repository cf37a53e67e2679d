import fc from 'fast-check';
import { openHistoryVillage } from '../../../test/history';
import { exportState, HOUR_MS, parseExportText, PLAYER_TAG } from '../../../test/villages';
import { getItem } from '../../domain/catalog/catalog';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { getStructures } from '../../domain/village/structures';
import { sumBy } from '../../utils/collections';
import { undoLastChange } from '../villages/changeVillage';
import { applyImport } from '../villages/importThunks';
import { logUpgradeCancellation, logUpgradeFinish } from '../villages/loggingThunks';

describe('a resource mission', () => {
  it('equals the cost of the levels started, after any sequence of changes and undos', async () => {
    const { levels } = getItem(GAME_IDS.cannon);
    const runOnTimer = (createChange) => (village, timer) =>
      timer
        ? village.runChange(createChange(village.villageId, timer))
        : village.logStart(GAME_IDS.cannon);
    const actions = {
      start: (village) => village.logStart(GAME_IDS.cannon),
      cancel: runOnTimer(logUpgradeCancellation),
      finish: runOnTimer(logUpgradeFinish),
      import: ({ runChange, getState, device }) =>
        runChange(
          applyImport(
            parseExportText(exportState(getState(), PLAYER_TAG, device.clock.getValue())),
          ),
        ),
    };
    const stepArbitrary = fc.tuple(
      fc.constantFrom('start', ...Object.keys(actions)),
      fc.integer({ min: 1, max: 4 }),
      fc.boolean(),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }), async (steps) => {
        const village = await openHistoryVillage({
          buildings: [{ data: GAME_IDS.cannon, lvl: 10, cnt: 7 }],
        });
        await village.startMission('gold');
        for (const [action, hours, isUndone] of steps) {
          await actions[action](village, village.getState().timers.at(-(hours % 2)));
          if (isUndone) {
            await village.runChange(undoLastChange());
          }
          village.advanceTime(hours * HOUR_MS);
        }

        const state = village.getState();
        const completedCost = sumBy(
          getStructures(state, GAME_IDS.cannon),
          ({ level, count }) => count * sumBy(levels.slice(10, level), (row) => row.cost),
        );
        const runningCost = sumBy(state.timers, (timer) => levels[timer.level].cost);
        expect(await village.readMissionProgress()).toBe(completedCost + runningCost);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
