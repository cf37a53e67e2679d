import { useEffect, useState } from 'react';
import type { Offer } from '../services/billing';
import { useServices } from '../services/ServicesContext';

type OffersState =
  | { status: 'loading' }
  | { status: 'loaded'; offers: Offer[] }
  | { status: 'failed'; reloadOffers: () => void };

export function useOffers(): OffersState {
  const { billing } = useServices();
  const [state, setState] = useState<OffersState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      billing.getOffers().then(
        (offers) => setState({ status: 'loaded', offers }),
        () => setState({ status: 'failed', reloadOffers: () => setState({ status: 'loading' }) }),
      );
    }
  }, [billing, isLoading]);

  return state;
}
