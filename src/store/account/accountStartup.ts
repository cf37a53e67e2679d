import { createApiClient, type ApiClient } from '../../api/client';
import type { Services } from '../../services/services';
import type { AppStore, AppThunk } from '../types';
import { entitlementChanged } from './accountSlice';

export function createSessionApi(services: Services, _getStore: () => AppStore): ApiClient {
  return createApiClient(services);
}

export function loadAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(entitlementChanged(await services.billing.currentEntitlement()));
  };
}
