import type { ReactElement } from 'react';
import { findAvailableWorker } from '../../domain/logging/startUpgrade';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { getWeight } from '../../domain/planner/priority';
import { getUpgradeKey } from '../../domain/planner/upgrade';
import { describeTarget, getUpgradeTarget } from '../../domain/planner/upgradeLabels';
import { listPermanentOptions } from '../../domain/planner/upgradeOptions';
import { SELECTION_REASON_LABELS, type PlannedUpgrade } from '../../domain/schedule/schedule';
import { getWorkerName, type Worker } from '../../domain/workers/workers';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { PriceLabel } from '../Common/PriceLabel';
import { Sheet } from '../Common/Sheet';
import { StartButton } from '../Items/StartButton';

interface PlannedSheetProps {
  villageId: string;
  context: PlanningContext;
  worker: Worker;
  planned: PlannedUpgrade;
  onClose: () => void;
}

export function PlannedSheet({
  villageId,
  context,
  worker,
  planned,
  onClose,
}: PlannedSheetProps): ReactElement {
  const { state, now } = context;
  const { upgrade, startsAt, finishesAt } = planned;
  const option = listPermanentOptions(state).find(
    ({ key, lockReason }) => key === getUpgradeKey(upgrade) && !lockReason,
  );
  const availableWorker = findAvailableWorker(state, worker.workerType, worker.workerIndex);
  return (
    <Sheet
      title={describeTarget(getUpgradeTarget(upgrade))}
      subtitle={`Planned for ${getWorkerName(worker)}`}
      leading={<ItemTile gameId={upgrade.item.gameId} />}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          icon="play-circle-outline"
          title="Starts"
          trailing={<AppText>{startsAt <= now ? 'Now' : formatDayAndTime(startsAt, now)}</AppText>}
        />
        <ListRow
          icon="flag-checkered"
          title="Ends"
          trailing={<AppText>{formatDayAndTime(finishesAt, now)}</AppText>}
        />
        <ListRow
          icon="treasure-chest"
          title="Price"
          trailing={<PriceLabel price={planned.price} />}
        />
        <ListRow
          icon="flag"
          title={`Priority ${getWeight(upgrade.item, context)}`}
          subtitle={SELECTION_REASON_LABELS[planned.reason]}
        />
      </ListCard>
      {option && availableWorker && !availableWorker.isGoblin && (
        <StartButton
          villageId={villageId}
          option={option}
          worker={availableWorker}
          onStarted={onClose}
        />
      )}
    </Sheet>
  );
}
