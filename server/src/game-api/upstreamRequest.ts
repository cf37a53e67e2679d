import { z } from 'zod';
import type { Env } from '../env.js';
import { ApiError } from '../http/errors.js';

/** The game API sends no Retry-After, and can block a key that continues while throttled. */
export const THROTTLE_PAUSE_SECONDS = 30;
const DEFAULT_MAX_AGE_SECONDS = 60;

const privateWarLogSchema = z.object({
  reason: z.literal('accessDenied'),
  message: z
    .string()
    .refine((message) => !/authori[sz]ation/i.test(message))
    .optional(),
});

export class UpstreamTimeoutError extends ApiError {
  constructor() {
    super('gameUnavailable', 'The game API timed out');
  }
}

/** An answer that may be cached. Every other outcome is thrown as an `ApiError`. */
export interface UpstreamResponse {
  outcome: 'found' | 'notFound' | 'privateWarLog';
  body: unknown;
  characterCount: number;
  maxAgeSeconds: number;
}

export function createThrottledError(retryAfterSeconds: number): ApiError {
  return new ApiError('gameThrottled', 'The game API request rate is at its limit', {
    retryAfterSeconds,
  });
}

/** A gateway's error body can be HTML. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Upstream messages can hold the server's address, so none is copied into an error. */
function getOutcome(path: string, status: number, body: unknown): UpstreamResponse['outcome'] {
  switch (status) {
    case 200:
      if (body === undefined) {
        throw new ApiError('gameUnavailable', 'The game API response is not JSON');
      }
      return 'found';
    // The only parameter is a tag, so 400 also means that the game has no such tag.
    case 400:
    case 404:
      return 'notFound';
    case 401:
    case 403:
      if (path.includes('/currentwar') && privateWarLogSchema.safeParse(body).success) {
        return 'privateWarLog';
      }
      throw new ApiError('gameKeyRefused', "The game API refused this server's key or address");
    case 429:
      throw createThrottledError(THROTTLE_PAUSE_SECONDS);
    case 503:
      throw new ApiError('gameMaintenance', 'The game is in maintenance');
    case 504:
      throw new UpstreamTimeoutError();
    default:
      throw new ApiError('gameUnavailable', `The game API answered with status ${status}`);
  }
}

async function fetchText(env: Env, path: string): Promise<{ response: Response; text: string }> {
  const signal = AbortSignal.timeout(env.GAME_API_TIMEOUT_MS);
  try {
    const response = await fetch(`${env.GAME_API_URL.replace(/\/$/, '')}${path}`, {
      headers: { Authorization: `Bearer ${env.GAME_API_TOKEN}`, Accept: 'application/json' },
      redirect: 'error',
      signal,
    });
    return { response, text: await response.text() };
  } catch {
    throw signal.aborted
      ? new UpstreamTimeoutError()
      : new ApiError('gameUnavailable', 'The game API is unreachable');
  }
}

export async function sendUpstreamRequest(env: Env, path: string): Promise<UpstreamResponse> {
  const { response, text } = await fetchText(env, path);
  const body = parseJson(text);
  // The header can be `public max-age=600`, without a comma.
  const maxAge = response.headers.get('Cache-Control')?.match(/max-age=(\d+)/)?.[1];
  return {
    outcome: getOutcome(path, response.status, body),
    body,
    characterCount: text.length,
    maxAgeSeconds: Number(maxAge ?? DEFAULT_MAX_AGE_SECONDS),
  };
}
