import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { TRIAL_DAY_COUNT, type Entitlement } from '../../src/domain/plan/userPlan';
import type { Billing, Offer, PurchaseResult } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/services';
import { readStoredValue, writeStoredValue } from '../../src/storage/storedValue';
import { createObservable, type Observable } from '../../src/utils/observable';

const ENTITLEMENT_KEY = 'dev.entitlement';
const DAY_COUNTS = { monthly: 30, annual: 365 };

const OFFERS: Offer[] = [
  { planId: 'premium.monthly', kind: 'monthly', title: 'Monthly', priceLabel: '$1.99' },
  { planId: 'premium.annual', kind: 'annual', title: 'Annual', priceLabel: '$14.99' },
  { planId: 'support.small', kind: 'contribution', title: 'A small tip', priceLabel: '$0.99' },
  { planId: 'support.medium', kind: 'contribution', title: 'A kind tip', priceLabel: '$2.99' },
  { planId: 'support.large', kind: 'contribution', title: 'A generous tip', priceLabel: '$9.99' },
];

const entitlementSchema = z.object({ tier: z.enum(['trial', 'premium']), expiresAt: z.number() });

export interface FakeBilling extends Billing {
  /** The result of the next purchases. */
  purchaseResult: Observable<PurchaseResult>;
  /** When false nothing is offered, as in production. */
  isStoreOpen: Observable<boolean>;
  grantPremium(): Promise<void>;
  startTrial(): Promise<void>;
  clearEntitlement(): Promise<void>;
}

export function createFakeBilling(storage: KeyValueStorage, getNow: () => number): FakeBilling {
  const purchaseResult = createObservable<PurchaseResult>('purchased');
  const isStoreOpen = createObservable(true);

  function grantEntitlement(tier: Entitlement['tier'], dayCount: number): Promise<void> {
    const expiresAt = getNow() + dayCount * millisecondsInDay;
    return writeStoredValue(storage, ENTITLEMENT_KEY, { tier, expiresAt });
  }

  async function readEntitlement(): Promise<Entitlement | null> {
    const entitlement = await readStoredValue(storage, ENTITLEMENT_KEY, entitlementSchema);
    return entitlement && entitlement.expiresAt > getNow() ? entitlement : null;
  }

  return {
    purchaseResult,
    isStoreOpen,
    getOffers: () => Promise.resolve(isStoreOpen.getValue() ? OFFERS : []),
    async purchase(planId) {
      const kind = OFFERS.find((offer) => offer.planId === planId)?.kind;
      if (!kind) {
        return 'failed';
      }
      if (purchaseResult.getValue() === 'purchased' && kind !== 'contribution') {
        await grantEntitlement('premium', DAY_COUNTS[kind]);
      }
      return purchaseResult.getValue();
    },
    restore: readEntitlement,
    currentEntitlement: readEntitlement,
    grantPremium: () => grantEntitlement('premium', DAY_COUNTS.annual),
    startTrial: () => grantEntitlement('trial', TRIAL_DAY_COUNT),
    clearEntitlement: () => storage.removeItem(ENTITLEMENT_KEY),
  };
}
