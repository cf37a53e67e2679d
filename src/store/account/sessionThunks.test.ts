import {
  createSignedInDevice,
  createVillageExports,
  EMAIL,
  openSignedInStore,
  signIn,
} from '../../../test/accounts';
import { dumpDatabase } from '../../../test/sqlJsConnection';
import { createTestDevice, openTestStore } from '../../../test/testDevice';
import { createBackup } from '../backups/createBackup';
import { selectUserPlan } from './planSelectors';
import { refreshPlan, startTrial } from './planThunks';
import { selectEmail } from './sessionSelectors';
import { deleteAccount, requestSignInCode, signOut } from './sessionThunks';

afterEach(() => {
  jest.useRealTimers();
});

describe('startup', () => {
  it('restores the session without a request', async () => {
    const device = await createSignedInDevice();
    device.backend.requestedRoutes.length = 0;

    const { store } = await openTestStore({ device });

    expect(selectEmail(store.getState())).toBe(EMAIL);
    expect(device.backend.requestedRoutes).toEqual([]);
  });

  it('clears a token that survived a reinstall', async () => {
    const device = await createTestDevice();
    await device.services.tokenStore.setToken('earlier-install');

    await openTestStore({ device });

    expect(await device.services.tokenStore.getToken()).toBeNull();
  });

  it('starts as a guest when the secure store cannot be read', async () => {
    const device = await createSignedInDevice();
    jest.spyOn(device.services.tokenStore, 'getToken').mockRejectedValue(new Error('keystore'));

    const { store } = await openTestStore({ device });

    expect(selectEmail(store.getState())).toBeNull();
  });
});

describe('signing in', () => {
  it('keeps the token out of the key-value storage', async () => {
    const { services } = await createSignedInDevice();

    expect(await services.keyValueStorage.getItem('account')).not.toContain(
      await services.tokenStore.getToken(),
    );
  });

  it('says "Needs connection" after 10 seconds without a reply', async () => {
    const { store, device } = await openTestStore();
    device.backend.injectFault('POST /auth/request-code', { delayMs: 60_000 });
    jest.useFakeTimers();

    const pendingMessage = store.dispatch(requestSignInCode(EMAIL));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await pendingMessage).toContain('Needs connection');
  });

  it('stays a guest when the token cannot be stored', async () => {
    const { store, device } = await openTestStore();
    jest.spyOn(device.services.tokenStore, 'setToken').mockRejectedValue(new Error('keystore'));

    expect(await signIn(store, device)).toContain('could not save your sign-in');
    expect(selectEmail(store.getState())).toBeNull();
  });
});

describe('a session', () => {
  it('ends on a 401, which clears the token', async () => {
    const { store, device } = await openSignedInStore();
    device.backend.injectFault('GET /plan', { status: 401 });

    await store.dispatch(refreshPlan());

    expect(selectUserPlan(store.getState()).tier).toBe('guest');
    expect(await device.services.tokenStore.getToken()).toBeNull();
  });

  it('survives a 500', async () => {
    const { store, device } = await openSignedInStore();
    device.backend.injectFault('GET /plan', { status: 500 });

    await store.dispatch(refreshPlan());

    expect(selectEmail(store.getState())).toBe(EMAIL);
  });

  it.each([
    ['401', { status: 401 }],
    ['plan', {}],
  ])('ignores a late %s of the previous session', async (_reply, fault) => {
    const { store, device } = await openSignedInStore();
    device.backend.injectFault('POST /plan/trial', { ...fault, delayMs: 5000 });
    jest.useFakeTimers();
    const pendingTrial = store.dispatch(startTrial());
    await store.dispatch(signOut());
    await signIn(store, device, 'other@example.com');

    await jest.advanceTimersByTimeAsync(5000);
    await pendingTrial;

    expect(selectUserPlan(store.getState()).tier).toBe('free');
  });
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const { store, device } = await openSignedInStore();

    await store.dispatch(signOut());
    await new Promise(setImmediate);

    expect(device.backend.accounts.get(EMAIL).tokens.size).toBe(0);
  });

  it('works offline', async () => {
    const { store, device } = await openSignedInStore();
    device.isOnline.setValue(false);

    await store.dispatch(signOut());

    expect(await device.services.tokenStore.getToken()).toBeNull();
  });

  it('deletes no village data', async () => {
    const { store, device } = await openSignedInStore(createVillageExports(3));
    const expectedTables = await dumpDatabase(device.connection);

    await store.dispatch(signOut());

    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
  });
});

describe('deleteAccount', () => {
  it('leaves the device as it was before any backup', async () => {
    const { store, device } = await openSignedInStore(createVillageExports(1));
    const expectedTables = await dumpDatabase(device.connection);
    await store.dispatch(createBackup());

    await store.dispatch(deleteAccount());

    expect(await dumpDatabase(device.connection)).toEqual(expectedTables);
  });

  it('keeps the session when the server is unreachable', async () => {
    const { store, device } = await openSignedInStore();
    device.backend.injectFault('DELETE /account', { drop: 'request' });

    expect(await store.dispatch(deleteAccount())).toContain('Needs connection');
    expect(selectEmail(store.getState())).toBe(EMAIL);
  });
});
