import * as ExpoNotifications from 'expo-notifications';
import { NOW } from '../../../test/villages';
import { createDeviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const native = jest.mocked(ExpoNotifications);
const CONTENT = { id: 'alert', villageId: 'north', title: 'Title', body: 'Body' };
const TAP_RESPONSE = { notification: { request: { content: { data: { villageId: 'north' } } } } };

function requestPermission(status: string, canAskAgain: boolean) {
  native.getPermissionsAsync.mockResolvedValue({ status, canAskAgain, granted: false });
  native.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  return createDeviceNotifications().requestPermission();
}

beforeEach(() => jest.clearAllMocks());

describe('createDeviceNotifications', () => {
  it('creates the channel before it prompts', async () => {
    await requestPermission('undetermined', true);

    const [channelOrder] = native.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(native.requestPermissionsAsync.mock.invocationCallOrder[0]);
  });

  it('prompts when Android 13 reports denied before the first prompt', async () => {
    expect(await requestPermission('denied', true)).toBe('granted');
  });

  it('reports denied once the system no longer prompts', async () => {
    expect(await requestPermission('denied', false)).toBe('denied');
  });

  it.each([
    [
      { type: 'date', firesAt: NOW },
      { type: 'date', date: NOW },
    ],
    [
      { type: 'daily', time: '08:05' },
      { type: 'daily', hour: 8, minute: 5 },
    ],
  ])('schedules %j under its own id', async (timing, expectedTrigger) => {
    await createDeviceNotifications().scheduleNotification({ ...CONTENT, ...timing });

    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert',
      content: { title: 'Title', body: 'Body', sound: true, data: { villageId: 'north' } },
      trigger: { ...expectedTrigger, channelId: 'reminders' },
    });
  });

  it('lists the pending identifiers', async () => {
    native.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alert' }]);

    expect(await createDeviceNotifications().listPendingIds()).toEqual(['alert']);
  });

  it('shows a notification that fires in the foreground', async () => {
    createDeviceNotifications();

    const [handler] = native.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports and clears the tap that launched the app', () => {
    native.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
    const onTap = jest.fn();

    createDeviceNotifications().subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([['north']]);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap while the app runs', () => {
    const onTap = jest.fn();
    createDeviceNotifications().subscribeToTaps(onTap);

    native.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

    expect(onTap.mock.calls).toEqual([['north']]);
  });
});
