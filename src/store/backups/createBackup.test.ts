import { createVillageExports, getStoredBackups, openSignedInStore } from '../../../test/accounts';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { createExportText, parseExportText } from '../../../test/villages';
import { applyImport } from '../villages/importThunks';
import { renameVillage } from '../villages/villageThunks';
import { deleteBackup } from './backupListThunks';
import { createBackup } from './createBackup';

function openBackupStore() {
  return openSignedInStore(createVillageExports(1));
}

async function readSyncedFlags(device) {
  return (await dumpDatabase(device.connection)).snapshots.map(({ cloudSynced }) => cloudSynced);
}

afterEach(() => {
  jest.useRealTimers();
});

describe('createBackup', () => {
  it('sets cloudSynced once the server acknowledges', async () => {
    const { store, device } = await openBackupStore();

    await store.dispatch(createBackup());

    expect(await readSyncedFlags(device)).toEqual([1]);
  });

  it('does not set cloudSynced on a snapshot taken during the upload', async () => {
    const { store, device } = await openBackupStore();
    device.backend.injectFault('POST /backups', { delayMs: 30_000 });
    jest.useFakeTimers();
    const pendingBackup = store.dispatch(createBackup());
    await store.dispatch(applyImport(parseExportText(createExportText())));

    await jest.advanceTimersByTimeAsync(30_000);
    await pendingBackup;

    expect(await readSyncedFlags(device)).toEqual([1, 0]);
  });

  it.each([
    ['a dropped reply', { drop: 'reply' }],
    ['a 500', { status: 500 }],
    ['a 401', { status: 401 }],
  ])('changes no stored data after %s', async (_failure, fault) => {
    const { store, device } = await openBackupStore();
    const expectedTables = await dumpDatabase(device.connection);
    device.backend.injectFault('POST /backups', fault);

    await store.dispatch(createBackup());

    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
  });

  it('stores one backup when a dropped reply is retried', async () => {
    const { store, device } = await openBackupStore();
    device.backend.injectFault('POST /backups', { drop: 'reply' });
    await store.dispatch(createBackup());

    await store.dispatch(createBackup());

    expect(getStoredBackups(device)).toHaveLength(1);
  });

  it('uploads a change that was made between a dropped reply and its retry', async () => {
    const { store, device, villageId } = await openBackupStore();
    device.backend.injectFault('POST /backups', { drop: 'reply' });
    await store.dispatch(createBackup());
    await store.dispatch(renameVillage(villageId, 'Renamed'));

    await store.dispatch(createBackup());

    expect(getStoredBackups(device)[0].entry.summary.villages).toMatchObject([{ name: 'Renamed' }]);
  });

  it('stores one backup for two concurrent calls', async () => {
    const { store, device } = await openBackupStore();

    await Promise.all([store.dispatch(createBackup()), store.dispatch(createBackup())]);

    expect(getStoredBackups(device)).toHaveLength(1);
  });

  it('refuses more than 64 MB without uploading it', async () => {
    const { store, device } = await openBackupStore();
    await device.connection.execAsync(
      'UPDATE snapshots SET body = hex(zeroblob(32 * 1024 * 1024))',
    );

    await store.dispatch(createBackup());

    expect(store.getState().account.backups.failedUpload.failure.code).toBe('payloadTooLarge');
    expect(device.backend.requestedRoutes).not.toContain('POST /backups');
  });
});

describe('deleteBackup', () => {
  it('clears cloudSynced when no backup holds the snapshot any more', async () => {
    const { store, device } = await openBackupStore();
    await store.dispatch(createBackup());

    await store.dispatch(deleteBackup(getStoredBackups(device)[0].entry.id));

    expect(await readSyncedFlags(device)).toEqual([0]);
  });
});
