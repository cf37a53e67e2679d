import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemName } from '../../domain/catalog/catalog';
import { calculateBaseProgress } from '../../domain/progress/baseProgress';
import { hasBuildings } from '../../domain/village/structures';
import { getKnownHallLevel, type VillageRecord } from '../../domain/village/villageRecord';
import type { VillageState } from '../../domain/village/villageState';
import { listJobs } from '../../domain/workers/jobs';
import { countWorkers, listFreeWorkers } from '../../domain/workers/workers';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { colors } from '../../theme/colors';
import { layout, radii, spacing } from '../../theme/layout';
import { formatCount, formatPercent } from '../../utils/formatNumber';
import { formatTimeLeft } from '../../utils/formatTime';
import { preventWrapping } from '../../utils/preventWrapping';
import { AppText } from '../Common/AppText';
import { IconLabel } from '../Common/IconLabel';
import { Pill } from '../Common/Pill';
import { ProgressBar } from '../Common/ProgressBar';
import { TickingText } from '../Common/TickingText';
import { Touchable } from '../Common/Touchable';
import { SourceAge } from './SourceAge';
import { VillageCover } from './VillageCover';

function StatusPill({
  state,
  isReadOnly,
}: {
  state: VillageState;
  isReadOnly: boolean;
}): ReactElement {
  if (isReadOnly) {
    return <Pill icon="lock-outline" label="Inactive" color={colors.warning} />;
  }
  if (!hasBuildings(state)) {
    return <Pill icon="tray-arrow-down" label="Needs an import" />;
  }
  const freeCount = listFreeWorkers(state, 'builder').length;
  if (freeCount > 0) {
    return (
      <Pill
        icon="hammer"
        label={`${formatCount(freeCount, 'builder')} free`}
        color={colors.success}
      />
    );
  }
  return (
    <Pill
      icon="hammer"
      label={`All ${countWorkers(state, 'builder')} builders busy`}
      color={colors.mutedText}
    />
  );
}

function ProgressSummary({ state }: { state: VillageState }): ReactElement {
  const { percent } = useMemo(() => calculateBaseProgress(state, 'home'), [state]);
  const [nextJob] = listJobs(state);
  return (
    <>
      <View style={layout.spreadRow}>
        <AppText style={layout.shrink}>
          {nextJob ? `${getItemName(nextJob.timer.gameId)} finishes in ` : 'No upgrades running'}
          {nextJob && (
            <TickingText
              variant="strong"
              getText={(now) => preventWrapping(formatTimeLeft(nextJob.finishesAt, now))}
            />
          )}
        </AppText>
        <AppText variant="strong">{formatPercent(percent)}</AppText>
      </View>
      <ProgressBar
        fraction={percent / 100}
        color={percent === 100 ? colors.warning : colors.accent}
      />
    </>
  );
}

export const VillageCard = memo(function VillageCard({
  record,
}: {
  record: VillageRecord;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { village } = record;
  const { state, now } = usePlanningContext(record);
  const isReadOnly = useIsReadOnly(village.id);

  function openVillage(): void {
    void dispatch(updatePreferences({ selectedVillageId: village.id }));
    navigation.navigate('VillageDetail', { villageId: village.id });
  }

  return (
    <Touchable onPress={openVillage} style={styles.card}>
      <VillageCover village={village} townHall={getKnownHallLevel(record, 'home', now)}>
        <StatusPill state={state} isReadOnly={isReadOnly} />
      </VillageCover>
      <View style={styles.details}>
        {hasBuildings(state) ? (
          <ProgressSummary state={state} />
        ) : (
          <AppText>Tap to add levels and timers</AppText>
        )}
        <View style={layout.wrapRow}>
          <IconLabel icon="tray-arrow-down">
            <SourceAge source="Import" updatedAt={village.importUpdatedAt} />
          </IconLabel>
          <IconLabel icon="account-sync-outline">
            <SourceAge source="Profile" updatedAt={village.profileUpdatedAt} />
          </IconLabel>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  details: { gap: 7, paddingHorizontal: spacing.cardPadding, paddingTop: 9, paddingBottom: 11 },
});
