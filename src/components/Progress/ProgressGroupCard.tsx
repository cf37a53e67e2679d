import { useState, type ReactElement } from 'react';
import type { GameItem } from '../../domain/catalog/types';
import type { ItemProgress, LevelProgress } from '../../domain/progress/baseProgress';
import type { Gradient } from '../../theme/colors';
import type { GlyphData } from '../../theme/glyphs/itemGlyphs';
import { formatCount, formatExactNumber, formatPercent } from '../../utils/formatNumber';
import { Card } from '../Common/Card';
import { GlyphTile } from '../Common/GlyphTile';
import { ItemTile } from '../Common/ItemTile';
import { Sheet } from '../Common/Sheet';
import { ProgressRow } from './ProgressRow';

const TILE_SIZE = 32;

export interface GroupStyle {
  label: string;
  glyph: GlyphData;
  gradient: Gradient;
}

type ProgressGroup = GroupStyle & LevelProgress & { items: ItemProgress[] };

interface GroupSheetProps {
  group: ProgressGroup;
  onOpenItem: (item: GameItem) => void;
  onClose: () => void;
}

function GroupSheet({ group, onOpenItem, onClose }: GroupSheetProps): ReactElement {
  const { label, glyph, gradient, completedLevelCount, remainingLevelCount } = group;
  const items = [...group.items].sort(
    (first, second) => second.remainingLevelCount - first.remainingLevelCount,
  );
  return (
    <Sheet
      title={label}
      subtitle={`${formatExactNumber(completedLevelCount)} of ${formatCount(completedLevelCount + remainingLevelCount, 'level')}`}
      leading={<GlyphTile glyph={glyph} gradient={gradient} />}
      onClose={onClose}
    >
      <Card>
        {items.map((progress) => (
          <ProgressRow
            key={progress.item.gameId}
            tile={<ItemTile gameId={progress.item.gameId} size={TILE_SIZE} />}
            label={progress.item.name}
            value={
              progress.remainingLevelCount > 0
                ? `${formatExactNumber(progress.remainingLevelCount)} left`
                : 'Maxed'
            }
            percent={progress.percent}
            color={gradient[0]}
            onPress={() => onOpenItem(progress.item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

interface ProgressGroupCardProps {
  groups: ProgressGroup[];
  onOpenItem: (item: GameItem) => void;
}

/** A bar for each group. A tap lists the group's items. */
export function ProgressGroupCard({ groups, onOpenItem }: ProgressGroupCardProps): ReactElement {
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const openGroup = groups.find(({ label }) => label === openLabel);
  return (
    <Card>
      {groups.map(({ label, glyph, gradient, percent }) => (
        <ProgressRow
          key={label}
          tile={<GlyphTile glyph={glyph} gradient={gradient} size={TILE_SIZE} />}
          label={label}
          value={formatPercent(percent)}
          percent={percent}
          color={gradient[0]}
          onPress={() => setOpenLabel(label)}
        />
      ))}
      {openGroup && (
        <GroupSheet group={openGroup} onOpenItem={onOpenItem} onClose={() => setOpenLabel(null)} />
      )}
    </Card>
  );
}
