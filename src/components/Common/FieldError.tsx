import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/colors';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText
      variant="secondary"
      role="alert"
      accessibilityLiveRegion="polite"
      color={colors.danger}
    >
      {message}
    </AppText>
  );
}
