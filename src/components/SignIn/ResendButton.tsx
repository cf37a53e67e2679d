import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTickingValue } from '../../hooks/useTickingValue';
import { useServices } from '../../services/ServicesContext';
import { AppButton } from '../Common/AppButton';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mount, and again each time `onResend` resolves to true. */
export function ResendButton({ onResend }: { onResend: () => Promise<boolean> }): ReactElement {
  const { getNow } = useServices();
  const [sentAt, setSentAt] = useState(getNow);
  const remainingSeconds = useTickingValue((now) =>
    Math.max(0, RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt)),
  );
  const [resendCode, isSending] = useAsyncAction(async () => {
    if (await onResend()) {
      setSentAt(getNow());
    }
  });
  return (
    <AppButton
      isCompact
      variant="text"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      isDisabled={remainingSeconds > 0}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
