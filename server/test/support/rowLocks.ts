import { expect } from 'vitest';
import { runConcurrently, startInstance } from './testServer.js';

/**
 * Locks the rows of `tableName` until all `requestCount` requests wait in PostgreSQL, so that they
 * overlap on every run. `onBlocked` runs just before the release.
 */
export async function runBehindRowLock<Result>(
  {
    tableName,
    requestCount,
    onBlocked = () => {},
  }: { tableName: string; requestCount: number; onBlocked?: () => void },
  sendRequest: (index: number) => Promise<Result>,
) {
  const { prisma } = await startInstance();
  const countBlockedQueries = () =>
    prisma.$executeRaw`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  let responses: Promise<Result[]>;
  await prisma.$transaction(async (transaction) => {
    await transaction.$executeRawUnsafe(`SELECT FROM ${tableName} FOR UPDATE`);
    responses = runConcurrently(requestCount, sendRequest);
    await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(requestCount);
    onBlocked();
  });
  return responses;
}
