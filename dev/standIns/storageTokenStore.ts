import type { KeyValueStorage, TokenStore } from '../../src/services/services';

const TOKEN_KEY = 'dev.sessionToken';

export function createStorageTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.removeItem(TOKEN_KEY),
  };
}
