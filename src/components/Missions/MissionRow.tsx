import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMissionTitle, type TrackedMission } from '../../domain/missions/mission';
import { layout } from '../../theme/layout';
import { formatPercent } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';
import { MissionMeter } from './MissionMeter';
import { MissionTile } from './MissionTile';

interface MissionRowProps {
  mission: TrackedMission;
  now: number;
  onPress: () => void;
}

export function MissionRow({ mission, now, onPress }: MissionRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <MissionTile currency={mission.currency} />
      <View style={styles.content}>
        <View style={layout.spreadRow}>
          <AppText variant="strong" style={layout.shrink}>
            {getMissionTitle(mission)}
          </AppText>
          <AppText variant="number">
            {formatPercent((100 * mission.progress) / mission.target)}
          </AppText>
        </View>
        <MissionMeter mission={mission} now={now} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  content: { flex: 1, gap: 5 },
});
