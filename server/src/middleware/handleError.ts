import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { ApiError } from '../http/errors.js';

function convertError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono's validators throw this for malformed JSON and for another content type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  return new ApiError('internalError', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { code, message, details, status } = convertError(error);
    if (code === 'internalError') {
      logger.error({ error }, 'request failed');
    }
    if (details.retryAfterSeconds !== undefined) {
      context.header('Retry-After', String(details.retryAfterSeconds));
    }
    if (code === 'unauthorized') {
      context.header('WWW-Authenticate', 'Bearer');
    }
    return context.json({ error: { code, message, ...details } }, status);
  };
}
