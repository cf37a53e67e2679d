import { onTestFinished } from 'vitest';
import { startListener } from '../../src/http/listen.js';
import { startTestServer } from './testServer.js';

export const GAME_KEY = 'secret-game-key';

export function createReply(body: unknown, status = 200, cacheControl = 'max-age=60') {
  return () => Response.json(body, { status, headers: { 'Cache-Control': cacheControl } });
}

/**
 * Starts a server whose game API answers from `replies`, keyed by decoded path. A value is a JSON
 * body or a request handler. Any other path is a 404.
 */
export async function startGameServer(replies: Record<string, unknown>, variables = {}) {
  const upstreamRequests: { path: string; authorization: string }[] = [];
  function handleRequest(request: Request) {
    const path = decodeURIComponent(new URL(request.url).pathname);
    upstreamRequests.push({ path, authorization: request.headers.get('Authorization') });
    const reply = replies[path] ?? createReply({ reason: 'notFound' }, 404, 'public max-age=600');
    return (typeof reply === 'function' ? reply : createReply(reply))(request);
  }
  const upstream = await startListener({ fetch: handleRequest }, { port: 0, host: '127.0.0.1' });
  onTestFinished(upstream.close);
  const gameVariables = {
    GAME_API_URL: `http://127.0.0.1:${upstream.port}`,
    GAME_API_TOKEN: GAME_KEY,
    GAME_API_TIMEOUT_MS: '30000',
    ...variables,
  };
  return { ...(await startTestServer(gameVariables)), upstreamRequests };
}

/** Answers only after the client has given up. */
export function waitForAbort(request: Request) {
  return new Promise((resolve) =>
    request.signal.addEventListener('abort', () => resolve(new Response())),
  );
}

export function createClanBody(overrides = {}) {
  return { tag: '#CCC', name: 'Iron Lanterns', clanLevel: 12, ...overrides };
}

export function createMemberBody(tag: string, mapPosition: number, overrides = {}) {
  return { tag, name: `Player ${tag}`, townhallLevel: 15, mapPosition, ...overrides };
}

export function createSideBody(tag: string, stars = 0, destructionPercentage = 0, members = []) {
  return { tag, name: `Clan ${tag}`, attacks: 0, stars, destructionPercentage, members };
}

export function createWarBody(
  state: string,
  clan = createSideBody('#CCC'),
  opponent = createSideBody('#RRR'),
) {
  return {
    state,
    teamSize: 15,
    startTime: '20270108T060000.000Z',
    endTime: '20270109T060000.000Z',
    clan,
    opponent,
  };
}

export function createGroupBody(clanTags: string[], rounds: string[][]) {
  return {
    state: 'inWar',
    season: '2027-01',
    clans: clanTags.map((tag) => ({ tag, name: `Clan ${tag}` })),
    rounds: rounds.map((warTags) => ({ warTags })),
  };
}
