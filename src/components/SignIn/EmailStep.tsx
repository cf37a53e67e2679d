import key from '@iconify-icons/game-icons/key';
import { useState, type ReactElement } from 'react';
import { parseEmail } from '../../domain/account/signInInput';
import { TRIAL_DAY_COUNT, VILLAGE_LIMITS } from '../../domain/plan/userPlan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode } from '../../store/account/sessionThunks';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { AppButton } from '../Common/AppButton';
import { AppText } from '../Common/AppText';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Screen } from '../Common/Screen';
import { StackHeader } from '../Common/ScreenHeader';
import { SectionHeader } from '../Common/SectionHeader';
import { TextField } from '../Common/TextField';
import { SignInHeading } from './SignInHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState<string | null>(null);

  const [sendCode, isSending] = useAsyncAction(async () => {
    const parsed = parseEmail(text);
    const message = parsed.ok ? await dispatch(requestSignInCode(parsed.email)) : parsed.message;
    setError(message);
    if (parsed.ok && message === null) {
      onCodeSent(parsed.email);
    }
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  return (
    <Screen
      header={<StackHeader title="Sign in" />}
      footer={<AppButton label="Send code" isLoading={isSending} onPress={sendCode} />}
    >
      <SignInHeading glyph={key} title="Just your email">
        We send you a code. If you are new, it creates your free account.
      </SignInHeading>
      <TextField
        label="Email"
        placeholder="chief@example.com"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={sendCode}
        error={error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <SectionHeader title="With a free account" />
      <ListCard>
        <ListRow
          icon="castle"
          title={`${VILLAGE_LIMITS.free} active villages`}
          subtitle={`Guests have ${VILLAGE_LIMITS.guest}`}
        />
        <ListRow
          icon="cloud-check"
          iconColor={colors.success}
          title="Cloud backups"
          subtitle="Restore them on any phone"
        />
        <ListRow
          icon="crown"
          iconColor={colors.warning}
          title={`A ${TRIAL_DAY_COUNT}-day Premium trial`}
          subtitle="When you want it, with no card"
        />
      </ListCard>
      <AppText variant="caption" align="center">
        This is not your game account. Buildkeep never asks for your game password or its codes.
      </AppText>
    </Screen>
  );
}
