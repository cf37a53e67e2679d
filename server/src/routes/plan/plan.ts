import { z } from '@hono/zod-openapi';

export const TRIAL_DURATION_MS = 14 * 86_400_000;

const VILLAGE_LIMITS = { free: 5, trial: 20 };

export const planSchema = z
  .object({
    tier: z.enum(['free', 'trial']),
    trialEndsAt: z.int().nullable().describe('Stays set after the trial has ended.'),
    villageLimit: z.int(),
    isTrialEligible: z.boolean(),
  })
  .openapi('Plan');

export function getPlan(trialEndDate: Date | null, now: number): z.infer<typeof planSchema> {
  const trialEndsAt = trialEndDate?.getTime() ?? null;
  const tier = trialEndsAt !== null && now < trialEndsAt ? 'trial' : 'free';
  return {
    tier,
    trialEndsAt,
    villageLimit: VILLAGE_LIMITS[tier],
    isTrialEligible: trialEndsAt === null,
  };
}
