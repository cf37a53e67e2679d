import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SnapshotSummary } from '../../domain/snapshots/snapshot';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { HallShield } from '../Common/HallShield';
import { Icon } from '../Common/Icon';
import { RoundButton } from '../Common/RoundButton';
import { Touchable } from '../Common/Touchable';

const REASON_LABELS: Record<SnapshotSummary['reason'], string> = {
  import: 'Before an import',
  manual: 'Taken by you',
  restore: 'Before a restore',
};

interface SnapshotRowProps {
  snapshot: SnapshotSummary;
  now: number;
  isSelected: boolean;
  isReadOnly: boolean;
  onToggle: () => void;
  onDelete: () => void;
}

export function SnapshotRow({
  snapshot,
  now,
  isSelected,
  isReadOnly,
  onToggle,
  onDelete,
}: SnapshotRowProps): ReactElement {
  const title = formatDayAndTime(snapshot.takenAt, now);
  return (
    <View style={styles.row}>
      <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.choice}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? colors.accent : colors.mutedText}
        />
        <HallShield townHall={snapshot.townHall} size={32} />
        <View style={layout.fill}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary">
            {snapshot.townHall > 0 ? REASON_LABELS[snapshot.reason] : 'No buildings yet'}
            {snapshot.cloudSynced && ' · Backed up'}
          </AppText>
        </View>
      </Touchable>
      <RoundButton
        icon="trash-can-outline"
        label={`Delete the snapshot of ${title}`}
        variant="plain"
        color={colors.mutedText}
        isDisabled={isReadOnly}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 11 },
});
