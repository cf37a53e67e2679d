import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const errorCodeSchema = z
  .enum([
    'invalidRequest',
    'unauthorized',
    'routeNotFound',
    'payloadTooLarge',
    'rateLimited',
    'internalError',
    'databaseUnavailable',
    'emailRejected',
    'mailUnavailable',
    'codeIncorrect',
    'codeExpired',
    'codeExhausted',
    'trialAlreadyUsed',
    'backupLimitReached',
    'backupNotFound',
    'tagNotFound',
    'gameThrottled',
    'gameMaintenance',
    'gameUnavailable',
    'gameKeyMissing',
    'gameKeyRefused',
  ])
  .openapi('ErrorCode');

export type ErrorCode = z.infer<typeof errorCodeSchema>;

const ERROR_STATUSES: Record<ErrorCode, ContentfulStatusCode> = {
  invalidRequest: 400,
  unauthorized: 401,
  routeNotFound: 404,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  emailRejected: 422,
  mailUnavailable: 503,
  codeIncorrect: 422,
  codeExpired: 422,
  codeExhausted: 422,
  trialAlreadyUsed: 409,
  backupLimitReached: 409,
  backupNotFound: 404,
  tagNotFound: 404,
  gameThrottled: 503,
  gameMaintenance: 503,
  gameUnavailable: 502,
  gameKeyMissing: 503,
  gameKeyRefused: 503,
};

const errorDetailsSchema = z.object({
  retryAfterSeconds: z.int().optional().describe('Set for rateLimited and gameThrottled.'),
  remainingAttemptCount: z.int().optional().describe('Set for codeIncorrect.'),
});

export const errorBodySchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().describe('For developers. The app words each code itself.'),
      ...errorDetailsSchema.shape,
    }),
  })
  .openapi('ErrorBody');

/** A failure that the client may see. Any other thrown error becomes `internalError`. */
export class ApiError extends Error {
  readonly status: ContentfulStatusCode;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: z.infer<typeof errorDetailsSchema> = {},
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}
