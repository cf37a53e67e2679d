import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getGroupLabel } from '../../domain/catalog/labels';
import type { Base, GameItem } from '../../domain/catalog/types';
import type { ItemSection, ItemSummary } from '../../domain/village/itemSections';
import { colors, groupGradients } from '../../theme/colors';
import { DISABLED_OPACITY, layout, radii, spacing } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';
import { Pill } from '../Common/Pill';
import { ProgressBar } from '../Common/ProgressBar';
import { Touchable } from '../Common/Touchable';

const MIN_CELL_WIDTH = 70;

const SHORT_NAMES: Record<string, string> = {
  'Barbarian King': 'King',
  'Archer Queen': 'Queen',
  'Grand Warden': 'Warden',
  'Royal Champion': 'Champion',
  'Minion Prince': 'Prince',
  'Dragon Duke': 'Duke',
  'Reinforcement Camp': 'Reinf. Camp',
};

interface ItemSectionCardProps {
  section: ItemSection;
  base: Base;
  onOpenItem: (item: GameItem) => void;
}

function describeSummary({ item, level, isOwned, isMaxed, isUpgrading }: ItemSummary): string {
  const parts = [
    item.name,
    level > 0 && `level ${level}`,
    !isOwned && 'not owned',
    isOwned && isMaxed && 'maxed',
    isUpgrading && 'upgrading',
  ];
  return parts.filter(Boolean).join(', ');
}

function SectionStatus({ progress }: Pick<ItemSection, 'progress'>): ReactElement {
  if (progress?.remainingLevelCount === 0) {
    return <Pill icon="crown" label="Maxed" color={colors.warning} />;
  }
  return (
    <AppText variant="secondary">
      {progress ? `${formatCount(progress.remainingLevelCount, 'level')} left` : 'Not counted'}
    </AppText>
  );
}

export const ItemSectionCard = memo(function ItemSectionCard({
  section,
  base,
  onOpenItem,
}: ItemSectionCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const columnCount = Math.floor((width - 2 * spacing.screen) / MIN_CELL_WIDTH);
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="strong" role="heading" style={layout.shrink}>
          {getGroupLabel(section.group, base)}
        </AppText>
        <SectionStatus progress={section.progress} />
      </View>
      {section.progress && (
        <ProgressBar
          fraction={section.progress.percent / 100}
          color={groupGradients[section.group][0]}
        />
      )}
      <View style={styles.grid}>
        {section.items.map((summary) => (
          <Touchable
            key={summary.item.gameId}
            aria-label={describeSummary(summary)}
            onPress={() => onOpenItem(summary.item)}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <View style={!summary.isOwned && styles.unowned}>
              <ItemTile
                gameId={summary.item.gameId}
                level={summary.level}
                isMaxed={summary.isMaxed}
              />
              {summary.isUpgrading && (
                <View style={[layout.centered, styles.upgradingBadge]}>
                  <Icon name="hammer" size={12} color={colors.onAccent} />
                </View>
              )}
            </View>
            <AppText
              variant="caption"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.name}
            >
              {SHORT_NAMES[summary.item.name] ?? summary.item.name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginTop: 4, marginHorizontal: -10 },
  cell: { alignItems: 'center', gap: 7, paddingHorizontal: 2 },
  name: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  unowned: { opacity: DISABLED_OPACITY },
  upgradingBadge: {
    position: 'absolute',
    top: -5,
    left: -5,
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
});
