import brokenWall from '@iconify-icons/game-icons/broken-wall';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { NewerSchemaError } from '../../storage/database';
import { colors } from '../../theme/colors';
import { AppButton } from '../Common/AppButton';
import { EmptyState } from '../Common/EmptyState';
import { Screen } from '../Common/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState glyph={brokenWall} color={colors.danger} title={title} message={message}>
        <AppButton label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Buildkeep could not show that screen. Your villages are safe on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

export function StartupFailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const message =
    error instanceof NewerSchemaError
      ? 'They were saved by a newer version. Update Buildkeep to open them. Nothing was changed.'
      : 'Nothing was changed or deleted. Free up some storage or restart your phone, then try again.';
  return <FailureScreen title="Your villages did not open" message={message} onRetry={onRetry} />;
}
