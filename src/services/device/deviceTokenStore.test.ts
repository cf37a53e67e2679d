import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { deviceTokenStore } from './deviceTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => {
  const keychain = new Map<string, string>();
  jest.mocked(getItemAsync).mockImplementation(async (key) => keychain.get(key) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, value) => void keychain.set(key, value));
  jest.mocked(deleteItemAsync).mockImplementation(async (key) => void keychain.delete(key));
});

describe('deviceTokenStore', () => {
  it('returns the token that it stored', async () => {
    await deviceTokenStore.setToken('secret');

    expect(await deviceTokenStore.getToken()).toBe('secret');
  });

  it('returns null after the token is cleared', async () => {
    await deviceTokenStore.setToken('secret');

    await deviceTokenStore.clearToken();

    expect(await deviceTokenStore.getToken()).toBeNull();
  });

  it('restricts the token to this device', async () => {
    await deviceTokenStore.setToken('secret');

    expect(setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'secret', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});
