import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  flushPromises,
  openTab,
  openVillage,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { readStoredRecords } from '../../../test/testDevice';
import { createExportText } from '../../../test/villages';
import { Sheet } from './Sheet';

// The library's mock has no portal, which is what outlives a screen.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src/index.ts'));

describe('Sheet', () => {
  const backHandlers = new Set();
  let device;

  beforeEach(async () => {
    // The library warns that the test renderer has no native scroll view.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
    device = await renderApp({ villages: { Northwatch: createExportText() } });
    await openVillage('Northwatch');
    await pressButton('Village options');
    await screen.findByText('Delete village');
  });

  async function tapNotification() {
    const [{ village }] = await readStoredRecords(device);
    act(() => device.services.notifications.tapNotification(village.id));
    await flushPromises();
  }

  it('closes on the back button, which leaves the screen open', () => {
    act(() => void [...backHandlers].reverse().some((handleBackPress) => handleBackPress()));

    expect(screen.UNSAFE_queryByType(Sheet)).toBeNull();
    expect(screen.getByLabelText('Village options')).toBeOnTheScreen();
  });

  it('releases the back button when a notification opens another screen', async () => {
    const sheetHandler = [...backHandlers].at(-1);

    await tapNotification();

    expect(backHandlers).not.toContain(sheetHandler);
  });

  it('is closed when the player returns from that screen', async () => {
    await tapNotification();

    await openTab('Villages');

    expect(screen.UNSAFE_queryByType(Sheet)).toBeNull();
  });
});
