import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from '../services';

const TOKEN_KEY = 'sessionToken';

export const deviceTokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => setItemAsync(TOKEN_KEY, token),
  clearToken: () => deleteItemAsync(TOKEN_KEY),
};
