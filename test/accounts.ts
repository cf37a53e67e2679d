import { requestSignInCode, verifySignInCode } from '../src/store/account/sessionThunks';
import { downloadBackup, restoreBackup } from '../src/store/backups/restoreThunks';
import type { AppStore } from '../src/store/types';
import { createTestDevice, openTestStore, type TestDevice, type TestSetup } from './testDevice';
import { createExportText } from './villages';

export const EMAIL = 'chief@example.com';

const TAG_CHARACTERS = '0289PYLQGRJCUV';

export async function signIn(store: AppStore, { backend }: TestDevice, email = EMAIL) {
  await store.dispatch(requestSignInCode(email));
  return store.dispatch(verifySignInCode(email, backend.readCode(email)));
}

/** A fresh install that is signed in as `EMAIL`. */
export async function createSignedInDevice(backend?: TestDevice['backend']) {
  const { device, store } = await openTestStore({ device: await createTestDevice({ backend }) });
  await signIn(store, device);
  return device;
}

export async function openSignedInStore(
  villages: TestSetup['villages'] = {},
  backend?: TestDevice['backend'],
) {
  return openTestStore({ device: await createSignedInDevice(backend), villages });
}

/** Returns the backups that the backend holds for `EMAIL`, newest first. */
export function getStoredBackups({ backend }: TestDevice) {
  return backend.accounts.get(EMAIL).backups;
}

/** Returns `count` exports with distinct tags, keyed "Village 1", "Village 2" and so on. */
export function createVillageExports(count: number) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => {
      const tag = `#PQ${TAG_CHARACTERS[Math.floor(index / 10)]}${TAG_CHARACTERS[index % 10]}`;
      return [`Village ${index + 1}`, createExportText({ tag })];
    }),
  );
}

/** Resolves to true when the account's latest backup was restored. */
export async function restoreLatestBackup(store: AppStore, device: TestDevice) {
  const result = await store.dispatch(downloadBackup(getStoredBackups(device)[0].entry, jest.fn()));
  return result.ok && store.dispatch(restoreBackup(result.data));
}
