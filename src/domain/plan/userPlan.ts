export type PlanTier = 'guest' | 'free' | 'trial' | 'premium';

export interface UserPlan {
  tier: PlanTier;
  trialEndsAt: number | null;
  villageLimit: number;
}

export const VILLAGE_LIMITS: Record<PlanTier, number> = {
  guest: 2,
  free: 5,
  trial: 20,
  premium: 20,
};

export const GUEST_PLAN: UserPlan = {
  tier: 'guest',
  trialEndsAt: null,
  villageLimit: VILLAGE_LIMITS.guest,
};
