import { hash, randomBytes } from 'node:crypto';
import type { PrismaClient } from '../../generated/prisma/client.js';

const DAY_MS = 86_400_000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  tokenHash: string;
  expiresAt: Date;
  accountId: string;
  email: string;
  trialEndsAt: Date | null;
}

/** A token has 256 random bits, so a fast hash without a key is enough. */
function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(
  prisma: PrismaClient,
  accountId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now + SESSION_LIFETIME_MS);
  await prisma.session.create({ data: { tokenHash: hashToken(token), accountId, expiresAt } });
  return token;
}

/** Finds an unexpired session, and restarts its lifetime at most once a day. */
export async function resumeSession(
  prisma: PrismaClient,
  token: string,
  now: number,
): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const row = await prisma.session.findUnique({ where: { tokenHash }, include: { account: true } });
  if (!row || row.expiresAt.getTime() <= now) {
    return null;
  }
  if (row.expiresAt.getTime() - now < SESSION_LIFETIME_MS - DAY_MS) {
    const expiresAt = new Date(now + SESSION_LIFETIME_MS);
    await prisma.session.updateMany({ where: { tokenHash }, data: { expiresAt } });
  }
  return { ...row, email: row.account.email, trialEndsAt: row.account.trialEndsAt };
}
