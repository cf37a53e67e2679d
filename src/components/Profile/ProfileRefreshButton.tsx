import type { ReactElement } from 'react';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useProfileRefresh } from '../../hooks/useProfileRefresh';
import { RoundButton } from '../Common/RoundButton';

interface ProfileRefreshButtonProps {
  record: VillageRecord;
  /** The accessibility label, for a screen that lists several villages. */
  label?: string;
}

export function ProfileRefreshButton({
  record: { village },
  label = 'Refresh profile',
}: ProfileRefreshButtonProps): ReactElement {
  const [startRefresh, isRefreshing] = useProfileRefresh(village.id);
  return (
    <RoundButton
      icon="refresh"
      label={label}
      isDisabled={useIsReadOnly(village.id)}
      isLoading={isRefreshing}
      onPress={startRefresh}
    />
  );
}
