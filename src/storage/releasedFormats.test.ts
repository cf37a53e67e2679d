import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestDevice, openTestStore } from '../../test/testDevice';
import { GAME_IDS } from '../domain/catalog/gameIds';
import { decodeSnapshotBody } from '../domain/snapshots/snapshotCodec';
import { restoreBackup } from '../store/backups/restoreThunks';
import { parseBackup } from './backup/backupFormat';
import { readBackupData } from './backup/backupRepository';

const RELEASES_DIRECTORY = path.join(__dirname, '../../test/releases');

// A release's two files hold the same village, with a row in every table. They are never edited.
describe.each(readdirSync(RELEASES_DIRECTORY))('data stored by release %s', (release) => {
  const databaseSql = readFileSync(path.join(RELEASES_DIRECTORY, release, 'database.sql'), 'utf8');
  const backup = JSON.parse(
    readFileSync(path.join(RELEASES_DIRECTORY, release, 'backup.json'), 'utf8'),
  );

  it('opens whole from the database', async () => {
    const device = await createTestDevice();
    await device.connection.execAsync(databaseSql);

    await openTestStore({ device });

    expect(await readBackupData(device.connection)).toMatchObject(backup.data);
  });

  it('restores every table from the backup', async () => {
    const { store, device } = await openTestStore();
    const [{ village, tables }] = backup.data.villages;

    await store.dispatch(restoreBackup(parseBackup(backup).data));

    expect((await readBackupData(device.connection)).villages).toMatchObject([{ village, tables }]);
  });

  it('has snapshots that decode', () => {
    const { body } = backup.data.villages[0].snapshots.at(-1);

    expect(decodeSnapshotBody(body).timers).toMatchObject([{ gameId: GAME_IDS.cannon, level: 9 }]);
  });
});
