import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import type { Logger } from 'pino';
import { PrismaClient } from './generated/prisma/client.js';

const CONNECTION_TIMEOUT_MS = 5000;
const TRANSACTION_TIMEOUT_MS = 60_000;

export interface Database {
  pool: pg.Pool;
  prisma: PrismaClient;
}

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without a listener, a PostgreSQL restart ends the process. The pool reconnects by itself.
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection lost'));
  const prisma = new PrismaClient({
    adapter: new PrismaPg(pool),
    transactionOptions: { maxWait: CONNECTION_TIMEOUT_MS, timeout: TRANSACTION_TIMEOUT_MS },
  });
  return { pool, prisma };
}

export async function deleteExpiredRows(prisma: PrismaClient, now: number): Promise<void> {
  const where = { expiresAt: { lte: new Date(now) } };
  await prisma.signInCode.deleteMany({ where });
  await prisma.session.deleteMany({ where });
  await prisma.rateLimit.deleteMany({ where: { expire: { lte: now } } });
}
