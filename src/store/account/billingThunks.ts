import type { Offer } from '../../services/billing';
import { noticeShown } from '../noticeSlice';
import type { AppThunk } from '../types';
import { entitlementChanged } from './billingSlice';
import { selectEntitlement } from './planSelectors';

/** A failure keeps the last known entitlement. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const entitlement = await services.billing
      .currentEntitlement()
      .catch(() => selectEntitlement(getState()));
    dispatch(entitlementChanged(entitlement));
  };
}

export function purchaseOffer(offer: Offer): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.purchase(offer.planId).catch(() => 'failed' as const);
    if (result === 'failed') {
      dispatch(
        noticeShown({ message: 'The purchase did not go through. Try again.', isError: true }),
      );
    } else if (result === 'cancelled') {
      dispatch(noticeShown({ message: 'Purchase cancelled. You were not charged.' }));
    } else if (offer.kind === 'contribution') {
      dispatch(noticeShown({ message: 'Thank you for supporting Buildkeep' }));
    } else {
      await dispatch(refreshEntitlement());
      dispatch(noticeShown({ message: 'Welcome to Premium' }));
    }
  };
}

export function restorePurchases(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const entitlement = await services.billing.restore();
      dispatch(entitlementChanged(entitlement));
      dispatch(
        noticeShown({ message: entitlement ? 'Premium restored' : 'No purchases to restore' }),
      );
    } catch {
      dispatch(noticeShown({ message: 'The store did not answer. Try again.', isError: true }));
    }
  };
}
