import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { BackupEntry } from '../../api/backupsApi';
import { CodeStep } from '../../components/SignIn/CodeStep';
import { EmailStep } from '../../components/SignIn/EmailStep';
import { RestoreOffer } from '../../components/SignIn/RestoreOffer';
import { findBackupToOffer } from '../../store/backups/backupListThunks';
import { useAppDispatch } from '../../store/hooks';
import { noticeShown } from '../../store/noticeSlice';

type Step = { name: 'email' | 'code'; email: string } | { name: 'offer'; entry: BackupEntry };

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });
  const [outcome, setOutcome] = useState<{ entryToRestore?: BackupEntry } | null>(null);
  const hasTabsRoute = useNavigationState(({ routeNames }) => routeNames.includes('Tabs'));
  const isOnlyScreen = useNavigationState(({ routes }) => routes.length === 1);

  // Signing in from Onboarding replaces that route with Tabs, which takes effect a render later.
  useEffect(() => {
    if (!outcome || !hasTabsRoute) {
      return;
    }
    navigation.dispatch(isOnlyScreen ? StackActions.replace('Tabs') : StackActions.pop());
    if (outcome.entryToRestore) {
      navigation.navigate('Restore', { entry: outcome.entryToRestore });
    }
  }, [navigation, outcome, hasTabsRoute, isOnlyScreen]);

  async function completeSignIn(email: string): Promise<void> {
    const entry = await dispatch(findBackupToOffer());
    if (entry) {
      setStep({ name: 'offer', entry });
    } else {
      dispatch(noticeShown({ message: `Signed in as ${email}` }));
      setOutcome({});
    }
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onChangeEmail={() => setStep({ ...step, name: 'email' })}
          onSignedIn={() => completeSignIn(step.email)}
        />
      );
    case 'offer':
      return (
        <RestoreOffer
          entry={step.entry}
          onAccept={() => setOutcome({ entryToRestore: step.entry })}
          onDecline={() => setOutcome({})}
        />
      );
  }
}
