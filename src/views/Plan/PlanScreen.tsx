import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppButton } from '../../components/Common/AppButton';
import { AppText } from '../../components/Common/AppText';
import { Banner } from '../../components/Common/Banner';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { OfferList } from '../../components/Plan/OfferList';
import { PlanPromo } from '../../components/Plan/PlanPromo';
import { PromoCard } from '../../components/Plan/PromoCard';
import { TierCards } from '../../components/Plan/TierCards';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { restorePurchases } from '../../store/account/billingThunks';
import {
  selectAccountPlan,
  selectEntitlement,
  selectUserPlan,
} from '../../store/account/planSelectors';
import { selectActiveVillageCount } from '../../store/account/villageAccess';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatFullDate } from '../../utils/formatTime';

export function PlanScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { tier, villageLimit } = useAppSelector(selectUserPlan);
  const trialEndsAt = useAppSelector(selectAccountPlan)?.trialEndsAt ?? null;
  const entitlement = useAppSelector(selectEntitlement);
  const activeCount = useAppSelector(selectActiveVillageCount);
  const [requestRestore, isRestoring] = useAsyncAction(() => dispatch(restorePurchases()));
  return (
    <Screen header={<StackHeader title="Plan" />}>
      <TierCards currentTier={tier} />
      <AppText variant="secondary" align="center">
        Free and Premium have the same features. Premium only adds room for more active villages.
      </AppText>
      <PlanPromo />
      {tier === 'premium' && entitlement && (
        <PromoCard
          variant="premium"
          title="Premium is on"
          message={`Paid until ${formatFullDate(entitlement.expiresAt)}. Manage it in your app store.`}
        />
      )}
      {tier === 'free' && trialEndsAt !== null && (
        <Banner tone="info" icon="timer-sand-complete">
          Your trial ended on {formatFullDate(trialEndsAt)}.
        </Banner>
      )}
      <ListCard>
        <ListRow
          icon="castle"
          title="Active villages"
          subtitle={`${activeCount} of ${villageLimit}`}
          onPress={() => navigation.navigate('ActiveVillages', undefined, { pop: true })}
        />
      </ListCard>
      {tier !== 'premium' && (
        <>
          <SectionHeader title="Get Premium" />
          <OfferList kinds={['monthly', 'annual']} />
        </>
      )}
      <AppButton
        isCompact
        variant="text"
        label="Restore purchases"
        isLoading={isRestoring}
        onPress={requestRestore}
      />
    </Screen>
  );
}
