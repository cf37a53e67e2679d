import { createHmac } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './http/errors.js';

const RATE_LIMITS = {
  codesByEmail: { requestCount: 5, windowSeconds: 900 },
  dailyCodesByEmail: { requestCount: 20, windowSeconds: 86_400 },
  codesByAddress: { requestCount: 30, windowSeconds: 3600 },
  verificationsByAddress: { requestCount: 60, windowSeconds: 900 },
  uploadsByAccount: { requestCount: 60, windowSeconds: 3600 },
  downloadsByAccount: { requestCount: 120, windowSeconds: 3600 },
  gameRequestsByAddress: { requestCount: 120, windowSeconds: 60 },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request for `key`, and throws `rateLimited` when it exceeds the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
}

/** The counter is a row in PostgreSQL, so all instances share it. */
export function createSharedCounter(
  pool: pg.Pool,
  name: string,
  limit: { requestCount: number; windowSeconds: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });
}

/** Keys are stored as hashes keyed with `secret`, so the table holds no email or address. */
export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  return {
    async consume(name, key) {
      const keyHash = createHmac('sha256', secret).update(key).digest('base64url');
      try {
        await createSharedCounter(pool, name, RATE_LIMITS[name]).consume(keyHash);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new ApiError('rateLimited', `Rate limit ${name} exceeded`, {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        });
      }
    },
  };
}
