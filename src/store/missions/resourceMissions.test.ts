import { openHistoryVillage } from '../../../test/history';
import { DAY_MS, HOUR_MS, NOW } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { createCopy } from '../../domain/village/structures';
import { readBackupData } from '../../storage/backup/backupRepository';
import { restoreBackup } from '../backups/restoreThunks';
import { applyProfile } from '../profiles/refreshProfile';
import { undoLastChange } from '../villages/changeVillage';
import { undoLastImport } from '../villages/importThunks';
import { logCopyLevel, logUpgradeCancellation, setUpVillage } from '../villages/loggingThunks';
import { updateSettings } from '../villages/villageThunks';
import { correctMission } from './missionThunks';

const CANNON_11_COST = 500_000;
const CANNON_12_COST = 600_000;
const SETUP = { townHall: 9, builderHall: 0, builderCount: 5 };
const BARBARIAN_6_PROFILE = {
  ...SETUP,
  name: 'Northwatch',
  clan: null,
  units: [{ name: 'Barbarian', base: 'home', level: 6 }],
  achievements: [],
  fetchedAt: NOW + HOUR_MS,
};

const createCannons = (...rows) => ({
  buildings: rows.map((row) => ({ data: GAME_IDS.cannon, ...row })),
});

async function startGoldMission(sections = createCannons({ lvl: 10 }), endsAt?: number) {
  const village = await openHistoryVillage(sections);
  await village.startMission('gold', 5_000_000, endsAt);
  village.advanceTime(HOUR_MS);
  return village;
}

