import { describe, expect, it } from 'vitest';
import {
  createBackup,
  DAY_MS,
  runConcurrently,
  startInstance,
  startTestServer,
} from './support/testServer.js';

describe('sessions', () => {
  it.each([
    ['get', '/plan'],
    ['post', '/plan/trial'],
    ['get', '/backups'],
    ['post', '/backups'],
    ['get', '/backups/backup-1'],
    ['delete', '/backups/backup-1'],
    ['post', '/auth/sign-out'],
    ['delete', '/account'],
  ])('are required for %s %s', async (method, path) => {
    const server = await startTestServer();

    expect(await server[method](path)).toMatchObject({
      status: 401,
      error: { code: 'unauthorized' },
    });
  });

  it('cannot be resumed with the stored hash', async () => {
    const server = await startTestServer();
    await server.signIn();

    const { tokenHash } = await server.prisma.session.findFirst();

    expect((await server.useToken(tokenHash).get('/plan')).status).toBe(401);
  });

  it('expire after 90 days without use', async () => {
    const server = await startTestServer();
    const player = await server.signIn();

    server.advanceClock(90 * DAY_MS);

    expect((await player.get('/plan')).status).toBe(401);
  });

  it('last beyond 90 days while in use', async () => {
    const server = await startTestServer();
    const player = await server.signIn();
    server.advanceClock(89 * DAY_MS);
    await player.get('/plan');

    server.advanceClock(89 * DAY_MS);

    expect((await player.get('/plan')).status).toBe(200);
  });

  it('resolve to their own accounts under concurrent requests', async () => {
    const server = await startTestServer();
    const players = [
      await server.signIn(),
      await server.signIn('other@example.com'),
      server.useToken('unknown'),
    ];
    await players[0].post('/plan/trial');

    const responses = await runConcurrently(60, (index) => players[index % 3].get('/plan'));

    const expectedTiers = responses.map((_, index) => ['trial', 'free', undefined][index % 3]);
    expect(responses.map(({ body }) => body.tier)).toEqual(expectedTiers);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the token on every instance at once', async () => {
    const player = await (await startTestServer()).signIn();
    const playerOnOtherInstance = (await startInstance()).useToken(player.token);
    await playerOnOtherInstance.get('/plan');

    await player.post('/auth/sign-out');

    expect((await playerOnOtherInstance.get('/plan')).status).toBe(401);
  });

  it("keeps the account's other sessions", async () => {
    const server = await startTestServer();
    const [phone, tablet] = [await server.signIn(), await server.signIn()];

    await phone.post('/auth/sign-out');

    expect((await tablet.get('/plan')).status).toBe(200);
  });
});

describe('DELETE /account', () => {
  it('deletes every row of the account', async () => {
    const server = await startTestServer();
    const player = await server.signIn();
    await player.post('/backups', createBackup());
    await server.requestCode();

    await player.delete('/account');

    const { account, session, backup, signInCode } = server.prisma;
    const rowCounts = await Promise.all(
      [account, session, backup, signInCode].map((model) => model.count()),
    );
    expect(rowCounts).toEqual([0, 0, 0, 0]);
  });

  it("keeps another account's backups", async () => {
    const server = await startTestServer();
    const otherPlayer = await server.signIn('other@example.com');
    await otherPlayer.post('/backups', createBackup());

    await (await server.signIn()).delete('/account');

    expect((await otherPlayer.get('/backups')).body.backups).toHaveLength(1);
  });
});
