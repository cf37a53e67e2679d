import { inject, onTestFinished } from 'vitest';
import { DEV_ENV } from '../../dev/devEnv.js';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { createApp } from '../../src/app.js';
import { createDependencies } from '../../src/dependencies.js';
import { parseEnv } from '../../src/env.js';
import { startListener } from '../../src/http/listen.js';
import { createLogger } from '../../src/logger.js';

export const NOW = Date.UTC(2027, 0, 8, 9);
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const EMAIL = 'chief@example.com';

export function createClient(url: string, headers: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(`${url}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const json = text ? JSON.parse(text) : undefined;
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: json,
      error: json?.error,
    };
  }
  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
    addHeaders: (added: Record<string, string>) => createClient(url, { ...headers, ...added }),
  };
}

/** Starts one more server on loopback, on the test database as it is. It stops with the test. */
export async function startInstance(variables: NodeJS.ProcessEnv = {}) {
  const inbox = await startSmtpInbox();
  const logLines: string[] = [];
  let now = NOW;
  const dependencies = createDependencies(
    parseEnv({
      ...DEV_ENV,
      DATABASE_URL: inject('databaseUrl'),
      SMTP_URL: inbox.url,
      ...variables,
    }),
    createLogger('debug', { write: (line) => logLines.push(line) }),
    { now: () => now },
  );
  const listener = await startListener(createApp(dependencies), { port: 0, host: '127.0.0.1' });
  onTestFinished(async () => {
    await listener.close();
    await Promise.all([dependencies.close(), inbox.close()]);
  });
  const url = `http://127.0.0.1:${listener.port}`;
  const client = createClient(url);

  const requestCode = (email = EMAIL) => client.post('/auth/request-code', { email });
  const verifyCode = (code: string, email = EMAIL) => client.post('/auth/verify', { email, code });
  const useToken = (token: string) => ({
    ...client.addHeaders({ Authorization: `Bearer ${token}` }),
    token,
  });

  async function receiveCode(email = EMAIL) {
    await requestCode(email);
    return inbox.messages[0].code;
  }

  async function signIn(email = EMAIL) {
    return useToken((await verifyCode(await receiveCode(email), email)).body.token);
  }

  return {
    ...client,
    url,
    inbox,
    logLines,
    prisma: dependencies.prisma,
    advanceClock: (durationMs: number) => void (now += durationMs),
    requestCode,
    receiveCode,
    verifyCode,
    useToken,
    signIn,
  };
}

/** Starts a server on an empty database. */
export async function startTestServer(variables: NodeJS.ProcessEnv = {}) {
  const server = await startInstance(variables);
  await server.prisma.account.deleteMany();
  await server.prisma.signInCode.deleteMany();
  await server.prisma.rateLimit.deleteMany();
  return server;
}

export function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export function countStatus(responses: { status: number }[], status: number) {
  return responses.filter((response) => response.status === status).length;
}

export function createBackup(overrides: object = {}) {
  return {
    id: 'backup-1',
    formatVersion: 1,
    summary: {
      villageCount: 1,
      snapshotCount: 4,
      villages: [{ name: 'Northwatch', townHall: 19 }],
    },
    data: { villages: [{ playerTag: '#2PQ8LYV90' }] },
    ...overrides,
  };
}
