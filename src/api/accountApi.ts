import type { ApiClient, ApiResult } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export function postCodeRequest(
  api: ApiClient,
  data: Schemas['CodeRequest'],
): Promise<ApiResult<Schemas['CodeReceipt']>> {
  return api.sendRequest({ method: 'POST', url: '/auth/request-code', data });
}

export function postVerification(
  api: ApiClient,
  data: Schemas['Verification'],
): Promise<ApiResult<Schemas['Session']>> {
  return api.sendRequest({ method: 'POST', url: '/auth/verify', data });
}

export function postSignOut(api: ApiClient): Promise<ApiResult<void>> {
  return api.sendRequest({ method: 'POST', url: '/auth/sign-out' });
}

export function sendAccountDeletion(api: ApiClient): Promise<ApiResult<void>> {
  return api.sendRequest({ method: 'DELETE', url: '/account' });
}

export function fetchPlan(api: ApiClient): Promise<ApiResult<Schemas['Plan']>> {
  return api.sendRequest({ url: '/plan' });
}

export function postTrial(api: ApiClient): Promise<ApiResult<Schemas['Plan']>> {
  return api.sendRequest({ method: 'POST', url: '/plan/trial' });
}
