import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runBehindRowLock } from './support/rowLocks.js';
import {
  countStatus,
  createBackup,
  MINUTE_MS,
  NOW,
  runConcurrently,
  startInstance,
  startTestServer,
} from './support/testServer.js';

const MAX_BODY_BYTES = 64 * 1024 * 1024;

function createBodyOfSize(sizeBytes: number) {
  const emptyBody = JSON.stringify(createBackup({ data: { padding: '' } }));
  return emptyBody.replace('""', `"${'x'.repeat(sizeBytes - emptyBody.length)}"`);
}

async function signInPlayer() {
  return (await startTestServer()).signIn();
}

describe('POST /backups', () => {
  it('stores one backup for concurrent retries on two instances', async () => {
    const player = await signInPlayer();
    const clients = [player, (await startInstance()).useToken(player.token)];

    const responses = await runBehindRowLock({ tableName: 'accounts', requestCount: 12 }, (index) =>
      clients[index % 2].post('/backups', createBackup()),
    );

    expect([countStatus(responses, 201), countStatus(responses, 200)]).toEqual([1, 11]);
  });

  it('keeps the first upload of an id', async () => {
    const player = await signInPlayer();
    await player.post('/backups', createBackup());

    await player.post('/backups', createBackup({ data: {} }));

    expect((await player.get('/backups/backup-1')).body).toEqual(createBackup());
  });

  it('stores 30 of 35 concurrent backups', async () => {
    const player = await signInPlayer();

    const responses = await runConcurrently(35, (index) =>
      player.post('/backups', createBackup({ id: `backup-${index}` })),
    );

    expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(
      Array(5).fill('backupLimitReached'),
    );
  });

  it('acknowledges a retry when the account is at its limit', async () => {
    const player = await signInPlayer();
    await runConcurrently(30, (index) =>
      player.post('/backups', createBackup({ id: `backup-${index}` })),
    );

    expect((await player.post('/backups', createBackup({ id: 'backup-29' }))).status).toBe(200);
  });

  it('accepts a body of 64 MB', async () => {
    const player = await signInPlayer();

    const { body } = await player.post('/backups', createBodyOfSize(MAX_BODY_BYTES));

    expect(body.sizeBytes).toBe(MAX_BODY_BYTES);
  });

  it('refuses a body of one byte more', async () => {
    const player = await signInPlayer();

    const { status, error } = await player.post('/backups', createBodyOfSize(MAX_BODY_BYTES + 1));

    expect([status, error.code]).toEqual([413, 'payloadTooLarge']);
  });

  it('refuses cut-off JSON', async () => {
    const player = await signInPlayer();

    const { error } = await player.post('/backups', JSON.stringify(createBackup()).slice(0, -5));

    expect(error.code).toBe('invalidRequest');
  });

  it('names an invalid field by its path', async () => {
    const player = await signInPlayer();
    const summary = { ...createBackup().summary, snapshotCount: -1 };

    const { error } = await player.post('/backups', createBackup({ summary }));

    expect(error.message).toMatch(/^summary\.snapshotCount: /);
  });
});

describe('GET /backups', () => {
  it('lists summaries without data, newest first', async () => {
    const server = await startTestServer();
    const player = await server.signIn();
    await player.post('/backups', createBackup({ id: 'backup-1' }));
    server.advanceClock(MINUTE_MS);
    await player.post('/backups', createBackup({ id: 'backup-2' }));

    const { body } = await player.get('/backups');

    const fields = {
      formatVersion: 1,
      summary: createBackup().summary,
      sizeBytes: JSON.stringify(createBackup()).length,
    };
    expect(body.backups).toEqual([
      { ...fields, id: 'backup-2', createdAt: NOW + MINUTE_MS },
      { ...fields, id: 'backup-1', createdAt: NOW },
    ]);
  });

  it.each(['O\'Hara"; --', 'قرية 🏰', 'a\u0000b', 'cut \ud83c'])(
    'returns the village name %j unchanged',
    async (name) => {
      const player = await signInPlayer();
      const summary = { villageCount: 1, snapshotCount: 0, villages: [{ name, townHall: 9 }] };

      await player.post('/backups', createBackup({ summary }));

      expect((await player.get('/backups')).body.backups[0].summary).toEqual(summary);
    },
  );
});

describe('GET /backups/{id}', () => {
  it.each(['gzip', 'identity'])(
    'returns any JSON byte for byte with %s encoding',
    async (encoding) => {
      const player = (await signInPlayer()).addHeaders({ 'Accept-Encoding': encoding });
      const values = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 1, numRuns: 25 });

      for (const [index, value] of values.entries()) {
        const text = JSON.stringify(createBackup({ id: `backup-${index}`, data: { value } }));
        await player.post('/backups', text);

        expect((await player.get(`/backups/backup-${index}`)).text).toBe(text);
      }
    },
  );

  it('forbids HTTP caching', async () => {
    const player = await signInPlayer();
    await player.post('/backups', createBackup());

    expect((await player.get('/backups/backup-1')).headers.get('Cache-Control')).toBe('no-store');
  });

  it('does not find a deleted backup', async () => {
    const player = await signInPlayer();
    await player.post('/backups', createBackup());

    await player.delete('/backups/backup-1');

    expect((await player.get('/backups/backup-1')).error.code).toBe('backupNotFound');
  });

  it('does not find a malformed id', async () => {
    const player = await signInPlayer();

    expect((await player.get('/backups/%00')).error.code).toBe('backupNotFound');
  });
});

describe("another account's backup", () => {
  async function signInTwoPlayers() {
    const server = await startTestServer();
    const owner = await server.signIn();
    await owner.post('/backups', createBackup());
    return { owner, otherPlayer: await server.signIn('other@example.com') };
  }

  it('is not listed', async () => {
    const { otherPlayer } = await signInTwoPlayers();

    expect((await otherPlayer.get('/backups')).body.backups).toEqual([]);
  });

  it('cannot be read', async () => {
    const { otherPlayer } = await signInTwoPlayers();

    expect((await otherPlayer.get('/backups/backup-1')).status).toBe(404);
  });

  it('cannot be deleted', async () => {
    const { owner, otherPlayer } = await signInTwoPlayers();

    await otherPlayer.delete('/backups/backup-1');

    expect((await owner.get('/backups/backup-1')).status).toBe(200);
  });

  it('does not reserve its id', async () => {
    const { otherPlayer } = await signInTwoPlayers();

    expect((await otherPlayer.post('/backups', createBackup())).status).toBe(201);
  });
});
