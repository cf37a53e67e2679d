import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createDeviceConnectivity } from './deviceConnectivity';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { pickDeviceFile } from './pickDeviceFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ size: 42, text: async () => `text of ${uri}` })),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => new Promise(() => undefined),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

describe('pickDeviceFile', () => {
  it('reads the cached copy of the picked file', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/a.json' }],
    });

    expect(await (await pickDeviceFile()).readText()).toBe('text of file:///cache/a.json');
  });

  it('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDeviceFile()).toBeNull();
  });
});

describe('createDeviceConnectivity', () => {
  it.each([
    [false, false],
    [undefined, true],
  ])('treats isConnected %s as online %s', (isConnected, expectedOnline) => {
    const connectivity = createDeviceConnectivity();

    addNetworkStateListener.mock.lastCall[0]({ isConnected });

    expect(connectivity.isOnline()).toBe(expectedOnline);
  });
});

describe('DeviceDateTimePicker', () => {
  function pickNativeValue(date) {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
    } else {
      act(() => NativePicker.mock.lastCall[0].onValueChange({}, date));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    }
  }

  it('confirms the value of the native picker', () => {
    const onConfirm = jest.fn();
    const picked = new Date(2027, 0, 8, 21, 30);
    render(
      <DeviceDateTimePicker
        title="Time"
        mode="time"
        value={new Date(0)}
        onConfirm={onConfirm}
        onDismiss={jest.fn()}
      />,
      { wrapper: PaperProvider },
    );

    pickNativeValue(picked);

    expect(onConfirm).toHaveBeenCalledWith(picked);
  });
});
