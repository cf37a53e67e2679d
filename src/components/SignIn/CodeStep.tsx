import envelope from '@iconify-icons/game-icons/envelope';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CODE_LENGTH } from '../../domain/account/signInInput';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode, verifySignInCode } from '../../store/account/sessionThunks';
import { useAppDispatch } from '../../store/hooks';
import { AppButton } from '../Common/AppButton';
import { AppText } from '../Common/AppText';
import { Screen } from '../Common/Screen';
import { StackHeader } from '../Common/ScreenHeader';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => Promise<void>;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [wasResent, setWasResent] = useState(false);

  const [verifyCode, isVerifying] = useAsyncAction(async (completeCode: string) => {
    const message = await dispatch(verifySignInCode(email, completeCode));
    setError(message);
    if (message === null) {
      await onSignedIn();
    }
  });

  function changeCode(nextCode: string): void {
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  async function resendCode(): Promise<boolean> {
    const message = await dispatch(requestSignInCode(email));
    setError(message);
    if (message === null) {
      setCode('');
      setWasResent(true);
    }
    return message === null;
  }

  return (
    <Screen
      header={<StackHeader title="Sign in" />}
      footer={
        <AppButton
          label="Continue"
          isLoading={isVerifying}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <SignInHeading glyph={envelope} title="Check your email">
        We sent a {wasResent ? 'new' : 'six-digit'} code to{' '}
        <AppText variant="secondaryStrong">{email}</AppText>
      </SignInHeading>
      <CodeInput code={code} error={error} onChange={changeCode} />
      <View>
        <ResendButton onResend={resendCode} />
        <AppButton isCompact variant="text" label="Use another email" onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}
