import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BackupEntry } from '../../api/backupsApi';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../theme/layout';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { Card, HIGHLIGHT_GRADIENT } from '../Common/Card';
import { HallShield } from '../Common/HallShield';
import { describeBackupContents, formatBackupSize } from './backupLabels';

const MAX_SHIELD_COUNT = 5;

interface BackupSummaryCardProps {
  entry: BackupEntry;
  /** Actions beside the shields. */
  children?: ReactNode;
}

export function BackupSummaryCard({ entry, children }: BackupSummaryCardProps): ReactElement {
  const now = useAppSelector(selectNow);
  const { villages } = entry.summary;
  return (
    <Card gradient={HIGHLIGHT_GRADIENT}>
      <View>
        <View style={layout.spreadRow}>
          <AppText variant="number" style={layout.shrink}>
            {formatDayAndTime(entry.createdAt, now)}
          </AppText>
          <AppText variant="caption">{formatBackupSize(entry)}</AppText>
        </View>
        <AppText variant="secondary">{describeBackupContents(entry)}</AppText>
      </View>
      <View style={[layout.wrapRow, styles.footer]}>
        <View
          accessible
          aria-label={villages.map(({ name }) => name).join(', ')}
          style={styles.shields}
        >
          {villages.slice(0, MAX_SHIELD_COUNT).map(({ townHall }, index) => (
            <HallShield key={index} townHall={townHall} size={26} />
          ))}
          {villages.length > MAX_SHIELD_COUNT && (
            <AppText variant="secondary">+{villages.length - MAX_SHIELD_COUNT}</AppText>
          )}
        </View>
        <View style={layout.row}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'flex-end' },
  shields: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
