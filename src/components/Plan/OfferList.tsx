import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOffers } from '../../hooks/useOffers';
import type { Offer } from '../../services/billing';
import { purchaseOffer } from '../../store/account/billingThunks';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { AppButton } from '../Common/AppButton';
import { Banner } from '../Common/Banner';
import { ListCard } from '../Common/ListCard';
import { ListRow, type ListRowProps } from '../Common/ListRow';
import { OfflineBanner } from '../Common/OfflineBanner';
import { Skeleton } from '../Common/Skeleton';

const ROW_BY_KIND: Record<Offer['kind'], Omit<ListRowProps, 'title'>> = {
  monthly: { icon: 'calendar-month', iconColor: colors.warning, subtitle: 'Renews every month' },
  annual: { icon: 'calendar-star', iconColor: colors.warning, subtitle: 'Renews every year' },
  contribution: { icon: 'heart', iconColor: colors.danger, subtitle: 'One time' },
};

export function OfferList({ kinds }: { kinds: Offer['kind'][] }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const state = useOffers();
  const [selectedOffer, setSelectedOffer] = useState<Offer | null>(null);
  const [buyOffer, isBuying] = useAsyncAction((offer: Offer) => {
    setSelectedOffer(offer);
    return dispatch(purchaseOffer(offer));
  });

  if (!isOnline) {
    return <OfflineBanner>Prices appear when you are back online.</OfflineBanner>;
  }
  if (state.status === 'loading') {
    return <Skeleton rowCount={2} />;
  }
  if (state.status === 'failed') {
    return (
      <Banner tone="danger" action={{ label: 'Retry', onPress: state.reloadOffers }}>
        The store did not answer.
      </Banner>
    );
  }
  const offers = state.offers.filter(({ kind }) => kinds.includes(kind));
  if (offers.length === 0) {
    return (
      <Banner tone="info" icon="store-clock-outline" title="Purchases are not open yet.">
        Nothing in Buildkeep can charge you.
      </Banner>
    );
  }
  return (
    <ListCard>
      {offers.map((offer) => (
        <ListRow
          key={offer.planId}
          {...ROW_BY_KIND[offer.kind]}
          title={offer.title}
          trailing={
            <AppButton
              isCompact
              label={offer.priceLabel}
              accessibilityLabel={`${offer.title}, ${offer.priceLabel}`}
              isLoading={isBuying && offer === selectedOffer}
              onPress={() => buyOffer(offer)}
            />
          }
        />
      ))}
    </ListCard>
  );
}
