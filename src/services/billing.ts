export interface Offer {
  planId: string;
  kind: 'monthly' | 'annual' | 'contribution';
  /** Formatted by the store in the player's currency. */
  priceLabel: string;
}

export interface Entitlement {
  tier: 'trial' | 'premium';
  expiresAt: number;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed';

export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
}
