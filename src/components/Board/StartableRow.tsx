import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameItem } from '../../domain/catalog/types';
import { getUpgradeTarget } from '../../domain/planner/upgradeLabels';
import type { QueueRow } from '../../domain/planner/upgradeQueues';
import type { WorkerReference } from '../../domain/workers/workers';
import { AppText } from '../Common/AppText';
import { ItemTile } from '../Common/ItemTile';
import { Touchable } from '../Common/Touchable';
import { StartButton } from '../Items/StartButton';
import { UpgradePrice } from '../Items/UpgradePrice';
import { UpgradeTitle } from '../Items/UpgradeTitle';

interface StartableRowProps {
  villageId: string;
  row: QueueRow;
  worker: WorkerReference;
  caption?: string;
  onOpenItem: (item: GameItem) => void;
}

/** A suggested upgrade. On a narrow screen its button wraps to a line of its own. */
export function StartableRow({
  villageId,
  row,
  worker,
  caption,
  onOpenItem,
}: StartableRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpenItem(row.upgrade.item)} style={styles.item}>
        <ItemTile gameId={row.copy.gameId} level={row.copy.level} />
        <View style={styles.details}>
          {caption && <AppText variant="caption">{caption}</AppText>}
          <UpgradeTitle target={getUpgradeTarget(row.upgrade)} />
          <UpgradePrice row={row} />
        </View>
      </Touchable>
      <View style={styles.action}>
        <StartButton villageId={villageId} option={row} worker={worker} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 10 },
  item: { flexGrow: 100, flexBasis: 180, flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1, gap: 1 },
  action: { flexGrow: 1 },
});
