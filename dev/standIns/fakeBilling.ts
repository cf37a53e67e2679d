import { addYears } from 'date-fns/addYears';
import type { Billing, Entitlement } from '../../src/services/billing';
import { deviceBilling } from '../../src/services/device/deviceBilling';
import type { KeyValueStorage } from '../../src/services/services';

const EXPIRY_KEY = 'dev.premiumExpiresAt';

export interface FakeBilling extends Billing {
  grantPremium(): Promise<void>;
}

export function createFakeBilling(storage: KeyValueStorage, getNow: () => number): FakeBilling {
  return {
    ...deviceBilling,
    grantPremium: () => storage.setItem(EXPIRY_KEY, String(addYears(getNow(), 1).getTime())),
    async currentEntitlement(): Promise<Entitlement | null> {
      const expiresAt = Number(await storage.getItem(EXPIRY_KEY));
      return expiresAt > getNow() ? { tier: 'premium', expiresAt } : null;
    },
  };
}