describe('a resource mission', () => {
  it('counts an upgrade once when it is logged, imported running and imported finished', async () => {
    const village = await startGoldMission();

    await village.logStart(GAME_IDS.cannon);
    village.advanceTime(HOUR_MS);
    await village.importExport(createCannons({ lvl: 10, timer: 12_000 }));
    village.advanceTime(DAY_MS);
    await village.importExport(createCannons({ lvl: 11 }));

    expect(await village.readMissionProgress()).toBe(CANNON_11_COST);
  });

  it('counts every level that was gained between two imports', async () => {
    const village = await startGoldMission();

    await village.importExport(createCannons({ lvl: 12 }));

    expect(await village.readMissionProgress()).toBe(CANNON_11_COST + CANNON_12_COST);
  });

  it('counts the discounted cost', async () => {
    const village = await startGoldMission();
    await village.runChange(updateSettings(village.villageId, { eventDiscountPct: 20 }));

    await village.logStart(GAME_IDS.cannon);

    expect(await village.readMissionProgress()).toBe(400_000);
  });

  it('ignores other currencies', async () => {
    const village = await startGoldMission({ units: [{ data: GAME_IDS.barbarian, lvl: 5 }] });

    await village.importExport({ units: [{ data: GAME_IDS.barbarian, lvl: 6 }] });

    expect(await village.readMissionProgress()).toBe(0);
  });

  it('ignores an upgrade that starts after its end', async () => {
    const village = await startGoldMission(undefined, NOW + HOUR_MS);

    await village.logStart(GAME_IDS.cannon);

    expect(await village.readMissionProgress()).toBe(0);
  });

  it('counts an upgrade that started before its end and is imported after it', async () => {
    const village = await startGoldMission(undefined, NOW + HOUR_MS);

    await village.importExport(createCannons({ lvl: 10, timer: 4 * 3600 }));

    expect(await village.readMissionProgress()).toBe(CANNON_11_COST);
  });

  it('gains nothing from the first import after a manual setup', async () => {
    const village = await openHistoryVillage();
    await village.runChange(setUpVillage(village.villageId, SETUP));
    await village.startMission('gold');
    village.advanceTime(HOUR_MS);

    await village.importExport(createCannons({ lvl: 15, timer: 600 }));

    expect(await village.readMissionProgress()).toBe(0);
  });

  it('gains nothing from the first profile after a manual setup', async () => {
    const village = await openHistoryVillage();
    await village.runChange(setUpVillage(village.villageId, SETUP));
    await village.startMission('elixir');

    await village.runChange(applyProfile(village.villageId, BARBARIAN_6_PROFILE));

    expect(await village.readMissionProgress()).toBe(0);
  });

  it('counts a level once when a profile and then an import show it', async () => {
    const village = await openHistoryVillage({ units: [{ data: GAME_IDS.barbarian, lvl: 5 }] });
    await village.startMission('elixir');
    village.advanceTime(DAY_MS);

    await village.runChange(applyProfile(village.villageId, BARBARIAN_6_PROFILE));
    await village.importExport({ units: [{ data: GAME_IDS.barbarian, lvl: 6 }] });

    expect(await village.readMissionProgress()).toBe(800_000);
  });

  it('counts a level once when it is imported again after a restore', async () => {
    const village = await startGoldMission();
    const backup = await readBackupData(village.device.connection);
    await village.importExport(createCannons({ lvl: 11 }));
    await village.runChange(restoreBackup(backup));

    await village.importExport(createCannons({ lvl: 11 }));

    expect(await village.readMissionProgress()).toBe(CANNON_11_COST);
  });

  it('takes back an undone import', async () => {
    const village = await startGoldMission();
    await village.importExport(createCannons({ lvl: 12 }));

    await village.runChange(undoLastImport(village.villageId));

    expect(await village.readMissionProgress()).toBe(0);
  });

  it('keeps an upgrade when an equal one from before the mission is cancelled', async () => {
    const village = await startGoldMission(createCannons({ lvl: 10, timer: 9000 }, { lvl: 10 }));
    await village.logStart(GAME_IDS.cannon);

    await village.runChange(
      logUpgradeCancellation(village.villageId, village.getState().timers[0]),
    );

    expect(await village.readMissionProgress()).toBe(CANNON_11_COST);
  });

  it('gains nothing when the cancellation of an earlier upgrade is undone', async () => {
    const village = await startGoldMission(createCannons({ lvl: 10, timer: 9000 }));
    await village.runChange(
      logUpgradeCancellation(village.villageId, village.getState().timers[0]),
    );

    await village.runChange(undoLastChange());

    expect(await village.readMissionProgress()).toBe(0);
  });

  it.each([
    [
      'an older export',
      (village) =>
        village.importExport({ exportedAt: NOW - 9 * DAY_MS, ...createCannons({ lvl: 7 }) }),
    ],
    [
      'a mistyped level',
      (village) =>
        village.runChange(logCopyLevel(village.villageId, createCopy(GAME_IDS.cannon, 10), 7)),
    ],
  ])('gains nothing when an import restores the levels that %s removed', async (_, lowerLevel) => {
    const village = await startGoldMission();
    await lowerLevel(village);

    await village.importExport(createCannons({ lvl: 10 }));

    expect(await village.readMissionProgress()).toBe(0);
  });

  it('keeps a finished supercharge that the game later removes', async () => {
    const createMortar = (row) => ({
      townHall: 18,
      buildings: [{ data: GAME_IDS.mortar, lvl: 18, ...row }],
    });
    const village = await startGoldMission(createMortar({}));
    await village.importExport(createMortar({ supercharge: 0, timer: 600 }));
    village.advanceTime(DAY_MS);

    await village.importExport(createMortar({}));

    expect(await village.readMissionProgress()).toBe(5_500_000);
  });

  it('continues from a correction', async () => {
    const village = await startGoldMission();
    await village.importExport(createCannons({ lvl: 11 }));
    await village.runChange(
      correctMission(village.villageId, village.getRecord().missions[0], 100_000),
    );

    await village.logStart(GAME_IDS.cannon);

    expect(await village.readMissionProgress()).toBe(100_000 + CANNON_12_COST);
  });
});
