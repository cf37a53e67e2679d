import { describe, expect, it } from 'vitest';
import {
  createClanBody,
  createReply,
  GAME_KEY,
  startGameServer,
  waitForAbort,
} from './support/gameServer.js';
import { countStatus, NOW, runConcurrently } from './support/testServer.js';

const CLAN_PATH = '/clans/#CCC';

describe('a game API request', () => {
  it('sends the key as a bearer token', async () => {
    const server = await startGameServer({});

    await server.get('/clans/%23CCC');

    expect(server.upstreamRequests).toEqual([
      { path: CLAN_PATH, authorization: `Bearer ${GAME_KEY}` },
    ]);
  });

  it.each(['2pq8lyv9o', ' #2PQ8 LYV90 ', '＃２PQ8LYV90\u200E'])(
    'reads the tag %j as #2PQ8LYV90',
    async (tag) => {
      const server = await startGameServer({});

      await server.get(`/profiles/${encodeURIComponent(tag)}`);

      expect(server.upstreamRequests[0].path).toBe('/players/#2PQ8LYV90');
    },
  );

  it.each(['2P', 'CCC/currentwar', 'CCC?limit=1', 'C'.repeat(13)])(
    'is not sent for the tag %j',
    async (tag) => {
      const server = await startGameServer({});

      const { error } = await server.get(`/clans/${encodeURIComponent(tag)}`);

      expect([error.code, server.upstreamRequests]).toEqual(['invalidRequest', []]);
    },
  );

  it('is not sent without a key', async () => {
    const server = await startGameServer({}, { GAME_API_TOKEN: '' });

    const { error } = await server.get('/clans/CCC');

    expect([error.code, server.upstreamRequests]).toEqual(['gameKeyMissing', []]);
  });

  it('times out', async () => {
    const server = await startGameServer(
      { [CLAN_PATH]: waitForAbort },
      { GAME_API_TIMEOUT_MS: '50' },
    );

    expect((await server.get('/clans/CCC')).error).toEqual({
      code: 'gameUnavailable',
      message: 'The game API timed out',
    });
  });
});

describe('a game API failure', () => {
  it.each([
    [404, { reason: 'notFound' }, 'tagNotFound'],
    [403, { reason: 'accessDenied', message: 'Invalid authorization' }, 'gameKeyRefused'],
    [403, { reason: 'accessDenied.invalidIp' }, 'gameKeyRefused'],
    [429, { reason: 'requestThrottled' }, 'gameThrottled'],
    [503, { reason: 'inMaintenance' }, 'gameMaintenance'],
    [500, { reason: 'unknownException' }, 'gameUnavailable'],
    [200, { unexpected: true }, 'gameUnavailable'],
  ])('with status %i and body %j is %s', async (status, body, expectedCode) => {
    const server = await startGameServer({ '/clans/#CCC/currentwar': createReply(body, status) });

    expect((await server.get('/clans/CCC/war')).error.code).toBe(expectedCode);
  });

  it.each([
    [200, 'gameUnavailable'],
    [502, 'gameUnavailable'],
    [503, 'gameMaintenance'],
  ])('with status %i and an HTML body is %s', async (status, expectedCode) => {
    const server = await startGameServer({ [CLAN_PATH]: () => new Response('<html>', { status }) });

    expect((await server.get('/clans/CCC')).error.code).toBe(expectedCode);
  });

  it('puts neither the key nor the upstream message in the response or the log', async () => {
    const body = { reason: 'accessDenied.invalidIp', message: `${GAME_KEY} is not for 192.0.2.44` };
    const server = await startGameServer({ [CLAN_PATH]: createReply(body, 403) });

    const { text } = await server.get('/clans/CCC');

    expect([text, ...server.logLines].join()).not.toMatch(/secret-game-key|192\.0\.2\.44/);
  });

  it('is not cached', async () => {
    const replies = { [CLAN_PATH]: createReply({}, 500) };
    const server = await startGameServer(replies);
    await server.get('/clans/CCC');

    replies[CLAN_PATH] = createReply(createClanBody());

    expect((await server.get('/clans/CCC')).status).toBe(200);
  });
});

describe('the game API cache', () => {
  it('makes one upstream call for 100 concurrent requests', async () => {
    async function replySlowly() {
      await new Promise((resolve) => setTimeout(resolve, 300));
      return createReply(createClanBody())();
    }
    const server = await startGameServer({ [CLAN_PATH]: replySlowly });

    const responses = await runConcurrently(100, () => server.get('/clans/CCC'));

    expect([countStatus(responses, 200), server.upstreamRequests.length]).toEqual([100, 1]);
  });

  it.each([
    ['max-age=120', 119_000, 1],
    ['max-age=120', 121_000, 2],
    ['public max-age=600', 599_000, 1],
    ['max-age=0', 1000, 2],
    ['', 61_000, 2],
  ])('with %j has made, after %i ms, %i calls', async (cacheControl, elapsedMs, expectedCount) => {
    const server = await startGameServer({
      [CLAN_PATH]: createReply(createClanBody(), 200, cacheControl),
    });
    await server.get('/clans/CCC');

    server.advanceClock(elapsedMs);
    await server.get('/clans/CCC');

    expect(server.upstreamRequests).toHaveLength(expectedCount);
  });

  it('dates a cached answer by its upstream call', async () => {
    const server = await startGameServer({ [CLAN_PATH]: createClanBody() });
    await server.get('/clans/CCC');

    server.advanceClock(30_000);

    expect((await server.get('/clans/CCC')).body.fetchedAt).toBe(NOW);
  });

  it('evicts the oldest answer when it is full', async () => {
    const largeBody = createClanBody({ padding: 'x'.repeat(17_000_000) });
    const server = await startGameServer({ [CLAN_PATH]: largeBody, '/clans/#RRR': largeBody });

    for (const tag of ['CCC', 'RRR', 'RRR', 'CCC']) {
      await server.get(`/clans/${tag}`);
    }

    expect(server.upstreamRequests.map(({ path }) => path)).toEqual([
      CLAN_PATH,
      '/clans/#RRR',
      CLAN_PATH,
    ]);
  });
});

describe('game API rate limits', () => {
  it.each([
    [29_000, 1],
    [30_000, 2],
  ])('have allowed, %i ms after a 429, %i upstream calls', async (elapsedMs, expectedCount) => {
    const server = await startGameServer({ [CLAN_PATH]: createReply({}, 429) });
    await server.get('/clans/CCC');

    server.advanceClock(elapsedMs);
    await server.get('/clans/RRR');

    expect(server.upstreamRequests).toHaveLength(expectedCount);
  });

  it('hold a request while other instances have used up the upstream cap', async () => {
    let receivedAt = 0;
    function recordRequestTime() {
      receivedAt = Date.now();
      return Response.json(createClanBody());
    }
    const server = await startGameServer({ [CLAN_PATH]: recordRequestTime });
    await server.get('/clans/RRR');
    const windowEndsAt = Date.now() + 500;
    await server.prisma.rateLimit.updateMany({
      where: { key: { startsWith: 'gameApi:' } },
      data: { points: 25, expire: windowEndsAt },
    });

    await server.get('/clans/CCC');

    expect(receivedAt).toBeGreaterThanOrEqual(windowEndsAt);
  });

  it('allow a client 120 requests a minute', async () => {
    const server = await startGameServer({ [CLAN_PATH]: createClanBody() });

    const responses = await runConcurrently(121, () => server.get('/clans/CCC'));

    expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(['rateLimited']);
  });
});
