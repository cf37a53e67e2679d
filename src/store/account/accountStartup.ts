import { createApiClient, type ApiClient } from '../../api/client';
import type { Services } from '../../services/services';
import { clearSession, readSession } from '../../storage/sessionStorage';
import type { AppStore, AppThunk } from '../types';
import { refreshEntitlement } from './billingThunks';
import { SIGNED_OUT_MESSAGE } from './failureMessages';
import { selectToken } from './sessionSelectors';
import { sessionStarted } from './sessionSlice';
import { endSession } from './sessionThunks';

export function createSessionApi(services: Services, getStore: () => AppStore): ApiClient {
  return createApiClient(services, {
    getToken: () => selectToken(getStore().getState()),
    async onTokenRejected(token) {
      // A late 401 for an earlier session must not end the current one.
      if (token === selectToken(getStore().getState())) {
        await getStore().dispatch(endSession({ message: SIGNED_OUT_MESSAGE, isError: true }));
      }
    },
  });
}

/** Reads only the device. An unreadable secure store starts the app as a guest. */
export function loadAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, database }) => {
    // The iOS keychain survives a reinstall.
    if (database.isNew) {
      await clearSession(services);
    }
    const session = await readSession(services).catch(() => null);
    if (session) {
      dispatch(sessionStarted(session));
    }
    await dispatch(refreshEntitlement());
  };
}
