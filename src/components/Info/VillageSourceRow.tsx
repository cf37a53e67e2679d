import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getKnownHallLevel, type VillageRecord } from '../../domain/village/villageRecord';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../theme/layout';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { HallShield } from '../Common/HallShield';
import { IconLabel } from '../Common/IconLabel';
import { ProfileRefreshButton } from '../Profile/ProfileRefreshButton';

export function VillageSourceRow({ record }: { record: VillageRecord }): ReactElement {
  const now = useAppSelector(selectNow);
  const { name, importUpdatedAt, profileUpdatedAt } = record.village;
  return (
    <View style={styles.row}>
      <HallShield townHall={getKnownHallLevel(record, 'home', now)} size={36} />
      <View style={styles.text}>
        <AppText variant="label">{name}</AppText>
        <IconLabel icon="tray-arrow-down">
          <AppText variant="caption" style={layout.shrink}>
            {importUpdatedAt === null
              ? 'No import yet'
              : `Import: ${formatDayAndTime(importUpdatedAt, now)}`}
          </AppText>
        </IconLabel>
        <IconLabel icon="account-sync-outline">
          <AppText variant="caption" style={layout.shrink}>
            {profileUpdatedAt === null
              ? 'No profile yet'
              : `Profile: ${formatDayAndTime(profileUpdatedAt, now)}`}
          </AppText>
        </IconLabel>
      </View>
      <ProfileRefreshButton record={record} label={`Refresh the profile of ${name}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -8, paddingVertical: 10 },
  text: { flex: 1, gap: 2, marginLeft: 12 },
});
