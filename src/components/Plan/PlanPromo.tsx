import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TRIAL_DAY_COUNT, VILLAGE_LIMITS } from '../../domain/plan/userPlan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectCanStartTrial, selectUserPlan } from '../../store/account/planSelectors';
import { startTrial } from '../../store/account/planThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { formatFullDate, formatTimeLeft } from '../../utils/formatTime';
import { AppButton } from '../Common/AppButton';
import { Pill } from '../Common/Pill';
import { PromoCard } from './PromoCard';

/** The next free step up, or the running trial. Renders nothing when there is neither. */
export function PlanPromo(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { tier, trialEndsAt } = useAppSelector(selectUserPlan);
  const canStartTrial = useAppSelector(selectCanStartTrial);
  const [requestTrial, isRequesting] = useAsyncAction(() => dispatch(startTrial()));

  if (tier === 'guest') {
    return (
      <PromoCard
        variant="free"
        title={`Room for ${VILLAGE_LIMITS.free} villages`}
        message="And cloud backups, with a free account."
      >
        <AppButton
          isCompact
          label="Sign in for free"
          onPress={() => navigation.navigate('SignIn')}
        />
      </PromoCard>
    );
  }
  if (trialEndsAt !== null) {
    return (
      <PromoCard
        variant="premium"
        title="Your trial is on"
        message={`It ends on ${formatFullDate(trialEndsAt)}. No village is ever deleted.`}
      >
        <Pill
          icon="timer-sand"
          color={colors.warning}
          label={(now) => `${formatTimeLeft(trialEndsAt, now)} left`}
        />
      </PromoCard>
    );
  }
  if (!canStartTrial) {
    return null;
  }
  return (
    <PromoCard
      variant="premium"
      title={`Room for ${VILLAGE_LIMITS.trial} villages`}
      message={`Try Premium for ${TRIAL_DAY_COUNT} days. No\u00A0card needed.`}
    >
      <AppButton
        isCompact
        variant="gold"
        label="Start free trial"
        isLoading={isRequesting}
        onPress={requestTrial}
      />
    </PromoCard>
  );
}
