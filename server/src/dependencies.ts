import type { Logger } from 'pino';
import { createDatabase } from './database.js';
import type { Env } from './env.js';
import { createGameApi, type GameApi } from './game-api/gameApi.js';
import type { PrismaClient } from './generated/prisma/client.js';
import { createMailer, type Mailer } from './mail/mailer.js';
import { createRateLimiter, type RateLimiter } from './rateLimiter.js';
import { createSessionStore, type SessionStore } from './sessionStore.js';

export interface Clock {
  now(): number;
}

export interface Dependencies {
  env: Env;
  clock: Clock;
  logger: Logger;
  prisma: PrismaClient;
  sessionStore: SessionStore;
  mailer: Mailer;
  gameApi: GameApi;
  rateLimiter: RateLimiter;
  close(): Promise<void>;
}

/** Opens no connection until the first request needs one. */
export function createDependencies(env: Env, logger: Logger, clock: Clock = Date): Dependencies {
  const { pool, prisma } = createDatabase(env.DATABASE_URL, logger);
  return {
    env,
    clock,
    logger,
    prisma,
    sessionStore: createSessionStore(prisma),
    mailer: createMailer(env, logger),
    gameApi: createGameApi(env, pool, clock),
    rateLimiter: createRateLimiter(pool, env.AUTH_SECRET),
    async close() {
      await prisma.$disconnect();
      await pool.end();
    },
  };
}
