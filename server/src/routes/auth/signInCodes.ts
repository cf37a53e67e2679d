import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { createSignInMessage } from '../../mail/signInMessage.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(secret: string, email: string, code: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(createHmac('sha256', secret).update(`${email}:${code}`).digest());
}

function createExpiredError(): ApiError {
  return new ApiError('codeExpired', 'The code has expired, was used or was never requested');
}

function createExhaustedError(): ApiError {
  return new ApiError('codeExhausted', `The code is invalid after ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Mails a code that replaces any earlier one, and returns the instant it expires. */
export async function issueCode(
  { prisma, mailer, clock, env }: Dependencies,
  email: string,
): Promise<number> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // Sending comes first, so that a failed resend leaves the earlier code valid.
  await mailer.sendMail(email, createSignInMessage(code, CODE_LIFETIME_MINUTES));
  const expiresAt = new Date(clock.now() + CODE_LIFETIME_MINUTES * 60_000);
  const fields = { codeHash: hashCode(env.AUTH_SECRET, email, code), expiresAt, attemptCount: 0 };
  await prisma.signInCode.upsert({
    where: { email },
    create: { email, ...fields },
    update: fields,
  });
  return expiresAt.getTime();
}

/** Deletes the pending code if `code` matches it, and otherwise throws the reason. */
export async function consumeCode(
  { prisma, clock, env }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const unexpiredCode = { email, expiresAt: { gt: new Date(clock.now()) } };
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [pendingCode] = await prisma.signInCode.updateManyAndReturn({
    where: { ...unexpiredCode, attemptCount: { lt: MAX_ATTEMPT_COUNT } },
    data: { attemptCount: { increment: 1 } },
  });
  if (!pendingCode) {
    const isExhausted = (await prisma.signInCode.count({ where: unexpiredCode })) > 0;
    throw isExhausted ? createExhaustedError() : createExpiredError();
  }

  const codeHash = hashCode(env.AUTH_SECRET, email, code);
  if (!timingSafeEqual(codeHash, pendingCode.codeHash)) {
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - pendingCode.attemptCount;
    throw remainingAttemptCount > 0
      ? new ApiError('codeIncorrect', 'The code does not match', { remainingAttemptCount })
      : createExhaustedError();
  }

  // Of concurrent requests with the correct code, only one deletes the row.
  const { count } = await prisma.signInCode.deleteMany({ where: { email, codeHash } });
  if (count === 0) {
    throw createExpiredError();
  }
}
