import type { Entitlement } from '../domain/plan/userPlan';

export interface Offer {
  planId: string;
  /** A contribution is a consumable and grants no entitlement. */
  kind: 'monthly' | 'annual' | 'contribution';
  title: string;
  /** Formatted by the store in the player's currency. */
  priceLabel: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed';

/** `getOffers`, `purchase` and `restore` can reject when the store is unreachable. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  /** Must answer from the receipts on the device, without the network: startup waits for it. */
  currentEntitlement(): Promise<Entitlement | null>;
}
