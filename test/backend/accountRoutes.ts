import { randomUUID } from 'node:crypto';
import type { BackupEntry } from '../../src/api/backupsApi';
import { DAY_MS } from '../villages';

const CODE_LIFETIME_MS = 600_000;
const MAX_ATTEMPT_COUNT = 5;

interface MemoryAccount {
  email: string;
  trialEndsAt: number | null;
  tokens: Set<string>;
  /** Newest first. */
  backups: { entry: BackupEntry; body: string }[];
}

export function createErrorReply(status: number, code: string, details = {}) {
  return { status, data: { error: { code, message: code, ...details } } };
}

export function createAccountRoutes(getNow: () => number) {
  const accounts = new Map<string, MemoryAccount>();
  const codes = new Map<string, { code: string; expiresAt: number; attemptCount: number }>();
  let nextCode = 420_517;

  function getPlan({ trialEndsAt }: MemoryAccount) {
    const isTrial = trialEndsAt !== null && getNow() < trialEndsAt;
    return {
      tier: isTrial ? 'trial' : 'free',
      trialEndsAt,
      villageLimit: isTrial ? 20 : 5,
      isTrialEligible: trialEndsAt === null,
    };
  }

  function createSession(email: string) {
    const account = accounts.get(email) ?? {
      email,
      trialEndsAt: null,
      tokens: new Set(),
      backups: [],
    };
    const token = randomUUID();
    account.tokens.add(token);
    accounts.set(email, account);
    return { token, email, plan: getPlan(account) };
  }

  const publicRoutes = {
    'POST /auth/request-code': ({ body }) => {
      const expiresAt = getNow() + CODE_LIFETIME_MS;
      codes.set(JSON.parse(body).email, { code: String(nextCode++), expiresAt, attemptCount: 0 });
      return { status: 200, data: { expiresAt } };
    },
    'POST /auth/verify': ({ body }) => {
      const { email, code } = JSON.parse(body);
      const pending = codes.get(email);
      if (!pending || pending.expiresAt <= getNow()) {
        return createErrorReply(422, 'codeExpired');
      }
      pending.attemptCount += 1;
      const remainingAttemptCount = MAX_ATTEMPT_COUNT - pending.attemptCount;
      if (code === pending.code && remainingAttemptCount >= 0) {
        codes.delete(email);
        return { status: 200, data: createSession(email) };
      }
      return remainingAttemptCount > 0
        ? createErrorReply(422, 'codeIncorrect', { remainingAttemptCount })
        : createErrorReply(422, 'codeExhausted');
    },
  };

  const sessionRoutes = {
    'POST /auth/sign-out': ({ account, token }) => {
      account.tokens.delete(token);
      return { status: 204 };
    },
    'DELETE /account': ({ account }) => {
      accounts.delete(account.email);
      return { status: 204 };
    },
    'GET /plan': ({ account }) => ({ status: 200, data: getPlan(account) }),
    'POST /plan/trial': ({ account }) => {
      if (account.trialEndsAt !== null) {
        return createErrorReply(409, 'trialAlreadyUsed');
      }
      account.trialEndsAt = getNow() + 14 * DAY_MS;
      return { status: 200, data: getPlan(account) };
    },
  };

  return { accounts, codes, publicRoutes, sessionRoutes };
}
