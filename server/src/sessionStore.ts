import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import type { PrismaClient } from './generated/prisma/client.js';

const DAY_MS = 86_400_000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  tokenHash: string;
  expiresAt: Date;
  accountId: string;
  email: string;
  trialEndsAt: Date | null;
}

export interface SessionStore {
  /** Returns the bearer token, of which only the hash is stored. */
  createSession(accountId: string, now: number): Promise<string>;
  /** Finds an unexpired session, and restarts its lifetime at most once a day. */
  resumeSession(token: string, now: number): Promise<Session | null>;
  revokeSession(session: Session): Promise<void>;
}

/** A token has 256 random bits, so a fast hash without a key is enough. */
function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

async function findSessions(
  prisma: PrismaClient,
  tokenHashes: readonly string[],
): Promise<(Session | undefined)[]> {
  const rows = await prisma.session.findMany({
    where: { tokenHash: { in: [...tokenHashes] } },
    include: { account: { select: { email: true, trialEndsAt: true } } },
  });
  const sessionByHash = new Map(
    rows.map(({ account, ...session }) => [session.tokenHash, { ...session, ...account }]),
  );
  return tokenHashes.map((tokenHash) => sessionByHash.get(tokenHash));
}

export function createSessionStore(prisma: PrismaClient): SessionStore {
  // Requests of one event loop turn share a query. Nothing is cached, so revocation is immediate.
  const loader = new DataLoader(
    (tokenHashes: readonly string[]) => findSessions(prisma, tokenHashes),
    {
      cache: false,
      batchScheduleFn: setImmediate,
    },
  );
  return {
    async createSession(accountId, now) {
      const token = randomBytes(32).toString('base64url');
      const expiresAt = new Date(now + SESSION_LIFETIME_MS);
      await prisma.session.create({ data: { tokenHash: hashToken(token), accountId, expiresAt } });
      return token;
    },
    async resumeSession(token, now) {
      const tokenHash = hashToken(token);
      const session = await loader.load(tokenHash);
      if (!session || session.expiresAt.getTime() <= now) {
        return null;
      }
      if (session.expiresAt.getTime() - now < SESSION_LIFETIME_MS - DAY_MS) {
        const expiresAt = new Date(now + SESSION_LIFETIME_MS);
        await prisma.session.updateMany({ where: { tokenHash }, data: { expiresAt } });
      }
      return session;
    },
    async revokeSession({ tokenHash }) {
      await prisma.session.deleteMany({ where: { tokenHash } });
    },
  };
}
