import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createSignedInDevice,
  createVillageExports,
  EMAIL,
  getStoredBackups,
} from '../../../test/accounts';
import {
  flushPromises,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { createTestDevice } from '../../../test/testDevice';

async function openMore() {
  const device = await renderApp({
    device: await createSignedInDevice(),
    villages: createVillageExports(2),
  });
  await openTab('More');
  return device;
}

async function openLatestBackup() {
  await pressButton(/^Restore a backup/);
  await pressButton(/^Restore backup of/);
}

describe('backing up', () => {
  it('stores one backup for a double tap', async () => {
    const device = await openMore();
    const button = screen.getByRole('button', { name: 'Back up' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushPromises();

    expect(getStoredBackups(device)).toHaveLength(1);
  });

  it('queues nothing while offline', async () => {
    const device = await openMore();
    act(() => device.isOnline.setValue(false));
    await pressButton('Back up');
    expect(screen.getByText('Needs connection.')).toBeOnTheScreen();

    act(() => device.isOnline.setValue(true));
    await flushPromises();

    expect(getStoredBackups(device)).toEqual([]);
  });

  it.each([
    ['a dropped reply', { drop: 'reply' }, /The backup was not confirmed/],
    ['a 500', { status: 500 }, /server has a problem/],
    ['a 401', { status: 401 }, /You were signed out/],
  ])('explains %s', async (_failure, fault, expectedMessage) => {
    const device = await openMore();
    device.backend.injectFault('POST /backups', fault);

    await pressButton('Back up');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('names the limit when the server refuses an oversized backup', async () => {
    const device = await openMore();
    device.backend.limits.maxBackupBytes = 100;

    await pressButton('Back up');

    expect(screen.getByText(/A backup holds up to 64 MB/)).toBeOnTheScreen();
  });

  it('lets the player pick a backup to delete when the account is full', async () => {
    const device = await openMore();
    device.backend.limits.maxBackupCount = 1;
    await pressButton('Back up');
    const [firstBackup] = getStoredBackups(device);
    await pressButton('Back up');

    await pressButton('Choose');
    await pressButton(/^Delete backup of/);
    await pressButton('Delete');
    await pressButton('Back up');

    expect(getStoredBackups(device)[0].entry.id).not.toBe(firstBackup.entry.id);
  });
});

describe('restoring', () => {
  it('check 10: villages and snapshots return after a reinstall, a sign-in and a restore', async () => {
    const firstInstall = await openMore();
    await pressButton('Back up');
    screen.unmount();
    const secondInstall = await createTestDevice({ backend: firstInstall.backend });
    await launchApp(secondInstall);

    await pressButton('Sign in');
    await typeText('Email', EMAIL);
    await pressButton('Send code');
    await typeText('Sign-in code', secondInstall.backend.readCode(EMAIL));
    await pressButton('Restore latest backup');
    await pressButton('Restore backup');

    expect(screen.getByRole('button', { name: 'Village 2' })).toBeOnTheScreen();
    const tables = await dumpDatabase(secondInstall.connection);
    expect(tables.snapshots).toHaveLength(2);
    expect(tables).toEqual(await dumpDatabase(firstInstall.connection));
  });

  it('changes nothing while it shows the preview', async () => {
    const device = await openMore();
    await pressButton('Back up');
    const expectedTables = await dumpDatabase(device.connection);

    await openLatestBackup();

    expect(screen.getByLabelText('2 to replace')).toBeOnTheScreen();
    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
  });

  it.each([
    ['corrupt', (body) => body.slice(0, -40), /This backup is damaged/],
    [
      'newer-format',
      (body) => JSON.stringify({ ...JSON.parse(body), formatVersion: 99 }),
      /Update Buildkeep to restore this/,
    ],
  ])('refuses a %s backup', async (_kind, changeBody, expectedMessage) => {
    const device = await openMore();
    await pressButton('Back up');
    const [backup] = getStoredBackups(device);
    backup.body = changeBody(backup.body);

    await openLatestBackup();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore backup' })).toBeNull();
  });

  it('retries a dropped download', async () => {
    const device = await openMore();
    await pressButton('Back up');
    device.backend.injectFault('GET /backups/:id', { drop: 'reply' });
    await openLatestBackup();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Restore backup' })).toBeOnTheScreen();
  });
});
