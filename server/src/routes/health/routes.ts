import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { createRouter, describeError, describeJson } from '../../http/router.js';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server can query its migrated database',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'Ready for requests.'),
    503: describeError('databaseUnavailable'),
  },
});

export function createHealthRouter({ prisma, logger }: Dependencies): OpenAPIHono {
  const router = createRouter();

  router.openapi(healthRoute, async (context) => {
    try {
      await prisma.account.findFirst({ select: { id: true } });
    } catch (error) {
      logger.error({ error }, 'health check failed');
      throw new ApiError('databaseUnavailable', 'PostgreSQL is unreachable or not migrated');
    }
    return context.json({ status: 'ok' } as const, 200);
  });

  return router;
}
