import { screen } from '@testing-library/react-native';
import { createSignedInDevice, createVillageExports, EMAIL } from '../../../test/accounts';
import { openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';

async function openAccount(villageCount: number) {
  const device = await renderApp({
    device: await createSignedInDevice(),
    villages: createVillageExports(villageCount),
  });
  await openTab('More');
  await pressButton(new RegExp(EMAIL));
  return device;
}

describe('AccountScreen', () => {
  it('lets the player choose the active villages after signing out over the limit', async () => {
    const device = await openAccount(3);
    await pressButton('Sign out on this phone');
    await pressButton('Sign out');

    await pressControl('checkbox', /Village 1/);
    await pressControl('checkbox', /Village 3/);
    await pressButton('Keep these active');

    const records = await readStoredRecords(device);
    expect(records.map(({ village }) => village.active)).toEqual([false, true, true]);
  });

  it('deletes the account after a confirmation and returns to More as a guest', async () => {
    const device = await openAccount(3);

    await pressButton('Delete account');
    await pressButton('Delete for good');
    await pressButton('Keep these active');

    expect(device.backend.accounts.has(EMAIL)).toBe(false);
    expect(screen.getByText('Guest · 2 of 2 villages')).toBeOnTheScreen();
  });
});
