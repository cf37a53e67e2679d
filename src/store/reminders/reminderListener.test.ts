import { openTestStore } from '../../../test/testDevice';
import { createExportText, HOUR_MS, NOW, parseExportText, SECOND_MS } from '../../../test/villages';
import { GAME_IDS } from '../../domain/catalog/gameIds';
import { getSchedule } from '../../domain/schedule/buildSchedule';
import { advanceClock } from '../clockSlice';
import { changeVillage } from '../villages/changeVillage';
import { applyImport } from '../villages/importThunks';
import { logPotion, logRemainingTime, logUpgradeCancellation } from '../villages/loggingThunks';
import { deleteVillage, renameVillage } from '../villages/villageThunks';
import { startReminderListener } from './reminderListener';
import { checkPermission, saveReminder } from './reminderThunks';

jest.mock('../../domain/schedule/buildSchedule', () => {
  const actual = jest.requireActual('../../domain/schedule/buildSchedule');
  return { ...actual, getSchedule: jest.fn(actual.getSchedule) };
});

const RUNNING_CANNON = { data: GAME_IDS.cannon, lvl: 10, timer: 7200 };
const BUILDER_REMINDER = { kind: 'builderFree', time: null, enabled: true };

/** Two villages with a builder reminder and a job that ends in two hours. */
async function startListening() {
  const { device, store, getRecords, villageId } = await openTestStore({
    villages: {
      Northwatch: createExportText({ buildings: [RUNNING_CANNON] }),
      Mossgate: createExportText({ tag: '#9GRJ02CUL', buildings: [RUNNING_CANNON] }),
    },
  });
  const { notifications } = device.services;
  startReminderListener(store, device.services);

  async function runAndSync(thunk) {
    await store.dispatch(thunk);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }

  for (const { village } of getRecords()) {
    await store.dispatch(saveReminder(village.id, BUILDER_REMINDER));
  }
  await runAndSync(checkPermission({ canPrompt: true }));
  jest.mocked(getSchedule).mockClear();
  return {
    store,
    villageId,
    notifications,
    runAndSync,
    clock: device.clock,
    timer: getRecords()[0].state.timers[0],
    listAlerts: () =>
      notifications.listPending().map(({ title, firesAt }) => [title, (firesAt - NOW) / SECOND_MS]),
  };
}

const MOSSGATE_ALERT = ['Mossgate: Builder 1 is free', 7200];

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

describe('startReminderListener', () => {
  it('fault 24: a rename replaces the alerts of that village only', async () => {
    const { villageId, runAndSync, listAlerts } = await startListening();

    await runAndSync(renameVillage(villageId, 'Southwatch'));

    expect(listAlerts()).toEqual([['Southwatch: Builder 1 is free', 7200], MOSSGATE_ALERT]);
  });

  it('fault 24: a potion moves the alerts of that village only', async () => {
    const { villageId, runAndSync, listAlerts } = await startListening();

    await runAndSync(logPotion(villageId, 'builderPotion', 1));

    expect(listAlerts()).toEqual([['Northwatch: Builder 1 is free', 720], MOSSGATE_ALERT]);
  });

  it('fault 24: an edited finish time leaves no outdated alert', async () => {
    const { villageId, timer, runAndSync, listAlerts } = await startListening();

    await runAndSync(logRemainingTime(villageId, timer, HOUR_MS));

    expect(listAlerts()).toEqual([['Northwatch: Builder 1 is free', 3600], MOSSGATE_ALERT]);
  });

  it('fault 25: a fresh export of the same job moves its one alert', async () => {
    const { clock, runAndSync, listAlerts } = await startListening();
    const buildings = [{ ...RUNNING_CANNON, timer: 3600 - 116 }];
    clock.setValue(NOW + HOUR_MS);

    await runAndSync(
      applyImport(parseExportText(createExportText({ exportedAt: NOW + HOUR_MS, buildings }))),
    );

    expect(listAlerts()).toEqual([['Northwatch: Builder 1 is free', 7200 - 116], MOSSGATE_ALERT]);
  });

  it('fault 25: an alarm from an earlier app version is cancelled', async () => {
    const { notifications, runAndSync } = await startListening();
    await notifications.scheduleNotification({
      id: 'legacy',
      type: 'date',
      firesAt: NOW + HOUR_MS,
    });

    await runAndSync(checkPermission({ canPrompt: false }));

    expect(await notifications.listPendingIds()).not.toContain('legacy');
  });

  it.each([
    ['its upgrade is cancelled', (villageId, timer) => logUpgradeCancellation(villageId, timer)],
    [
      'its reminder is turned off',
      (villageId) => saveReminder(villageId, { ...BUILDER_REMINDER, enabled: false }),
    ],
    ['its village is deleted', (villageId) => deleteVillage(villageId)],
    [
      'its village becomes inactive',
      (villageId) =>
        changeVillage(villageId, ({ village }) => ({
          patch: { village: { ...village, active: false } },
        })),
    ],
  ])('cancels an alert when %s', async (_, createChange) => {
    const { villageId, timer, runAndSync, listAlerts } = await startListening();

    await runAndSync(createChange(villageId, timer));

    expect(listAlerts()).toEqual([MOSSGATE_ALERT]);
  });

  it('leaves a due alert for the system to deliver', async () => {
    const { clock, runAndSync, listAlerts } = await startListening();
    clock.setValue(NOW + 2 * HOUR_MS);

    await runAndSync(advanceClock());

    expect(listAlerts()).toHaveLength(2);
  });

  it('neither replans nor reschedules when only the clock advances', async () => {
    const { clock, notifications, runAndSync } = await startListening();
    jest.spyOn(notifications, 'scheduleNotification');
    clock.setValue(NOW + HOUR_MS);

    await runAndSync(advanceClock());

    expect(getSchedule).not.toHaveBeenCalled();
    expect(notifications.scheduleNotification).not.toHaveBeenCalled();
  });

  it('schedules everything again after a time-zone change', async () => {
    const { notifications, runAndSync } = await startListening();
    jest.spyOn(notifications, 'scheduleNotification');
    const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);

    await runAndSync(checkPermission({ canPrompt: false }));
    offsetSpy.mockRestore();

    expect(notifications.scheduleNotification).toHaveBeenCalledTimes(2);
  });

  it('replans only the village that changed', async () => {
    const { villageId, runAndSync } = await startListening();

    await runAndSync(logPotion(villageId, 'builderPotion', 1));

    expect(getSchedule).toHaveBeenCalledTimes(1);
  });

  it('builds no schedule in the task of the change', async () => {
    const { store, villageId } = await startListening();

    await store.dispatch(logPotion(villageId, 'builderPotion', 1));
    await new Promise(setImmediate);

    expect(getSchedule).not.toHaveBeenCalled();
  });

  it('retries a rejected alert on the next clock advance', async () => {
    const { villageId, clock, notifications, runAndSync, listAlerts } = await startListening();
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('rejected'));
    await runAndSync(renameVillage(villageId, 'Southwatch'));
    clock.setValue(NOW + SECOND_MS);

    await runAndSync(advanceClock());

    expect(listAlerts()[0]).toEqual(['Southwatch: Builder 1 is free', 7200]);
  });
});
