import type { MiddlewareHandler } from 'hono';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { Session } from '../sessionStore.js';

export type SessionMiddleware = MiddlewareHandler<{ Variables: { session: Session } }>;

export function requireSession({ sessionStore, clock }: Dependencies): SessionMiddleware {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token ? await sessionStore.resumeSession(token, clock.now()) : null;
    if (!session) {
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    context.set('session', session);
    await next();
  };
}
