import key from '@iconify-icons/game-icons/key';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppButton } from '../Common/AppButton';
import { EmptyState } from '../Common/EmptyState';

/** Replaces the content of a screen whose session ended while it was open. */
export function SignedOutState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      glyph={key}
      title="You are signed out"
      message="Your villages are still on this phone. Sign in to back them up."
    >
      <AppButton label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
