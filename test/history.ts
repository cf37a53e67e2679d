import { getItemName } from '../src/domain/catalog/catalog';
import { getLocalDate } from '../src/domain/history/dailyProgress';
import { findAvailableWorker } from '../src/domain/logging/startUpgrade';
import type { MissionCurrency } from '../src/domain/missions/mission';
import { listPermanentOptions } from '../src/domain/planner/upgradeOptions';
import { resolveState } from '../src/domain/village/resolveState';
import { loadFinishedUpgrades, loadProgressSeries } from '../src/store/history/historyThunks';
import { loadMissions, startMission } from '../src/store/missions/missionThunks';
import { applyImport } from '../src/store/villages/importThunks';
import { logUpgradeStart } from '../src/store/villages/loggingThunks';
import { addVillage } from '../src/store/villages/villageThunks';
import { openTestStore } from './testDevice';
import { createExportText, DAY_MS, NOW, parseExportText, PLAYER_TAG } from './villages';

/** Adds the village "Northwatch", imports `sections` when given, and returns the actions of its player. */
export async function openHistoryVillage(sections?: Record<string, unknown>) {
  const { device, store, getRecords } = await openTestStore();
  const villageId = await store.dispatch(addVillage(PLAYER_TAG, 'Northwatch'));
  const getNow = device.clock.getValue;
  const getRecord = () => getRecords()[0];
  const getState = () => resolveState(getRecord().state, getNow());

  async function runChange(thunk) {
    if (!(await store.dispatch(thunk))) {
      throw new Error(`change was refused: ${store.getState().notice.current.message}`);
    }
  }

  function importExport(options: Record<string, unknown>) {
    return runChange(
      applyImport(parseExportText(createExportText({ exportedAt: getNow(), ...options }))),
    );
  }

  if (sections) {
    await importExport(sections);
  }
  return {
    device,
    store,
    villageId,
    getRecord,
    getState,
    runChange,
    importExport,
    advanceTime: (elapsedMs: number) => device.clock.setValue(getNow() + elapsedMs),
    logStart(gameId: number) {
      const option = listPermanentOptions(getState()).find(
        ({ copy }) => copy.gameId === gameId && copy.level > 0,
      );
      return runChange(
        logUpgradeStart(
          villageId,
          option,
          findAvailableWorker(getState(), option.upgrade.workerType),
        ),
      );
    },
    startMission: (currency: MissionCurrency | null, target = 999, endsAt = NOW + 30 * DAY_MS) =>
      runChange(startMission(villageId, { currency, target, endsAt })),
    readMissionProgress: async () =>
      (await store.dispatch(loadMissions(getRecord(), getNow())))[0].progress,
    readSeries: (dayCount: number | null = null) =>
      store.dispatch(loadProgressSeries(getRecord(), getNow(), dayCount)),
    /** Describes what finished on the days that are `firstOffset` to `lastOffset` days after `NOW`. */
    async readFinished(firstOffset: number, lastOffset = firstOffset) {
      const [firstDate, lastDate] = [firstOffset, lastOffset].map((offset) =>
        getLocalDate(NOW + offset * DAY_MS),
      );
      const upgrades = await store.dispatch(
        loadFinishedUpgrades(getRecord(), getNow(), firstDate, lastDate),
      );
      return upgrades.map(({ gameId, level, count }) => `${count} ${getItemName(gameId)} ${level}`);
    },
  };
}
