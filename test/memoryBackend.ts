import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createAccountRoutes, createErrorReply } from './backend/accountRoutes';
import { createBackupRoutes } from './backend/backupRoutes';

interface Fault {
  /** Delays the reply. At the request's timeout or above, the request times out. */
  delayMs?: number;
  /** A dropped `reply` is lost after the request has taken effect. */
  drop?: 'request' | 'reply';
  /** Answers with this status instead of handling the request. */
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
}

/** The server's account, plan and backup routes in memory. Any other route is unreachable. */
export function createMemoryBackend(getNow: () => number) {
  const { accounts, codes, publicRoutes, ...accountRoutes } = createAccountRoutes(getNow);
  const { limits, ...backupRoutes } = createBackupRoutes(getNow);
  const routes = { ...publicRoutes, ...accountRoutes.sessionRoutes, ...backupRoutes.sessionRoutes };
  const faults = new Map<string, Fault>();
  const requestedRoutes: string[] = [];

  function handleRequest(route: string, { url, headers, data }: InternalAxiosRequestConfig) {
    const token = String(headers.Authorization).replace('Bearer ', '');
    const account = [...accounts.values()].find(({ tokens }) => tokens.has(token));
    return account || route in publicRoutes
      ? routes[route]({ account, token, body: data, id: url.split('/')[2] })
      : createErrorReply(401, 'unauthorized');
  }

  const adapter: AxiosAdapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url.replace(/^\/backups\/.+/, '/backups/:id')}`;
    const { delayMs, drop, status, code = 'internalError', ...details } = faults.get(route) ?? {};
    faults.delete(route);
    requestedRoutes.push(route);
    if (drop === 'request' || !(route in routes)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const reply = status ? createErrorReply(status, code, details) : handleRequest(route, config);
    const response = {
      status: reply.status,
      data: reply.text ?? JSON.stringify(reply.data),
      headers: {},
      config,
    };
    if (delayMs) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, config.timeout)));
    }
    if (drop === 'reply' || delayMs >= config.timeout) {
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED);
    }
    if (reply.status >= 400) {
      throw new AxiosError(
        `status ${reply.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  return {
    adapter,
    accounts,
    limits,
    requestedRoutes,
    readCode: (email: string) => codes.get(email)?.code,
    /** Applies `fault` to the next request of `route`, such as "POST /backups". */
    injectFault: (route: string, fault: Fault) => void faults.set(route, fault),
  };
}
