import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { App } from '../App';
import { TypedDateTimePicker } from '../dev/standIns/TypedDateTimePicker';
import { updatePreferences } from '../src/store/preferencesSlice';
import { openTestStore, type TestDevice, type TestSetup } from './testDevice';

/** Lets pending writes and the renders that follow them finish. */
export async function flushPromises() {
  await act(() => new Promise(setImmediate));
}

/** Starts the app on whatever `device` has stored, as after a restart. */
export async function launchApp(device: TestDevice) {
  jest.mocked(AppState.addEventListener).mockClear();
  render(
    <App
      services={{
        ...device.services,
        DateTimePicker: TypedDateTimePicker,
        SheetTextInput: TextInput,
      }}
    />,
  );
  await flushPromises();
}

/** Starts the app past onboarding. With villages it opens on the first one's board. */
export async function renderApp(setup: TestSetup = {}) {
  const { device, store, villageId } = await openTestStore(setup);
  await store.dispatch(
    updatePreferences({ hasOnboarded: true, selectedVillageId: villageId ?? null }),
  );
  await launchApp(device);
  return device;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
  await flushPromises();
}

export async function openVillage(name: string) {
  await openTab('Villages');
  await pressButton(name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function toggleSwitch(label: string, value: boolean) {
  fireEvent.press(await screen.findByRole('switch', { name: label, checked: !value }));
  await flushPromises();
}

/** Sends the app to the background and brings it back `elapsedMs` later. */
export async function returnToApp(device: TestDevice, elapsedMs = 0) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('background')));
  device.clock.setValue(device.clock.getValue() + elapsedMs);
  act(() => listeners.forEach((listener) => listener('active')));
  await flushPromises();
}
