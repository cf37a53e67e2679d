import { openSignedInStore } from '../../../test/accounts';
import { purchaseOffer, refreshEntitlement, restorePurchases } from './billingThunks';
import { selectUserPlan } from './planSelectors';

const FREE_PLAN = { tier: 'free', trialEndsAt: null, villageLimit: 5 };

async function purchaseKind(kind: string, purchaseResult = 'purchased') {
  const { store, device } = await openSignedInStore();
  const offers = await device.services.billing.getOffers();
  device.services.billing.purchaseResult.setValue(purchaseResult);
  await store.dispatch(purchaseOffer(offers.find((offer) => offer.kind === kind)));
  return store;
}

describe('purchaseOffer', () => {
  it.each(['monthly', 'annual'])('grants Premium for the %s offer', async (kind) => {
    const store = await purchaseKind(kind);

    expect(selectUserPlan(store.getState())).toMatchObject({ tier: 'premium', villageLimit: 20 });
  });

  it.each(['failed', 'cancelled'])('keeps the plan after a %s purchase', async (result) => {
    const store = await purchaseKind('monthly', result);

    expect(selectUserPlan(store.getState())).toEqual(FREE_PLAN);
  });

  it('never changes UserPlan for a contribution', async () => {
    const store = await purchaseKind('contribution');

    await store.dispatch(refreshEntitlement());

    expect(selectUserPlan(store.getState())).toEqual(FREE_PLAN);
  });
});

describe('restorePurchases', () => {
  it('applies a subscription that the store knows', async () => {
    const { store, device } = await openSignedInStore();
    await device.services.billing.grantPremium();

    await store.dispatch(restorePurchases());

    expect(selectUserPlan(store.getState()).tier).toBe('premium');
  });
});
