import type { MiddlewareHandler } from 'hono';
import type { Dependencies } from '../dependencies.js';
import { getClientAddress } from '../http/clientAddress.js';
import { describeError } from '../http/router.js';

/** The failures that every route behind `limitGameRequests` shares. */
export const GAME_ERROR_RESPONSES = {
  400: describeError('invalidRequest'),
  404: describeError('tagNotFound'),
  429: describeError('rateLimited'),
  502: describeError('gameUnavailable'),
  503: describeError('gameThrottled, gameMaintenance, gameKeyMissing or gameKeyRefused'),
};

/** Guests use the game routes too, so the limit is by address. */
export function limitGameRequests({ rateLimiter, env }: Dependencies): MiddlewareHandler {
  return async (context, next) => {
    const clientAddress = getClientAddress(context, env.TRUSTED_PROXY_COUNT);
    await rateLimiter.consume('gameRequestsByAddress', clientAddress);
    await next();
  };
}
