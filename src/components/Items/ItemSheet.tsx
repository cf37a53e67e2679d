import type { ReactElement } from 'react';
import { getMaxLevel } from '../../domain/catalog/catalog';
import { getGroupLabel, HALL_LABELS } from '../../domain/catalog/labels';
import type { GameItem } from '../../domain/catalog/types';
import { getWeight } from '../../domain/planner/priority';
import { getHallLevel, getStructures } from '../../domain/village/structures';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { Sheet } from '../Common/Sheet';
import { ItemCopies } from './ItemCopies';
import { ItemUpgrades } from './ItemUpgrades';
import { LevelTable } from './LevelTable';
import { WeightStepper } from './WeightStepper';

interface ItemSheetProps {
  record: VillageRecord;
  item: GameItem;
  onClose: () => void;
}

function describeLimit(item: GameItem, hallLevel: number): string {
  const maxLevel = getMaxLevel(item, hallLevel);
  if (item.group === 'hall') {
    return `Level ${hallLevel} of ${item.levels.length}`;
  }
  return maxLevel > 0
    ? `Up to level ${maxLevel} at ${HALL_LABELS[item.base]} ${hallLevel}`
    : getGroupLabel(item.group, item.base);
}

export function ItemSheet({ record, item, onClose }: ItemSheetProps): ReactElement {
  const context = usePlanningContext(record);
  const { state } = context;
  const villageId = record.village.id;
  const needsWorker = item.kind !== 'equipment' && item.kind !== 'helper';
  return (
    <Sheet
      title={item.name}
      subtitle={describeLimit(item, getHallLevel(state, item.base))}
      leading={<ItemTile gameId={item.gameId} />}
      onClose={onClose}
    >
      <ItemUpgrades villageId={villageId} context={context} item={item} onStarted={onClose} />
      {needsWorker && (
        <ListCard>
          <ListRow
            icon="flag"
            title="Priority"
            trailing={
              <WeightStepper villageId={villageId} item={item} weight={getWeight(item, context)} />
            }
          />
        </ListCard>
      )}
      <SectionHeader title="In your village" />
      <ItemCopies villageId={villageId} state={state} item={item} />
      {item.levels.length > 0 && (
        <>
          <SectionHeader title="Levels" detail="Before your discounts" />
          <LevelTable item={item} reachedLevel={getStructures(state, item.gameId)[0]?.level ?? 0} />
        </>
      )}
    </Sheet>
  );
}
