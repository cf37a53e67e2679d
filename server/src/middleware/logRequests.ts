import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { ApiError } from '../http/errors.js';

/** Logs the route pattern and outcome. URLs, headers and bodies are never logged. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        errorCode: context.error instanceof ApiError ? context.error.code : undefined,
        durationMs: Math.round(performance.now() - startTimeMs),
      },
      'request',
    );
  };
}
