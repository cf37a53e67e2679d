import { describe, expect, it } from 'vitest';
import { normalizeAddress } from '../src/http/clientAddress.js';
import {
  countStatus,
  runConcurrently,
  startInstance,
  startTestServer,
} from './support/testServer.js';

/** Requests 31 codes, one more than an address may, each for another email. */
async function countRefusedCodes(server, getForwardedFor: (index: number) => string) {
  const responses = await runConcurrently(31, (index) =>
    server
      .addHeaders({ 'X-Forwarded-For': getForwardedFor(index) })
      .post('/auth/request-code', { email: `chief${index}@example.com` }),
  );
  return countStatus(responses, 429);
}

describe('rate limits', () => {
  it('allow 5 codes for an email between two instances', async () => {
    const servers = [await startTestServer(), await startInstance()];

    const responses = await runConcurrently(12, (index) => servers[index % 2].requestCode());

    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([5, 7]);
  });

  it('say when to retry, in the body and the header', async () => {
    const server = await startTestServer();
    await runConcurrently(5, () => server.requestCode());

    const { error, headers } = await server.requestCode();

    expect(error.retryAfterSeconds).toBeCloseTo(900, -2);
    expect(headers.get('Retry-After')).toBe(String(error.retryAfterSeconds));
  });

  it('reset when their window ends', async () => {
    const server = await startTestServer();
    await runConcurrently(6, () => server.requestCode());

    await server.prisma.rateLimit.updateMany({ data: { expire: 1 } });

    expect((await server.requestCode()).status).toBe(200);
  });

  it('allow 60 verifications from an address', async () => {
    const server = await startTestServer();

    const responses = await runConcurrently(61, (index) =>
      server.verifyCode('123456', `chief${index}@example.com`),
    );

    expect(countStatus(responses, 429)).toBe(1);
  });

  it('ignore X-Forwarded-For by default', async () => {
    const server = await startTestServer();

    expect(await countRefusedCodes(server, (index) => `192.0.2.${index}`)).toBe(1);
  });

  it('count each client separately behind a trusted proxy', async () => {
    const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });

    expect(await countRefusedCodes(server, (index) => `192.0.2.${index}`)).toBe(0);
  });

  it("ignore the entries before the trusted proxy's own", async () => {
    const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });

    expect(await countRefusedCodes(server, (index) => `192.0.2.${index}, 198.51.100.7`)).toBe(1);
  });

  it('store no email or address', async () => {
    const server = await startTestServer();
    await server.requestCode();

    const keys = (await server.prisma.rateLimit.findMany()).map(({ key }) => key);

    expect(keys).toEqual(Array(3).fill(expect.stringMatching(/^\w+:[\w-]{43}$/)));
  });
});

describe('normalizeAddress', () => {
  it.each([
    [' 192.0.2.1', '192.0.2.1'],
    ['192.0.2.1:4711', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
    ['[2001:db8:1:2::9]:4711', '2001:db8:1:2::'],
    ['fe80::1%eth0', 'fe80::'],
    ['not an address', 'unknown'],
  ])('reads %j as %s', (address, expectedAddress) => {
    expect(normalizeAddress(address)).toBe(expectedAddress);
  });
});
