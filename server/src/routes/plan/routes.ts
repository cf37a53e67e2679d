import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { BEARER_SECURITY, createRouter, describeError, describeJson } from '../../http/router.js';
import { requireSession } from '../../middleware/requireSession.js';
import { getPlan, planSchema, TRIAL_DURATION_MS } from './plan.js';

const planRoute = createRoute({
  method: 'get',
  path: '/plan',
  operationId: 'getPlan',
  summary: "Get the account's plan",
  security: BEARER_SECURITY,
  responses: { 200: describeJson(planSchema, 'The plan.'), 401: describeError('unauthorized') },
});

const trialRoute = createRoute({
  method: 'post',
  path: '/plan/trial',
  operationId: 'startTrial',
  summary: 'Start the 14-day trial, once per account',
  security: BEARER_SECURITY,
  responses: {
    200: describeJson(planSchema, 'The plan with the trial started.'),
    401: describeError('unauthorized'),
    409: describeError('trialAlreadyUsed, also while the trial is running'),
  },
});

export function createPlanRouter(dependencies: Dependencies): OpenAPIHono {
  const { prisma, clock } = dependencies;
  const middleware = requireSession(dependencies);
  const router = createRouter();

  router.openapi({ ...planRoute, middleware }, (context) =>
    context.json(getPlan(context.get('session').trialEndsAt, clock.now()), 200),
  );

  router.openapi({ ...trialRoute, middleware }, async (context) => {
    const now = clock.now();
    const trialEndsAt = new Date(now + TRIAL_DURATION_MS);
    const { count } = await prisma.account.updateMany({
      where: { id: context.get('session').accountId, trialEndsAt: null },
      data: { trialEndsAt },
    });
    if (count === 0) {
      throw new ApiError('trialAlreadyUsed', 'This account has already started its trial');
    }
    return context.json(getPlan(trialEndsAt, now), 200);
  });

  return router;
}
