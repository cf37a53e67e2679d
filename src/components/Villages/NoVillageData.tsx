import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import emptyPlot from '../../../assets/empty-plot.png';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { AppButton } from '../Common/AppButton';
import { EmptyState } from '../Common/EmptyState';

export function NoVillageData({ villageId }: { villageId: string }): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly(villageId);
  return (
    <EmptyState
      image={emptyPlot}
      title="No buildings yet"
      message="Import the game’s export for exact levels and timers, or start from a Town Hall level."
    >
      <AppButton
        icon="tray-arrow-down"
        label="Import export"
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('Import', { villageId })}
      />
      <AppButton
        variant="secondary"
        label="Set up by hand"
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('ManualSetup', { villageId })}
      />
    </EmptyState>
  );
}
