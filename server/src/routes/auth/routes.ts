import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.js';
import { getClientAddress } from '../../http/clientAddress.js';
import {
  BEARER_SECURITY,
  createRouter,
  describeError,
  describeJson,
  describeJsonBody,
} from '../../http/router.js';
import { limitBody } from '../../middleware/limitBody.js';
import { requireSession } from '../../middleware/requireSession.js';
import { getPlan } from '../plan/plan.js';
import {
  codeReceiptSchema,
  codeRequestSchema,
  sessionSchema,
  verificationSchema,
} from './schemas.js';
import { consumeCode, issueCode } from './signInCodes.js';

const MAX_BODY_BYTES = 4096;

const requestCodeRoute = createRoute({
  method: 'post',
  path: '/auth/request-code',
  operationId: 'requestCode',
  summary: 'Mail a six-digit sign-in code',
  middleware: limitBody(MAX_BODY_BYTES),
  request: { body: describeJsonBody(codeRequestSchema, 'The address to mail.') },
  responses: {
    200: describeJson(codeReceiptSchema, 'Sent, whether or not an account exists.'),
    400: describeError('invalidRequest'),
    422: describeError('emailRejected'),
    429: describeError('rateLimited'),
    503: describeError('mailUnavailable'),
  },
});

const verifyRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  operationId: 'verifyCode',
  summary: 'Exchange a code for a session, creating the account on first use',
  middleware: limitBody(MAX_BODY_BYTES),
  request: { body: describeJsonBody(verificationSchema, 'The address and its latest code.') },
  responses: {
    200: describeJson(sessionSchema, 'Signed in.'),
    400: describeError('invalidRequest'),
    422: describeError('codeIncorrect, codeExpired or codeExhausted'),
    429: describeError('rateLimited'),
  },
});

const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  summary: 'Revoke this session',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'Revoked.' }, 401: describeError('unauthorized') },
});

export function createAuthRouter(dependencies: Dependencies): OpenAPIHono {
  const { prisma, sessionStore, rateLimiter, clock, env } = dependencies;
  const router = createRouter();

  router.openapi(requestCodeRoute, async (context) => {
    const { email } = context.req.valid('json');
    await rateLimiter.consume('codesByAddress', getClientAddress(context, env.TRUSTED_PROXY_COUNT));
    await rateLimiter.consume('codesByEmail', email);
    await rateLimiter.consume('dailyCodesByEmail', email);
    return context.json({ expiresAt: await issueCode(dependencies, email) }, 200);
  });

  router.openapi(verifyRoute, async (context) => {
    const { email, code } = context.req.valid('json');
    const clientAddress = getClientAddress(context, env.TRUSTED_PROXY_COUNT);
    await rateLimiter.consume('verificationsByAddress', clientAddress);
    await consumeCode(dependencies, email, code);
    const now = clock.now();
    const account = await prisma.account.upsert({
      where: { email },
      create: { email, createdAt: new Date(now) },
      update: { email },
    });
    const token = await sessionStore.createSession(account.id, now);
    return context.json({ token, email, plan: getPlan(account.trialEndsAt, now) }, 200);
  });

  router.openapi({ ...signOutRoute, middleware: requireSession(dependencies) }, async (context) => {
    await sessionStore.revokeSession(context.get('session'));
    return context.body(null, 204);
  });

  return router;
}
