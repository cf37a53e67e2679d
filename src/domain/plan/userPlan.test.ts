import { DAY_MS, NOW } from '../../../test/villages';
import { getEffectivePlan } from './userPlan';

const ENDS_AT = NOW + DAY_MS;
const FREE = { tier: 'free', trialEndsAt: null, villageLimit: 5, isTrialEligible: true };
const TRIAL = { tier: 'trial', trialEndsAt: ENDS_AT, villageLimit: 20, isTrialEligible: false };
const PREMIUM = { tier: 'premium', expiresAt: ENDS_AT };

describe('getEffectivePlan', () => {
  it.each([
    ['guest', 2, null, null],
    ['free', 5, FREE, null],
    ['trial', 20, TRIAL, null],
    ['premium', 20, TRIAL, PREMIUM],
  ])('gives the %s tier %d villages', (tier, villageLimit, accountPlan, entitlement) => {
    expect(getEffectivePlan(accountPlan, entitlement, NOW)).toMatchObject({ tier, villageLimit });
  });

  it('ends a cached trial at trialEndsAt', () => {
    expect(getEffectivePlan(TRIAL, null, ENDS_AT)).toEqual({
      tier: 'free',
      trialEndsAt: null,
      villageLimit: 5,
    });
  });

  it('ignores an expired entitlement', () => {
    expect(getEffectivePlan(FREE, PREMIUM, ENDS_AT).tier).toBe('free');
  });

  it('takes trialEndsAt from a store trial', () => {
    expect(getEffectivePlan(FREE, { ...PREMIUM, tier: 'trial' }, NOW).trialEndsAt).toBe(ENDS_AT);
  });
});
