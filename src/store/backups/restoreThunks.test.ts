import { loadSamples } from '../../../dev/samples/loadSamples';
import {
  createSignedInDevice,
  createVillageExports,
  openSignedInStore,
  restoreLatestBackup,
} from '../../../test/accounts';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { openTestStore } from '../../../test/testDevice';
import { createExportText, DAY_MS, NOW, parseExportText } from '../../../test/villages';
import { parseArmyLink } from '../../domain/army/parseArmyLink';
import { achievementLogTable } from '../../storage/tables/profileTables';
import { upsertVillageRows } from '../../storage/villageRows';
import { startTrial } from '../account/planThunks';
import { raiseArmyPriorities, saveArmy } from '../armies/armyThunks';
import { applyImport } from '../villages/importThunks';
import { renameVillage } from '../villages/villageThunks';
import { createBackup } from './createBackup';

/** Backs up `backupVillages` on one device and returns a second one that has `localVillages`. */
async function openSecondDevice(backupVillages, localVillages = {}) {
  const first = await openSignedInStore(backupVillages);
  await first.store.dispatch(createBackup());
  return openSignedInStore(localVillages, first.device.backend);
}

async function backUpEveryTable() {
  const device = await createSignedInDevice();
  await (await openTestStore({ device })).store.dispatch(startTrial());
  await loadSamples(device.services);
  const { store, villageId, getRecords } = await openTestStore({ device });
  await store.dispatch(saveArmy(villageId, parseArmyLink('h0p0e0_1i1x8u10x8s3x2').army));
  await store.dispatch(raiseArmyPriorities(villageId, getRecords()[0].armies[0]));
  await store.dispatch(renameVillage(villageId, `O'Hara "🏰" \\ 城`));
  await store.dispatch(createBackup());
  return device;
}

describe('restoreBackup', () => {
  it('returns every table unchanged on an empty device', async () => {
    const firstDevice = await backUpEveryTable();
    const expectedTables = await dumpDatabase(firstDevice.connection);
    const { store, device } = await openSignedInStore({}, firstDevice.backend);

    await restoreLatestBackup(store, device);

    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
    expect(Object.keys(expectedTables).filter((name) => expectedTables[name].length === 0)).toEqual(
      [],
    );
  });

  it('replaces the village with the same tag and keeps its id', async () => {
    const { store, device, villageId, getRecords } = await openSecondDevice(
      { Cloud: createExportText({ townHall: 12 }) },
      { Local: createExportText({ townHall: 13 }) },
    );

    await restoreLatestBackup(store, device);

    expect(getRecords()).toMatchObject([
      { village: { id: villageId, name: 'Cloud', townHall: 12 } },
    ]);
  });

  it('snapshots a village before replacing it', async () => {
    const { store, device } = await openSecondDevice(
      { Cloud: createExportText({ townHall: 12 }) },
      { Local: createExportText({ townHall: 13 }) },
    );

    await restoreLatestBackup(store, device);

    expect((await dumpDatabase(device.connection)).snapshots).toMatchObject([
      { reason: 'import', cloudSynced: 0 },
      { reason: 'restore', townHall: 13, cloudSynced: 0 },
      { reason: 'import', cloudSynced: 1 },
    ]);
  });

  it('unites the daily history of both devices', async () => {
    const { store, device } = await openSecondDevice({ Cloud: createExportText() });
    device.clock.setValue(NOW + DAY_MS);
    await store.dispatch(
      applyImport(parseExportText(createExportText({ exportedAt: NOW + DAY_MS }))),
    );

    await restoreLatestBackup(store, device);

    const { dailyProgress } = await dumpDatabase(device.connection);
    expect(dailyProgress.map(({ date }) => date).sort()).toEqual(['2027-01-08', '2027-01-09']);
  });

  it('keeps an achievement star that was logged after the backup', async () => {
    const { store, device, villageId } = await openSecondDevice(
      createVillageExports(1),
      createVillageExports(1),
    );
    const entry = { key: 'gold-grab', name: 'Gold Grab', starNumber: 2, seenAt: NOW };
    await upsertVillageRows(device.connection, achievementLogTable, villageId, [entry]);

    await restoreLatestBackup(store, device);

    expect((await dumpDatabase(device.connection)).achievementLog).toMatchObject([entry]);
  });

  it('keeps a local village that the backup lacks', async () => {
    const { store, device, getRecords } = await openSecondDevice(createVillageExports(1), {
      Local: createExportText(),
    });

    await restoreLatestBackup(store, device);

    expect(getRecords().map(({ village }) => village.name)).toEqual(['Local', 'Village 1']);
  });

  it('adds the villages over the limit as inactive', async () => {
    const { store, device, getRecords } = await openSecondDevice(createVillageExports(5), {
      Local: createExportText(),
    });

    await restoreLatestBackup(store, device);

    expect(getRecords().filter(({ village }) => !village.active)).toMatchObject([
      { village: { name: 'Village 5' } },
    ]);
  });

  it('changes nothing and says so when a write fails in mid-restore', async () => {
    const { store, device } = await openSecondDevice(
      createVillageExports(2),
      createVillageExports(1),
    );
    const expectedTables = await dumpDatabase(device.connection);
    device.connection.failOn(/INSERT INTO settings/);

    await restoreLatestBackup(store, device);

    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
    expect(store.getState().notice.current.message).toContain('nothing changed');
  });
});
