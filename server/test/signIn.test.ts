import { describe, expect, it } from 'vitest';
import { runBehindRowLock } from './support/rowLocks.js';
import {
  countStatus,
  EMAIL,
  MINUTE_MS,
  NOW,
  runConcurrently,
  startInstance,
  startTestServer,
} from './support/testServer.js';

function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/request-code', () => {
  it('mails a six-digit code', async () => {
    const server = await startTestServer();

    await server.requestCode();

    expect(server.inbox.messages).toMatchObject([
      { to: EMAIL, code: expect.stringMatching(/^\d{6}$/) },
    ]);
  });

  it('answers alike for a known and an unknown email', async () => {
    const server = await startTestServer();
    await server.signIn();

    const responses = [await server.requestCode(), await server.requestCode('new@example.com')];

    const expectedBody = { expiresAt: NOW + 10 * MINUTE_MS };
    expect(responses.map(({ body }) => body)).toEqual([expectedBody, expectedBody]);
  });

  it.each([' Chief@Example.COM\n', '\u200Bchief@example.com', 'chief＠example.com'])(
    'reads %j as the same address',
    async (email) => {
      const server = await startTestServer();

      await server.requestCode(email);

      expect(server.inbox.messages[0].to).toBe(EMAIL);
    },
  );

  it.each(["o'brien+clash@mail.example.co.uk", 'chief@example.xn--p1ai'])(
    'accepts %s',
    async (email) => {
      const server = await startTestServer();

      expect((await server.requestCode(email)).status).toBe(200);
    },
  );

  it.each([
    'chief',
    'chief@localhost',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses malformed address %#, naming the field', async (email) => {
    const server = await startTestServer();

    const { error } = await server.requestCode(email);

    expect(error).toEqual({ code: 'invalidRequest', message: expect.stringMatching(/^email: /) });
  });

  it('reports a recipient that the SMTP server rejects', async () => {
    const server = await startTestServer();

    expect((await server.requestCode('chief@example.invalid')).error.code).toBe('emailRejected');
  });

  it('reports an unreachable SMTP server', async () => {
    const server = await startTestServer();
    await server.inbox.close();

    expect(await server.requestCode()).toMatchObject({
      status: 503,
      error: { code: 'mailUnavailable' },
    });
  });

  it('keeps the earlier code valid when a resend fails', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();
    await server.inbox.close();

    await server.requestCode();

    expect((await server.verifyCode(code)).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token, the email and the free plan', async () => {
    const server = await startTestServer();

    const { body } = await server.verifyCode(await server.receiveCode());

    expect(body).toMatchObject({
      token: expect.stringMatching(/^[\w-]{43}$/),
      email: EMAIL,
      plan: { tier: 'free' },
    });
  });

  it('accepts a code that was pasted with spaces', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();

    expect((await server.verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  it('answers an incorrect code with 422 and the remaining attempts', async () => {
    const server = await startTestServer();

    const response = await server.verifyCode(getIncorrectCode(await server.receiveCode()));

    expect(response).toMatchObject({
      status: 422,
      error: { code: 'codeIncorrect', remainingAttemptCount: 4 },
    });
  });

  it('accepts a code just before it expires', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();

    server.advanceClock(10 * MINUTE_MS - 1);

    expect((await server.verifyCode(code)).status).toBe(200);
  });

  it('refuses a code after 10 minutes', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();

    server.advanceClock(10 * MINUTE_MS);

    expect((await server.verifyCode(code)).error.code).toBe('codeExpired');
  });

  it('accepts the code after 4 failed attempts', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();

    await runConcurrently(4, () => server.verifyCode(getIncorrectCode(code)));

    expect((await server.verifyCode(code)).status).toBe(200);
  });

  it('refuses the code after 5 failed attempts', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();

    await runConcurrently(5, () => server.verifyCode(getIncorrectCode(code)));

    expect((await server.verifyCode(code)).error.code).toBe('codeExhausted');
  });

  it('compares only 5 of 30 concurrent attempts', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();

    await runConcurrently(30, () => server.verifyCode(getIncorrectCode(code)));

    expect(await server.prisma.signInCode.findFirst()).toMatchObject({ attemptCount: 5 });
  });

  it('accepts a new code after an exhausted one', async () => {
    const server = await startTestServer();
    const code = await server.receiveCode();
    await runConcurrently(5, () => server.verifyCode(getIncorrectCode(code)));

    expect((await server.verifyCode(await server.receiveCode())).status).toBe(200);
  });

  it('accepts a code once among concurrent requests to two instances', async () => {
    const servers = [await startTestServer(), await startInstance()];
    const code = await servers[0].receiveCode();

    const responses = await runBehindRowLock(
      { tableName: 'sign_in_codes', requestCount: 4 },
      (index) => servers[index % 2].verifyCode(code),
    );

    expect(countStatus(responses, 200)).toBe(1);
  });

  it("refuses another email's code", async () => {
    const server = await startTestServer();

    const { error } = await server.verifyCode(await server.receiveCode('other@example.com'));

    expect(error.code).toBe('codeExpired');
  });

  it('keys the stored hash with AUTH_SECRET', async () => {
    const server = await startTestServer();
    const otherServer = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

    const { error } = await otherServer.verifyCode(await server.receiveCode());

    expect(error.code).toBe('codeIncorrect');
  });
});
