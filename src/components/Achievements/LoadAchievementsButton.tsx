import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useProfileRefresh } from '../../hooks/useProfileRefresh';
import { AppButton, type AppButtonProps } from '../Common/AppButton';

interface LoadAchievementsButtonProps extends Pick<AppButtonProps, 'variant' | 'isCompact'> {
  villageId: string;
}

export function LoadAchievementsButton({
  villageId,
  ...buttonProps
}: LoadAchievementsButtonProps): ReactElement {
  const [startRefresh, isRefreshing] = useProfileRefresh(villageId);
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly(villageId);
  return (
    <AppButton
      {...buttonProps}
      icon={isOnline ? 'refresh' : 'cloud-off-outline'}
      label={isOnline ? 'Load achievements' : 'Go online to load'}
      isDisabled={isReadOnly || !isOnline}
      isLoading={isRefreshing}
      onPress={startRefresh}
    />
  );
}
