import type { Billing } from '../billing';

/** No store billing is integrated, so nothing is offered and nothing can be charged. */
export const deviceBilling: Billing = {
  getOffers: () => Promise.resolve([]),
  purchase: () => Promise.resolve('failed'),
  restore: () => Promise.resolve(null),
  currentEntitlement: () => Promise.resolve(null),
};
