import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, renderApp } from '../../../test/renderApp';
import { createExportText } from '../../../test/villages';
import * as nextUpgradesModule from '../../domain/planner/nextUpgrades';

const villages = { Northwatch: createExportText() };

async function relaunchAfter(breakDevice) {
  const device = await renderApp({ villages });
  screen.unmount();
  await breakDevice(device);
  await launchApp(device);
  return device;
}

describe('failure screens', () => {
  it('says that nothing was deleted when the database does not open', async () => {
    await relaunchAfter((device) => device.connection.failOn(/PRAGMA/));

    expect(screen.getByText(/Nothing was changed or deleted/)).toBeOnTheScreen();
  });

  it('opens the villages on a retry once the database works again', async () => {
    const device = await relaunchAfter(({ connection }) => connection.failOn(/PRAGMA/));
    device.connection.failOn(null);

    await pressButton('Try again');

    expect(screen.getByText('Northwatch')).toBeOnTheScreen();
  });

  it('asks for an update when a later version wrote the database', async () => {
    await relaunchAfter(({ connection }) => connection.execAsync('PRAGMA user_version = 999'));

    expect(screen.getByText(/Update Buildkeep to open them/)).toBeOnTheScreen();
  });

  it('replaces a screen that throws with a way to retry', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const assignNextUpgrades = jest
      .spyOn(nextUpgradesModule, 'assignNextUpgrades')
      .mockImplementation(() => {
        throw new Error('injected render failure');
      });

    await renderApp({ villages });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    assignNextUpgrades.mockRestore();
    logError.mockRestore();
  });
});
