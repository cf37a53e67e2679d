import { create, HttpStatusCode, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Services } from '../services/services';

const REQUEST_TIMEOUT_MS = 10_000;

const errorDetailsSchema = z.object({
  code: z.string(),
  retryAfterSeconds: z.number().optional(),
  remainingAttemptCount: z.number().optional(),
});
const errorBodySchema = z.object({ error: errorDetailsSchema });

/** `offline` covers an unreachable server and a timeout. `code` is the server's error code. */
export type ApiFailure =
  { kind: 'offline' } | ({ kind: 'rejected'; status: number } & z.infer<typeof errorDetailsSchema>);

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

export interface ApiClient {
  sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>>;
}

export interface SessionSource {
  /** Returns null for a guest. */
  getToken(): string | null;
  onTokenRejected(token: string): Promise<void>;
}

function getFailure(error: unknown): ApiFailure {
  if (!isAxiosError(error) || !error.response) {
    return { kind: 'offline' };
  }
  const details = errorBodySchema.safeParse(error.response.data).data?.error ?? { code: 'unknown' };
  return { kind: 'rejected', status: error.response.status, ...details };
}

export function createApiClient(
  { api, connectivity }: Services,
  session: SessionSource,
): ApiClient {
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
      const token = session.getToken();
      const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      try {
        return { ok: true, data: (await instance.request<Data>({ ...config, headers })).data };
      } catch (error) {
        if (token && isAxiosError(error) && error.status === HttpStatusCode.Unauthorized) {
          await session.onTokenRejected(token);
        }
        return { ok: false, failure: getFailure(error) };
      }
    },
  };
}
