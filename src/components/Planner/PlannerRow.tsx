import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameItem } from '../../domain/catalog/types';
import { getUpgradeTarget } from '../../domain/planner/upgradeLabels';
import type { QueueRow } from '../../domain/planner/upgradeQueues';
import { colors } from '../../theme/colors';
import { DISABLED_OPACITY } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';
import { Pill } from '../Common/Pill';
import { Touchable } from '../Common/Touchable';
import { UpgradePrice } from '../Items/UpgradePrice';
import { UpgradeTitle } from '../Items/UpgradeTitle';

const HIGH_WEIGHT = 9;

interface PlannerRowProps {
  row: QueueRow;
  /** One-based. Walls and locked rows have none. */
  rank?: number;
  caption: string | null;
  onOpenItem: (item: GameItem) => void;
}

export const PlannerRow = memo(function PlannerRow({
  row,
  rank,
  caption,
  onOpenItem,
}: PlannerRowProps): ReactElement {
  const isLocked = row.lockReason !== null;
  return (
    <Touchable onPress={() => onOpenItem(row.upgrade.item)} style={styles.row}>
      {rank !== undefined && (
        <AppText variant="secondaryStrong" color={colors.mutedText} style={styles.rank}>
          {rank}
        </AppText>
      )}
      <View style={isLocked && styles.lockedTile}>
        <ItemTile gameId={row.copy.gameId} level={row.copy.level} />
      </View>
      <View style={styles.details}>
        <UpgradeTitle target={getUpgradeTarget(row.upgrade)} count={row.count} />
        {!isLocked && <UpgradePrice row={row} />}
        {caption && <AppText variant="caption">{caption}</AppText>}
      </View>
      {isLocked ? (
        <Icon name="lock" size={18} color={colors.mutedText} />
      ) : (
        <View aria-label={`Priority ${row.weight}`}>
          <Pill
            icon="flag"
            label={String(row.weight)}
            color={row.weight >= HIGH_WEIGHT ? colors.warning : colors.accentText}
          />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 10 },
  rank: { minWidth: 16 },
  lockedTile: { opacity: DISABLED_OPACITY },
  details: { flex: 1, gap: 1, marginLeft: 6 },
});
