import { describe, expect, it } from 'vitest';
import { runBehindRowLock } from './support/rowLocks.js';
import { countStatus, DAY_MS, NOW, startInstance, startTestServer } from './support/testServer.js';

const TRIAL_ENDS_AT = NOW + 14 * DAY_MS;

describe('GET /plan', () => {
  it('gives a new account 5 villages and the offer of a trial', async () => {
    const player = await (await startTestServer()).signIn();

    expect((await player.get('/plan')).body).toEqual({
      tier: 'free',
      trialEndsAt: null,
      villageLimit: 5,
      isTrialEligible: true,
    });
  });

  it('returns to the free plan when the trial ends', async () => {
    const server = await startTestServer();
    const player = await server.signIn();
    await player.post('/plan/trial');

    server.advanceClock(14 * DAY_MS);

    expect((await player.get('/plan')).body).toEqual({
      tier: 'free',
      trialEndsAt: TRIAL_ENDS_AT,
      villageLimit: 5,
      isTrialEligible: false,
    });
  });
});

describe('POST /plan/trial', () => {
  it('raises the limit to 20 for 14 days', async () => {
    const player = await (await startTestServer()).signIn();

    expect((await player.post('/plan/trial')).body).toEqual({
      tier: 'trial',
      trialEndsAt: TRIAL_ENDS_AT,
      villageLimit: 20,
      isTrialEligible: false,
    });
  });

  it('ignores a plan in the request body', async () => {
    const player = await (await startTestServer()).signIn();

    await player.post('/plan/trial', { tier: 'premium', trialEndsAt: NOW + 999 * DAY_MS });

    expect((await player.get('/plan')).body).toMatchObject({
      tier: 'trial',
      trialEndsAt: TRIAL_ENDS_AT,
    });
  });

  it('refuses a second trial after a new sign-in', async () => {
    const server = await startTestServer();
    await (await server.signIn()).post('/plan/trial');
    server.advanceClock(30 * DAY_MS);

    const response = await (await server.signIn()).post('/plan/trial');

    expect(response).toMatchObject({ status: 409, error: { code: 'trialAlreadyUsed' } });
  });

  it('starts one trial between two instances', async () => {
    const player = await (await startTestServer()).signIn();
    const clients = [player, (await startInstance()).useToken(player.token)];

    const responses = await runBehindRowLock({ tableName: 'accounts', requestCount: 10 }, (index) =>
      clients[index % 2].post('/plan/trial'),
    );

    expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 9]);
  });
});
