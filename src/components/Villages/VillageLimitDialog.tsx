import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { VILLAGE_LIMITS } from '../../domain/plan/userPlan';
import { selectUserPlan } from '../../store/account/planSelectors';
import { useAppSelector } from '../../store/hooks';
import { AppDialog } from '../Common/AppDialog';

const HIGHEST_TIER_PROMPT = {
  title: 'No room for another village',
  offer: 'Make one inactive or delete one to add another.',
  confirmLabel: 'Choose villages',
  screen: 'ActiveVillages',
} as const;

const PROMPTS = {
  guest: {
    title: 'Sign in for more villages',
    offer: `A free account holds ${VILLAGE_LIMITS.free} and adds cloud backups.`,
    confirmLabel: 'Sign in',
    screen: 'SignIn',
  },
  free: {
    title: 'Need room for more?',
    offer: `Premium holds ${VILLAGE_LIMITS.premium}, with the same features.`,
    confirmLabel: 'See plans',
    screen: 'Plan',
  },
  trial: HIGHEST_TIER_PROMPT,
  premium: HIGHEST_TIER_PROMPT,
} as const;

export function VillageLimitDialog({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const { tier, villageLimit } = useAppSelector(selectUserPlan);
  const { title, offer, confirmLabel, screen } = PROMPTS[tier];

  function openOffer(): void {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <AppDialog
      title={title}
      message={`You have reached your limit of ${villageLimit} active villages. ${offer}`}
      confirmLabel={confirmLabel}
      dismissLabel="Not now"
      onConfirm={openOffer}
      onDismiss={onClose}
    />
  );
}
