import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnitStatus } from '../../domain/army/armySummary';
import { getItemName } from '../../domain/catalog/catalog';
import { colors } from '../../theme/colors';
import { DISABLED_OPACITY, radii } from '../../theme/layout';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';

interface UnitTileProps {
  gameId: number;
  /** Omitted for a Clan Castle unit, whose level depends on its donor. */
  status?: UnitStatus;
  size?: number;
}

/** Returns the screen reader's text for a `UnitTile`, such as "Dragon, level 7". */
export function describeUnit(gameId: number, status?: UnitStatus): string {
  const name = getItemName(gameId);
  if (status?.isLocked) {
    return `${name}, not unlocked`;
  }
  return status?.level ? `${name}, level ${status.level}` : name;
}

export function UnitTile({ gameId, status, size }: UnitTileProps): ReactElement {
  return (
    <View>
      <View style={status?.isLocked && styles.locked}>
        <ItemTile gameId={gameId} size={size} level={status?.level} isMaxed={status?.isMaxed} />
      </View>
      {status?.isLocked && (
        <View style={styles.lock}>
          <Icon name="lock" size={13} color={colors.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: DISABLED_OPACITY },
  lock: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
