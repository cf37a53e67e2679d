import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameItem, GameLevel } from '../../domain/catalog/types';
import { colors } from '../../theme/colors';
import { formatCompactNumber } from '../../utils/formatNumber';
import { AppButton } from '../Common/AppButton';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ListCard } from '../Common/ListCard';
import { CostLabel, formatUpgradeTime } from '../Common/PriceLabel';

const COLLAPSED_ROW_COUNT = 6;

function PreviousValue({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" aria-label={`was ${text}`} style={styles.previous}>
      {text}
    </AppText>
  );
}

function LevelRow({ row, isReached }: { row: GameLevel; isReached: boolean }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.levelColumn}>
        <AppText variant="secondaryStrong">{row.level}</AppText>
        {isReached && <Icon name="check" size={15} color={colors.success} />}
      </View>
      <View style={styles.wideColumn}>
        <CostLabel cost={row.cost} currency={row.currency} />
        {row.additionalCosts?.map((cost) => (
          <CostLabel key={cost.currency} {...cost} />
        ))}
        {row.previousCost !== undefined && (
          <PreviousValue text={formatCompactNumber(row.previousCost)} />
        )}
      </View>
      <View style={styles.wideColumn}>
        <AppText variant="secondary" color={colors.text}>
          {formatUpgradeTime(row.seconds)}
        </AppText>
        {row.previousSeconds !== undefined && (
          <PreviousValue text={formatUpgradeTime(row.previousSeconds)} />
        )}
      </View>
      <AppText variant="secondary" style={styles.hallColumn}>
        {row.thRequired || '–'}
      </AppText>
    </View>
  );
}

interface LevelTableProps {
  item: GameItem;
  /** The level that every copy has reached. The collapsed table starts there. */
  reachedLevel: number;
}

export function LevelTable({ item, reachedLevel }: LevelTableProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lowerLevelCount = item.levels.filter(({ level }) => level < reachedLevel).length;
  const firstIndex = Math.max(
    0,
    Math.min(lowerLevelCount, item.levels.length - COLLAPSED_ROW_COUNT),
  );
  const rows = isExpanded
    ? item.levels
    : item.levels.slice(firstIndex, firstIndex + COLLAPSED_ROW_COUNT);
  const hasPreviousPrices = rows.some(
    (row) => (row.previousCost ?? row.previousSeconds) !== undefined,
  );
  return (
    <>
      <ListCard>
        <View style={styles.row}>
          <AppText variant="caption" style={styles.levelColumn}>
            Level
          </AppText>
          <AppText variant="caption" style={styles.wideColumn}>
            Cost
          </AppText>
          <AppText variant="caption" style={styles.wideColumn}>
            Time
          </AppText>
          <AppText variant="caption" style={styles.hallColumn}>
            Hall
          </AppText>
        </View>
        {rows.map((row) => (
          <LevelRow key={row.level} row={row} isReached={row.level <= reachedLevel} />
        ))}
        {rows.length < item.levels.length && (
          <AppButton
            isCompact
            variant="text"
            label={`Show all ${item.levels.length} levels`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      {hasPreviousPrices && (
        <AppText variant="caption">
          Crossed-out prices are from before the latest game update.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  levelColumn: { flex: 2, flexDirection: 'row', alignItems: 'center', gap: 4 },
  wideColumn: { flex: 3 },
  hallColumn: { flex: 1.3, textAlign: 'right' },
  previous: { textDecorationLine: 'line-through' },
});
