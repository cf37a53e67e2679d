import type { ReactElement } from 'react';
import { AREA_LABELS } from '../../domain/catalog/labels';
import type { Base, GameItem } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { listClosestGoals } from '../../domain/progress/closestGoals';
import { areaGradients } from '../../theme/colors';
import { AREA_GLYPHS } from '../../theme/glyphs/itemGlyphs';
import { formatCount } from '../../utils/formatNumber';
import { formatTimeLeft } from '../../utils/formatTime';
import { GlyphTile } from '../Common/GlyphTile';
import { IconLabel } from '../Common/IconLabel';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { TickingText } from '../Common/TickingText';

const TILE_SIZE = 40;

interface ClosestGoalsProps {
  context: PlanningContext;
  base: Base;
  onOpenItem: (item: GameItem) => void;
}

export function ClosestGoals({ context, base, onOpenItem }: ClosestGoalsProps): ReactElement {
  return (
    <>
      <SectionHeader title="Closest goals" detail="By your schedule" />
      <ListCard>
        {listClosestGoals(context, base).map(({ area, item, remainingLevelCount, finishesAt }) => (
          <ListRow
            key={item?.gameId ?? area}
            leading={
              item ? (
                <ItemTile gameId={item.gameId} size={TILE_SIZE} />
              ) : (
                <GlyphTile
                  glyph={AREA_GLYPHS[area]}
                  gradient={areaGradients[area]}
                  size={TILE_SIZE}
                />
              )
            }
            title={item ? `Max ${item.name}` : `${AREA_LABELS[area]} at 100%`}
            subtitle={`${formatCount(remainingLevelCount, 'upgrade')} to go`}
            trailing={
              finishesAt < Infinity && (
                <IconLabel icon="clock-outline">
                  <TickingText
                    variant="secondary"
                    getText={(now) => formatTimeLeft(finishesAt, now)}
                  />
                </IconLabel>
              )
            }
            hasChevron={false}
            onPress={item ? () => onOpenItem(item) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
