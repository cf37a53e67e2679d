import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.js';
import { tagParamsSchema } from '../../game-api/tag.js';
import { createRouter, describeJson } from '../../http/router.js';
import { GAME_ERROR_RESPONSES, limitGameRequests } from '../../middleware/limitGameRequests.js';
import { fetchProfile } from './fetchProfile.js';
import { profileSchema } from './schemas.js';

const profileRoute = createRoute({
  method: 'get',
  path: '/profiles/{tag}',
  operationId: 'getProfile',
  summary: "Get a player's public profile",
  request: { params: tagParamsSchema },
  responses: { 200: describeJson(profileSchema, 'The profile.'), ...GAME_ERROR_RESPONSES },
});

export function createProfileRouter(dependencies: Dependencies): OpenAPIHono {
  const middleware = limitGameRequests(dependencies);
  const router = createRouter();

  router.openapi({ ...profileRoute, middleware }, async (context) =>
    context.json(await fetchProfile(dependencies.gameApi, context.req.valid('param').tag), 200),
  );

  return router;
}
