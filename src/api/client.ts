import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Services } from '../services/services';

const REQUEST_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({ error: z.object({ code: z.string() }) });

/** `offline` covers an unreachable server and a timeout. `code` is the server's error code. */
export type ApiFailure = { kind: 'offline' } | { kind: 'rejected'; status: number; code: string };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

export interface ApiClient {
  sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>>;
}

function getFailure(error: unknown): ApiFailure {
  if (!isAxiosError(error) || !error.response) {
    return { kind: 'offline' };
  }
  const code = errorBodySchema.safeParse(error.response.data).data?.error.code ?? 'unknown';
  return { kind: 'rejected', status: error.response.status, code };
}

export function createApiClient({ api, connectivity }: Services): ApiClient {
  const instance = create({
    baseURL: api.baseUrl,
    adapter: api.adapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  return {
    async sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
      if (!connectivity.isOnline()) {
        return { ok: false, failure: { kind: 'offline' } };
      }
      try {
        return { ok: true, data: (await instance.request<Data>(config)).data };
      } catch (error) {
        return { ok: false, failure: getFailure(error) };
      }
    },
  };
}
