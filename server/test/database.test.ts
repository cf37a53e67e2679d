import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { runMigrations } from '../dev/localDatabase.js';
import { deleteExpiredRows } from '../src/database.js';
import { Prisma } from '../src/generated/prisma/client.js';
import { getListeningPort } from '../src/http/listen.js';
import { runBehindRowLock } from './support/rowLocks.js';
import { createBackup, DAY_MS, NOW, startTestServer } from './support/testServer.js';

/** A loopback proxy to PostgreSQL. `stop` drops every connection, as a restart does. */
async function startDatabaseProxy() {
  const url = new URL(inject('databaseUrl'));
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const proxy = createServer((clientSocket) => {
    const databaseSocket = connect(target);
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.push(socket.on('error', () => socket.destroy()));
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${getListeningPort(proxy)}`;
  function stopProxy() {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stopProxy);
  return {
    url: url.href,
    stop: stopProxy,
    start: () => once(proxy.listen(Number(url.port), '127.0.0.1'), 'listening'),
  };
}

describe('the migrations', () => {
  it.each(Object.values(Prisma.ModelName))(
    'create every column of the %s model',
    async (modelName) => {
      const { prisma } = await startTestServer();

      expect(await prisma[modelName].findMany()).toEqual([]);
    },
  );

  it('can be reverted and applied again', async () => {
    await runMigrations(inject('databaseUrl'), 'down');
    await runMigrations(inject('databaseUrl'), 'up');

    expect((await (await startTestServer()).get('/health')).body).toEqual({ status: 'ok' });
  });
});

describe('deleteExpiredRows', () => {
  it('deletes an expired code and keeps an unexpired session', async () => {
    const { prisma, signIn, requestCode } = await startTestServer();
    await signIn();
    await requestCode();

    await deleteExpiredRows(prisma, NOW + DAY_MS);

    expect([await prisma.signInCode.count(), await prisma.session.count()]).toEqual([0, 1]);
  });
});

describe('a PostgreSQL outage', () => {
  it('fails the health check', async () => {
    const proxy = await startDatabaseProxy();
    const server = await startTestServer({ DATABASE_URL: proxy.url });

    proxy.stop();

    expect(await server.get('/health')).toMatchObject({
      status: 503,
      error: { code: 'databaseUnavailable' },
    });
  });

  it('answers 500 without details, and not the 401 that signs a player out', async () => {
    const proxy = await startDatabaseProxy();
    const player = await (await startTestServer({ DATABASE_URL: proxy.url })).signIn();

    proxy.stop();

    expect(await player.get('/plan')).toMatchObject({
      status: 500,
      error: { code: 'internalError', message: 'Unexpected server error' },
    });
  });

  it('ends without a restart of the server', async () => {
    const proxy = await startDatabaseProxy();
    const player = await (await startTestServer({ DATABASE_URL: proxy.url })).signIn();
    proxy.stop();
    await player.get('/plan');

    await proxy.start();

    expect((await player.get('/plan')).status).toBe(200);
  });

  it('leaves an upload that it interrupts in mid-transaction safe to retry', async () => {
    const proxy = await startDatabaseProxy();
    const player = await (await startTestServer({ DATABASE_URL: proxy.url })).signIn();
    await runBehindRowLock({ tableName: 'accounts', requestCount: 1, onBlocked: proxy.stop }, () =>
      player.post('/backups', createBackup()),
    );

    await proxy.start();

    expect((await player.post('/backups', createBackup())).status).toBe(201);
  });
});
