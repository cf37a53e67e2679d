import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createOpenApiJson } from '../scripts/openApiDocument.js';
import { startListener } from '../src/http/listen.js';
import { createLogger } from '../src/logger.js';
import { createBackup, startTestServer } from './support/testServer.js';

describe('the error shape', () => {
  it('covers an unknown route', async () => {
    const server = await startTestServer();

    expect((await server.get('/villages')).body).toEqual({
      error: { code: 'routeNotFound', message: 'No such route' },
    });
  });

  it('covers a body that is not JSON', async () => {
    const client = (await startTestServer()).addHeaders({ 'Content-Type': 'text/plain' });

    expect((await client.post('/auth/verify', 'code=123456')).error.code).toBe('invalidRequest');
  });

  it('covers an oversized sign-in body', async () => {
    const server = await startTestServer();

    expect((await server.requestCode('x'.repeat(5000))).error.code).toBe('payloadTooLarge');
  });
});

describe('the production app', () => {
  it('has no inbox route', async () => {
    const server = await startTestServer();

    expect((await server.get('/dev/inbox')).status).toBe(404);
  });

  it('matches openapi.json, which `npm run generate:openapi` updates', async () => {
    expect(await readFile('openapi.json', 'utf8')).toBe(createOpenApiJson());
  });
});

describe('the log', () => {
  it("holds only each request's route and outcome", async () => {
    const server = await startTestServer();
    const player = await server.signIn();

    await player.post('/backups', createBackup());
    await player.get('/backups/backup-1');

    const entries = server.logLines.map((line) => JSON.parse(line));
    expect(entries.map(({ route }) => route)).toEqual([
      '/auth/request-code',
      '/auth/verify',
      '/backups',
      '/backups/:id',
    ]);
    expect([...new Set(entries.flatMap(Object.keys))].join()).toBe(
      'level,time,pid,hostname,method,route,status,durationMs,msg',
    );
  });

  it("omits an error's message, which can quote a request", () => {
    const lines: string[] = [];
    const error = new TypeError('secret\n    at secret', { cause: new Error('secret') });

    createLogger('error', { write: (line) => lines.push(line) }).error({ error });

    expect(lines).toEqual([expect.not.stringContaining('secret')]);
  });
});

describe('closing a listener', () => {
  it('lets a request in flight finish', async () => {
    let closing: Promise<void>;
    async function closeAndRespond() {
      closing = listener.close();
      await new Promise((resolve) => setTimeout(resolve, 200));
      return new Response('finished');
    }
    const listener = await startListener(
      { fetch: closeAndRespond },
      { port: 0, host: '127.0.0.1' },
    );

    const response = await fetch(`http://127.0.0.1:${listener.port}`);
    await closing;

    expect(await response.text()).toBe('finished');
  });
});
