import type { ReactElement } from 'react';
import type { WeekEntry, WeekLane } from '../../domain/schedule/scheduleWeek';
import { getWorkerName } from '../../domain/workers/workers';
import { formatCount } from '../../utils/formatNumber';
import { formatDayAndTime } from '../../utils/formatTime';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { CostLabel } from '../Common/PriceLabel';
import { Sheet } from '../Common/Sheet';
import { UpgradeTitle } from '../Items/UpgradeTitle';

interface LaneSheetProps {
  lane: WeekLane;
  now: number;
  onOpenEntry: (entry: WeekEntry) => void;
  onClose: () => void;
}

export function LaneSheet({ lane, now, onOpenEntry, onClose }: LaneSheetProps): ReactElement {
  return (
    <Sheet
      title={getWorkerName(lane.worker)}
      subtitle={`${formatCount(lane.entries.length, 'upgrade')} this week`}
      onClose={onClose}
    >
      <ListCard>
        {lane.entries.map((entry, index) => (
          <ListRow
            key={index}
            leading={<ItemTile gameId={entry.target.gameId} size={36} />}
            title={<UpgradeTitle target={entry.target} />}
            subtitle={entry.planned ? formatDayAndTime(entry.startsAt, now) : 'Running'}
            trailing={
              entry.planned && (
                <CostLabel
                  cost={entry.planned.price.cost}
                  currency={entry.planned.price.currency}
                />
              )
            }
            hasChevron={false}
            onPress={() => onOpenEntry(entry)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
