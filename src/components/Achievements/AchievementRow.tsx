import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getAchievementFraction,
  isAchievementComplete,
  type Achievement,
  type AchievementLogEntry,
} from '../../domain/achievements/achievement';
import { getAchievementTile } from '../../theme/achievementTiles';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCompactNumber, formatExactNumber, formatPercent } from '../../utils/formatNumber';
import { formatDay, formatFullDate } from '../../utils/formatTime';
import { StarRating } from '../Common/StarRating';
import { AppText } from '../Common/AppText';
import { GlyphTile } from '../Common/GlyphTile';
import { ProgressBar } from '../Common/ProgressBar';
import { TickingText } from '../Common/TickingText';

const TILE_SIZE = 42;

function formatAmount(amount: number): string {
  return amount < 1_000_000 ? formatExactNumber(amount) : formatCompactNumber(amount);
}

/** The game writes amounts without separators, as in "100000000 Gold". */
function formatDescription(description: string): string {
  return description.replace(/\d{4,}/g, (digits) => formatExactNumber(Number(digits)));
}

function NextStarProgress({ achievement }: { achievement: Achievement }): ReactElement {
  const fraction = getAchievementFraction(achievement);
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} color={colors.warning} />
      <View style={layout.spreadRow}>
        <AppText variant="caption">
          {formatAmount(achievement.target - achievement.value)} to go
        </AppText>
        <AppText variant="captionStrong">{formatPercent(fraction * 100)}</AppText>
      </View>
    </View>
  );
}

export function AchievementRow({ achievement }: { achievement: Achievement }): ReactElement {
  const { name, description, stars, completedAt } = achievement;
  const isComplete = isAchievementComplete(achievement);
  return (
    <View style={styles.row}>
      <GlyphTile {...getAchievementTile(name)} size={TILE_SIZE} />
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <AppText variant="label" style={layout.shrink}>
            {name}
          </AppText>
          <StarRating starCount={stars} maxStarCount={isComplete ? stars : undefined} />
        </View>
        <AppText variant="secondary">{formatDescription(description)}</AppText>
        {!isComplete && <NextStarProgress achievement={achievement} />}
        {completedAt !== null && (
          <AppText variant="captionStrong" color={colors.success}>
            Done by {formatFullDate(completedAt)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function AchievementLogRow({ entry }: { entry: AchievementLogEntry }): ReactElement {
  return (
    <View style={styles.row}>
      <GlyphTile {...getAchievementTile(entry.name)} size={TILE_SIZE} />
      <View style={layout.fill}>
        <AppText variant="label">{entry.name}</AppText>
        <TickingText
          variant="secondary"
          getText={(now) => `Star ${entry.starNumber} · ${formatDay(entry.seenAt, now)}`}
        />
      </View>
      <StarRating starCount={entry.starNumber} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  progress: { gap: 4, marginTop: 6 },
});
