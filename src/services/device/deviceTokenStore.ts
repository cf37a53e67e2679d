import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from '../services';

const TOKEN_KEY = 'sessionToken';

/** Readable when iOS launches the app on a locked phone, and never copied to another device. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  clearToken: () => deleteItemAsync(TOKEN_KEY),
};
