import { act, screen } from '@testing-library/react-native';
import {
  flushPromises,
  openVillage,
  pressButton,
  renderApp,
  returnToApp,
  toggleSwitch,
  typeText,
} from '../../../test/renderApp';
import { openTestStore, readStoredRecords } from '../../../test/testDevice';
import { createExportText, HOUR_MS, NOW, SECOND_MS } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { saveReminder } from '../../store/reminders/reminderThunks';

const VILLAGES = {
  Northwatch: createExportText({ buildings: [{ data: GAME_IDS.cannon, lvl: 10, timer: 7200 }] }),
  Mossgate: createExportText({ tag: '#9GRJ02CUL' }),
};

async function openReminders(promptAnswer = 'granted') {
  const device = await renderApp({ villages: VILLAGES });
  device.services.notifications.promptAnswer.setValue(promptAnswer);
  await openVillage('Northwatch');
  await pressButton('Reminders');
  return device;
}

async function readPending(device) {
  act(() => jest.advanceTimersByTime(SECOND_MS / 10));
  await flushPromises();
  return device.services.notifications.listPending();
}

async function addSession(time: string) {
  await pressButton('Add a daily session');
  await typeText('Time', time);
  await pressButton('Done');
}

describe('RemindersScreen', () => {
  it('check 12: with permission denied, the reminder is stored and the settings banner is shown', async () => {
    const device = await openReminders('denied');

    await toggleSwitch('Builder free', true);

    expect((await readStoredRecords(device))[0].reminders).toMatchObject([
      { kind: 'builderFree', enabled: true },
    ]);
    expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
  });

  it('fault 26: asks for permission with the first reminder and not before', async () => {
    const { permission } = (await openReminders()).services.notifications;
    expect(permission.getValue()).toBe('undetermined');

    await toggleSwitch('Lab free', true);

    expect(permission.getValue()).toBe('granted');
  });

  it('fault 26: asks for permission when stored reminders were enabled elsewhere', async () => {
    const { device, store, villageId } = await openTestStore({ villages: VILLAGES });
    await store.dispatch(
      saveReminder(villageId, { kind: 'builderFree', time: null, enabled: true }),
    );

    await renderApp({ device });

    expect(device.services.notifications.permission.getValue()).toBe('granted');
  });

  it('fault 26: links to the system settings after a refusal', async () => {
    const device = await openReminders('denied');
    await toggleSwitch('Builder free', true);

    await pressButton('Settings');

    expect(device.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('schedules saved reminders once permission is granted in the settings', async () => {
    const device = await openReminders('denied');
    await toggleSwitch('Builder free', true);

    device.services.notifications.permission.setValue('granted');
    await returnToApp(device);

    expect(await readPending(device)).toMatchObject([{ firesAt: NOW + 2 * HOUR_MS }]);
  });

  it('previews the notification of a running job', async () => {
    await openReminders();

    await toggleSwitch('Builder free', true);

    expect(screen.getByText('Northwatch: Builder 1 is free')).toBeOnTheScreen();
  });

  it('schedules a daily session at the picked time', async () => {
    const device = await openReminders();

    await addSession('21:30');

    expect(await readPending(device)).toMatchObject([{ type: 'daily', time: '21:30' }]);
  });

  it('cancels a removed session', async () => {
    const device = await openReminders();
    await addSession('21:30');
    await readPending(device);

    await pressButton(/^Remove the 9:30/);

    expect(await readPending(device)).toEqual([]);
  });

  it('offers to try again when the phone rejects a notification', async () => {
    const device = await openReminders();
    jest
      .spyOn(device.services.notifications, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('rejected'));
    await toggleSwitch('Builder free', true);
    await readPending(device);

    await pressButton('Try again');

    expect(await readPending(device)).toHaveLength(1);
  });
});

describe('a notification tap', () => {
  it('opens the board of its village from another screen', async () => {
    const device = await openReminders();
    const [, mossgate] = await readStoredRecords(device);

    act(() => device.services.notifications.tapNotification(mossgate.village.id));
    await flushPromises();

    expect(
      screen.getByRole('button', { name: 'Switch village, showing Mossgate' }),
    ).toBeOnTheScreen();
  });

  it('opens the board of its village on a cold start', async () => {
    const { device, getRecords } = await openTestStore({ villages: VILLAGES });
    device.services.notifications.tapNotification(getRecords()[1].village.id);

    await renderApp({ device });

    expect(
      await screen.findByRole('button', { name: 'Switch village, showing Mossgate' }),
    ).toBeOnTheScreen();
  });
});
