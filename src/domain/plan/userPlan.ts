import { z } from 'zod';

/** In ascending order. */
const PLAN_TIERS = ['guest', 'free', 'trial', 'premium'] as const;
export type PlanTier = (typeof PLAN_TIERS)[number];

export const TRIAL_DAY_COUNT = 14;

export const VILLAGE_LIMITS: Record<PlanTier, number> = {
  guest: 2,
  free: 5,
  trial: 20,
  premium: 20,
};

export const TIER_LABELS: Record<PlanTier, string> = {
  guest: 'Guest',
  free: 'Free account',
  trial: 'Premium trial',
  premium: 'Premium',
};

export interface UserPlan {
  tier: PlanTier;
  /** Null unless `tier` is `trial`. */
  trialEndsAt: number | null;
  villageLimit: number;
}

/** The server's last answer, as the device caches it. */
export const accountPlanSchema = z.object({
  tier: z.enum(PLAN_TIERS),
  trialEndsAt: z.int().nullable(),
  villageLimit: z.int().min(1),
  isTrialEligible: z.boolean(),
});
export type AccountPlan = z.infer<typeof accountPlanSchema>;

/** What store billing grants. */
export interface Entitlement {
  tier: 'trial' | 'premium';
  expiresAt: number;
}

function createPlan(tier: PlanTier, trialEndsAt: number | null = null): UserPlan {
  return {
    tier,
    trialEndsAt: tier === 'trial' ? trialEndsAt : null,
    villageLimit: VILLAGE_LIMITS[tier],
  };
}

const GUEST_PLAN = createPlan('guest');

function resolveAccountPlan(
  { tier, trialEndsAt, villageLimit }: AccountPlan,
  now: number,
): UserPlan {
  const hasTrialEnded = tier === 'trial' && (trialEndsAt ?? 0) <= now;
  return hasTrialEnded ? createPlan('free') : { ...createPlan(tier, trialEndsAt), villageLimit };
}

/** Returns the higher of the account's plan and the entitlement. Both expire without a connection. */
export function getEffectivePlan(
  accountPlan: AccountPlan | null,
  entitlement: Entitlement | null,
  now: number,
): UserPlan {
  const plan = accountPlan ? resolveAccountPlan(accountPlan, now) : GUEST_PLAN;
  if (!entitlement || entitlement.expiresAt <= now) {
    return plan;
  }
  const isHigher = PLAN_TIERS.indexOf(entitlement.tier) > PLAN_TIERS.indexOf(plan.tier);
  return isHigher ? createPlan(entitlement.tier, entitlement.expiresAt) : plan;
}
