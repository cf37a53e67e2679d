import type { ApiClient, ApiResult } from '../../api/client';
import type { AppThunk } from '../types';
import { selectToken } from './sessionSelectors';

const SIGNED_OUT: ApiResult<never> = {
  ok: false,
  failure: { kind: 'rejected', status: 401, code: 'unauthorized' },
};

/** Discards a reply that arrives after its session has ended, so it cannot reach another account. */
export function sendSessionRequest<Data>(
  sendRequest: (api: ApiClient) => Promise<ApiResult<Data>>,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (_dispatch, getState, { api }) => {
    const token = selectToken(getState());
    if (token === null) {
      return SIGNED_OUT;
    }
    const result = await sendRequest(api);
    return token === selectToken(getState()) ? result : SIGNED_OUT;
  };
}
