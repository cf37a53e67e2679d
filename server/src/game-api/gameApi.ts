import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { RateLimiterQueue, RateLimiterQueueError } from 'rate-limiter-flexible';
import { z } from 'zod';
import type { Clock } from '../dependencies.js';
import type { Env } from '../env.js';
import { ApiError } from '../http/errors.js';
import { createSharedCounter } from '../rateLimiter.js';
import {
  createThrottledError,
  sendUpstreamRequest,
  THROTTLE_PAUSE_SECONDS,
  type UpstreamResponse,
} from './upstreamRequest.js';

const UPSTREAM_RATE_LIMIT = { requestCount: 25, windowSeconds: 1 };
const MAX_QUEUE_SECONDS = 3;
const MAX_CACHE_ENTRY_COUNT = 10_000;
const MAX_CACHE_CHARACTER_COUNT = 32_000_000;
const ENDED_LEAGUE_WAR_TTL_MS = 10 * 86_400_000;

const endedWarSchema = z.object({ state: z.literal('warEnded') });

export interface GameResource extends UpstreamResponse {
  fetchedAt: number;
}

export interface GameApi {
  /** Answers from the cache within max-age. Concurrent calls for one `path` share one request. */
  fetchResource(path: string): Promise<GameResource>;
}

export const GAME_PATHS = {
  player: (tag: string): string => `/players/${encodeURIComponent(tag)}`,
  clan: (tag: string): string => `/clans/${encodeURIComponent(tag)}`,
  currentWar: (tag: string): string => `${GAME_PATHS.clan(tag)}/currentwar`,
  leagueGroup: (tag: string): string => `${GAME_PATHS.currentWar(tag)}/leaguegroup`,
  leagueWar: (warTag: string): string => `/clanwarleagues/wars/${encodeURIComponent(warTag)}`,
};

/** Throws `tagNotFound` for a missing resource and `gameUnavailable` for an unexpected body. */
export function parseResource<Body>(resource: GameResource, schema: z.ZodType<Body>): Body {
  if (resource.outcome === 'notFound') {
    throw new ApiError('tagNotFound', 'The game has no player or clan with this tag');
  }
  const result = schema.safeParse(resource.body);
  if (!result.success) {
    const fieldPath = result.error.issues[0]?.path.join('.');
    throw new ApiError('gameUnavailable', `The game API response is invalid at "${fieldPath}"`);
  }
  return result.data;
}

function getTtlMs(path: string, { body, maxAgeSeconds }: UpstreamResponse): number {
  if (path.startsWith('/clanwarleagues/') && endedWarSchema.safeParse(body).success) {
    return ENDED_LEAGUE_WAR_TTL_MS;
  }
  // To LRUCache, a TTL of 0 means no expiry.
  return Math.max(1, maxAgeSeconds * 1000);
}

export function createGameApi(env: Env, pool: pg.Pool, clock: Clock): GameApi {
  const queue = new RateLimiterQueue(createSharedCounter(pool, 'gameApi', UPSTREAM_RATE_LIMIT), {
    maxQueueSize: UPSTREAM_RATE_LIMIT.requestCount * MAX_QUEUE_SECONDS,
  });
  let pauseEndsAt = 0;

  async function sendWithinRateLimit(path: string): Promise<UpstreamResponse> {
    if (!env.GAME_API_TOKEN) {
      throw new ApiError('gameKeyMissing', 'This server has no game API key');
    }
    await queue.removeTokens(1).catch((error: unknown) => {
      throw error instanceof RateLimiterQueueError
        ? createThrottledError(MAX_QUEUE_SECONDS)
        : error;
    });
    const remainingPauseMs = pauseEndsAt - clock.now();
    if (remainingPauseMs > 0) {
      throw createThrottledError(Math.ceil(remainingPauseMs / 1000));
    }
    try {
      return await sendUpstreamRequest(env, path);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'gameThrottled') {
        pauseEndsAt = clock.now() + THROTTLE_PAUSE_SECONDS * 1000;
      }
      throw error;
    }
  }

  const cache = new LRUCache<string, GameResource>({
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: MAX_CACHE_CHARACTER_COUNT,
    sizeCalculation: (resource, path) => resource.characterCount + path.length,
    perf: clock,
    ttlResolution: 0,
    // A request whose entry is evicted in flight still answers its callers.
    ignoreFetchAbort: true,
    async fetchMethod(path, _staleResource, { options }): Promise<GameResource> {
      const response = await sendWithinRateLimit(path);
      options.ttl = getTtlMs(path, response);
      return { ...response, fetchedAt: clock.now() };
    },
  });

  return { fetchResource: (path) => cache.forceFetch(path) };
}
