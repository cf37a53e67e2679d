import { openHistoryVillage } from '../../../test/history';
import { DAY_MS, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { calculateGain } from '../../domain/history/progressSeries';
import { undoLastChange } from '../villages/changeVillage';
import { undoLastImport } from '../villages/importThunks';
import {
  logPotion,
  logUpgradeCancellation,
  logUpgradeFinish,
  setUpVillage,
} from '../villages/loggingThunks';

const SETUP = { townHall: 12, builderHall: 0, builderCount: 5 };

const createCannon = (row) => ({ buildings: [{ data: GAME_IDS.cannon, ...row }] });

/** Its Cannon reaches level 11 two days after the first import. */
const openBusyVillage = () => openHistoryVillage(createCannon({ lvl: 10, timer: 2 * 86_400 }));

const changeTimer = (village, createChange) =>
  village.runChange(createChange(village.villageId, village.getState().timers[0]));

/** Returns 1, 0 or -1 for each day after the first, as its percent rose, stayed or fell. */
async function readDailySigns(village) {
  const series = await village.readSeries();
  return series
    .slice(1)
    .map((day, index) => Math.sign(day.percentHome - series[index].percentHome));
}

describe('loadProgressSeries', () => {
  it('has a point for every day since the first import', async () => {
    const village = await openBusyVillage();

    village.advanceTime(2 * DAY_MS);

    expect((await village.readSeries()).map(({ date }) => date)).toEqual([
      '2027-01-08',
      '2027-01-09',
      '2027-01-10',
    ]);
  });

  it('rises on the day that a timer ended without a launch', async () => {
    const village = await openBusyVillage();

    village.advanceTime(4 * DAY_MS);

    expect(await readDailySigns(village)).toEqual([0, 1, 0, 0]);
  });

  it('keeps that day when a later import replaces the timer', async () => {
    const village = await openBusyVillage();
    village.advanceTime(4 * DAY_MS);

    await village.importExport(createCannon({ lvl: 12 }));

    expect(await readDailySigns(village)).toEqual([0, 1, 0, 1]);
  });

  it('dates an export by its timestamp, not by its import', async () => {
    const village = await openHistoryVillage(createCannon({ lvl: 10 }));
    village.advanceTime(3 * DAY_MS);

    await village.importExport({ exportedAt: NOW + DAY_MS, ...createCannon({ lvl: 11 }) });

    expect(await readDailySigns(village)).toEqual([1, 0, 0]);
  });

  it('starts a range from the last day before it', async () => {
    const village = await openBusyVillage();
    village.advanceTime(20 * DAY_MS);
    await village.importExport(createCannon({ lvl: 12 }));

    expect(await village.readSeries(7)).toEqual((await village.readSeries()).slice(-8));
  });

  it('takes back an import that is undone days later', async () => {
    const village = await openBusyVillage();
    village.advanceTime(DAY_MS);
    await village.importExport(createCannon({ lvl: 14 }));
    village.advanceTime(2 * DAY_MS);

    await village.runChange(undoLastImport(village.villageId));

    expect(await readDailySigns(village)).toEqual([0, 1, 0]);
  });

  it.each([
    ['the first import', (village) => village.importExport(createCannon({ lvl: 10 }))],
    ['a manual setup', (village) => village.runChange(setUpVillage(village.villageId, SETUP))],
  ])('is empty after %s is undone', async (_, addBuildings) => {
    const village = await openHistoryVillage();
    await addBuildings(village);

    await village.runChange(undoLastChange());

    expect(await village.readSeries()).toEqual([]);
  });

  it('shows no gain from a manual setup to the first import', async () => {
    const village = await openHistoryVillage();
    await village.runChange(setUpVillage(village.villageId, SETUP));
    village.advanceTime(DAY_MS);

    await village.importExport(createCannon({ lvl: 16 }));

    expect(calculateGain(await village.readSeries(), 'home')).toBeNull();
  });

  it('keeps past days when an older export is imported', async () => {
    const village = await openBusyVillage();
    village.advanceTime(3 * DAY_MS);

    await village.importExport({ exportedAt: NOW - 9 * DAY_MS, ...createCannon({ lvl: 5 }) });

    expect(await readDailySigns(village)).toEqual([0, 1, -1]);
  });

  it('keeps past days when a change is logged on a clock that was set back', async () => {
    const village = await openBusyVillage();
    village.advanceTime(4 * DAY_MS);
    await village.importExport(createCannon({ lvl: 12 }));

    village.advanceTime(-3 * DAY_MS);
    await village.runChange(logPotion(village.villageId, 'builderPotion', 1));
    village.advanceTime(3 * DAY_MS);

    expect(await readDailySigns(village)).toEqual([0, 1, 0, 1]);
  });

  it('resumes with the next import after a change on a clock that was ahead', async () => {
    const village = await openHistoryVillage(createCannon({ lvl: 10 }));
    village.advanceTime(300 * DAY_MS);
    await village.runChange(logPotion(village.villageId, 'builderPotion', 1));

    village.advanceTime(-299 * DAY_MS);
    await village.importExport(createCannon({ lvl: 11 }));
    village.advanceTime(DAY_MS);

    expect(await readDailySigns(village)).toEqual([1, 0]);
  });
});

describe('loadFinishedUpgrades', () => {
  it('lists neither the levels of a first import nor a running upgrade', async () => {
    const village = await openBusyVillage();

    expect(await village.readFinished(0, 9)).toEqual([]);
  });

  it('lists an upgrade only on the day that its timer ended', async () => {
    const village = await openBusyVillage();
    village.advanceTime(4 * DAY_MS);

    await village.importExport(createCannon({ lvl: 12 }));

    expect(await village.readFinished(2)).toEqual(['1 Cannon 11']);
    expect(await village.readFinished(4)).toEqual(['1 Cannon 12']);
  });

  it('follows a potion that moves the finish to an earlier day', async () => {
    const village = await openBusyVillage();

    await village.runChange(logPotion(village.villageId, 'builderPotion', 2));
    village.advanceTime(4 * DAY_MS);

    expect(await village.readFinished(1)).toEqual(['1 Cannon 11']);
  });

  it('lists an upgrade that was finished early on that day', async () => {
    const village = await openBusyVillage();

    await changeTimer(village, logUpgradeFinish);

    expect(await village.readFinished(0)).toEqual(['1 Cannon 11']);
  });

  it('returns an undone early finish to the day of its timer', async () => {
    const village = await openBusyVillage();
    await changeTimer(village, logUpgradeFinish);

    await village.runChange(undoLastChange());
    village.advanceTime(4 * DAY_MS);

    expect(await village.readFinished(2)).toEqual(['1 Cannon 11']);
  });

  it('never lists a cancelled upgrade', async () => {
    const village = await openBusyVillage();

    await changeTimer(village, logUpgradeCancellation);
    village.advanceTime(4 * DAY_MS);

    expect(await village.readFinished(0, 4)).toEqual([]);
  });

  it('groups equal copies', async () => {
    const village = await openHistoryVillage({
      buildings: [{ data: GAME_IDS.wall, lvl: 10, cnt: 24 }],
    });
    village.advanceTime(HOUR_MS);

    await village.importExport({ buildings: [{ data: GAME_IDS.wall, lvl: 11, cnt: 24 }] });

    expect(await village.readFinished(0)).toEqual(['24 Wall 11']);
  });

  it('leaves out the level that unlocking a troop grants', async () => {
    const village = await openHistoryVillage({});
    village.advanceTime(HOUR_MS);

    await village.importExport({ units: [{ data: GAME_IDS.dragon, lvl: 2 }] });

    expect(await village.readFinished(0)).toEqual(['1 Dragon 2']);
  });
});
