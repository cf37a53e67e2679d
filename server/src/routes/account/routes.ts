import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.js';
import { BEARER_SECURITY, createRouter, describeError } from '../../http/router.js';
import { requireSession } from '../../middleware/requireSession.js';

const deleteRoute = createRoute({
  method: 'delete',
  path: '/account',
  operationId: 'deleteAccount',
  summary: 'Delete the account with its sessions and backups',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'Deleted.' }, 401: describeError('unauthorized') },
});

export function createAccountRouter(dependencies: Dependencies): OpenAPIHono {
  const { prisma } = dependencies;
  const router = createRouter();

  router.openapi({ ...deleteRoute, middleware: requireSession(dependencies) }, async (context) => {
    const { accountId, email } = context.get('session');
    await prisma.$transaction([
      prisma.account.deleteMany({ where: { id: accountId } }),
      prisma.signInCode.deleteMany({ where: { email } }),
    ]);
    return context.body(null, 204);
  });

  return router;
}
