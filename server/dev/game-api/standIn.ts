import { Hono, type Env } from 'hono';
import type { Clock } from '../../src/dependencies.js';
import { createClanBody, SAMPLE_CLANS } from './sampleClans.js';
import { createGroupBody, findLeagueWar, LEAGUE_CLANS } from './sampleLeague.js';
import { createPlayerBody } from './samplePlayers.js';
import { createWarBody, REGULAR_WARS } from './sampleWars.js';

export const STAND_IN_TOKEN = 'stand-in-game-key';

/** Any request for one of these tags fails, as a player or as a clan. */
const FAILURE_BY_TAG = new Map([
  ['#222', { status: 429, reason: 'requestThrottled' }],
  ['#888', { status: 503, reason: 'inMaintenance' }],
  ['#999', { status: 500, reason: 'unknownException' }],
  ['#PPP', { status: 403, reason: 'accessDenied.invalidIp' }],
]);

/** An undefined `body` is the game's 404. */
function createResponse(body: object | undefined, maxAgeSeconds: number, status = 200): Response {
  if (!body) {
    const headers = { 'Cache-Control': 'public max-age=600' };
    return Response.json({ reason: 'notFound' }, { status: 404, headers });
  }
  return Response.json(body, { status, headers: { 'Cache-Control': `max-age=${maxAgeSeconds}` } });
}

/** Serves the five routes of the game API that the server calls, with our own sample data. */
export function createGameApiStandIn(clock: Clock): Hono<Env> {
  const clanByTag = new Map(Object.values(SAMPLE_CLANS).map((clan) => [clan.tag, clan]));
  const app = new Hono<Env>();

  app.use('/:resource/:tag/*', async ({ req }, next) => {
    if (req.header('Authorization') !== `Bearer ${STAND_IN_TOKEN}`) {
      return createResponse({ reason: 'accessDenied', message: 'Invalid authorization' }, 0, 403);
    }
    const failure = FAILURE_BY_TAG.get(req.param('tag'));
    return failure ? createResponse({ reason: failure.reason }, 0, failure.status) : next();
  });

  app.get('/players/:tag', ({ req }) => createResponse(createPlayerBody(req.param('tag')), 60));

  app.get('/clans/:tag', ({ req }) => {
    const clan = clanByTag.get(req.param('tag'));
    return createResponse(clan && createClanBody(clan), 60);
  });

  app.get('/clans/:tag/currentwar', ({ req }) => {
    const clan = clanByTag.get(req.param('tag'));
    if (clan === SAMPLE_CLANS.quietHarbor) {
      return createResponse({ reason: 'accessDenied' }, 120, 403);
    }
    const war = clan && REGULAR_WARS.find(({ clans }) => clans.includes(clan));
    if (!war) {
      const side = { clanLevel: 0, attacks: 0, stars: 0, destructionPercentage: 0 };
      return createResponse(clan && { state: 'notInWar', clan: side, opponent: side }, 120);
    }
    return createResponse(createWarBody(war, clock.now()), 120);
  });

  app.get('/clans/:tag/currentwar/leaguegroup', ({ req }) => {
    const isInLeague = LEAGUE_CLANS.some(({ tag }) => tag === req.param('tag'));
    return createResponse(isInLeague ? createGroupBody(clock.now()) : undefined, 600);
  });

  app.get('/clanwarleagues/wars/:warTag', ({ req }) => {
    const war = findLeagueWar(req.param('warTag'));
    return createResponse(war && createWarBody(war, clock.now()), 600);
  });

  return app;
}
