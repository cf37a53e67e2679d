import type { ApiFailure } from './client';
import type { components } from './schema';

/** Why a profile or clan request failed, grouped by what the player can do about it. */
export type GameFailure =
  | 'offline'
  | 'notFound'
  | 'throttled'
  | 'maintenance'
  | 'notConfigured'
  | 'unavailable'
  | 'notSaved';

const FAILURE_BY_CODE = new Map<string, GameFailure>([
  ['tagNotFound', 'notFound'],
  ['rateLimited', 'throttled'],
  ['gameThrottled', 'throttled'],
  ['gameUnavailable', 'unavailable'],
  ['gameMaintenance', 'maintenance'],
  ['gameKeyMissing', 'notConfigured'],
  ['gameKeyRefused', 'notConfigured'],
] satisfies [components['schemas']['ErrorCode'], GameFailure][]);

export const GAME_FAILURE_TEXTS: Record<GameFailure, { title: string; advice: string }> = {
  offline: { title: 'Needs connection', advice: 'Try again when you are back online.' },
  notFound: { title: 'Tag not found', advice: 'Compare it with the tag in the game.' },
  throttled: { title: 'Too many lookups', advice: 'Try again in a minute.' },
  maintenance: {
    title: 'The game is on a maintenance break',
    advice: 'Try again when it is over.',
  },
  notConfigured: {
    title: 'Game lookups are unavailable',
    advice: 'The problem is on our side. Imports still work.',
  },
  unavailable: { title: 'The game did not answer', advice: 'Try again in a moment.' },
  notSaved: { title: 'The update was not saved', advice: 'Check your free storage.' },
};

/** To the player, a fault of our own server is the same as not reaching it. */
export function getGameFailure(failure: ApiFailure): GameFailure {
  return failure.kind === 'rejected' ? (FAILURE_BY_CODE.get(failure.code) ?? 'offline') : 'offline';
}

export function describeGameFailure(failure: GameFailure): string {
  const { title, advice } = GAME_FAILURE_TEXTS[failure];
  return `${title}. ${advice}`;
}
