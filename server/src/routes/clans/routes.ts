import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.js';
import { tagParamsSchema } from '../../game-api/tag.js';
import { createRouter, describeJson } from '../../http/router.js';
import { GAME_ERROR_RESPONSES, limitGameRequests } from '../../middleware/limitGameRequests.js';
import { fetchClan } from './fetchClan.js';
import { fetchLeague } from './fetchLeague.js';
import { fetchWar } from './fetchWar.js';
import { clanDetailsSchema, leagueReportSchema, warReportSchema } from './schemas.js';

const clanRoute = createRoute({
  method: 'get',
  path: '/clans/{tag}',
  operationId: 'getClan',
  summary: 'Get a clan and its members',
  request: { params: tagParamsSchema },
  responses: { 200: describeJson(clanDetailsSchema, 'The clan.'), ...GAME_ERROR_RESPONSES },
});

const warRoute = createRoute({
  method: 'get',
  path: '/clans/{tag}/war',
  operationId: 'getWar',
  summary: "Get a clan's current regular or league war",
  request: { params: tagParamsSchema },
  responses: {
    200: describeJson(warReportSchema, 'The war, or why there is none to show.'),
    ...GAME_ERROR_RESPONSES,
  },
});

const leagueRoute = createRoute({
  method: 'get',
  path: '/clans/{tag}/league',
  operationId: 'getLeague',
  summary: "Get a clan's league rounds and standings",
  request: { params: tagParamsSchema },
  responses: {
    200: describeJson(leagueReportSchema, 'The league, if the clan is in one.'),
    ...GAME_ERROR_RESPONSES,
  },
});

export function createClanRouter(dependencies: Dependencies): OpenAPIHono {
  const { gameApi } = dependencies;
  const middleware = limitGameRequests(dependencies);
  const router = createRouter();

  router.openapi({ ...clanRoute, middleware }, async (context) =>
    context.json(await fetchClan(gameApi, context.req.valid('param').tag), 200),
  );
  router.openapi({ ...warRoute, middleware }, async (context) =>
    context.json(await fetchWar(gameApi, context.req.valid('param').tag), 200),
  );
  router.openapi({ ...leagueRoute, middleware }, async (context) =>
    context.json(await fetchLeague(gameApi, context.req.valid('param').tag), 200),
  );

  return router;
}
