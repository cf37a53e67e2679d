import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import type { GameItem } from '../../domain/catalog/types';
import { getPlannedStarts } from '../../domain/planner/plannedStarts';
import { CATEGORIES, CATEGORY_LABELS, type Category } from '../../domain/planner/priority';
import { getUpgradeQueues, type QueueRow } from '../../domain/planner/upgradeQueues';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { formatDayAndTime } from '../../utils/formatTime';
import { CardSectionList } from '../Common/CardSectionList';
import { ChipGroup } from '../Common/ChipGroup';
import { ReadOnlyBanner } from '../Common/ReadOnlyBanner';
import { ItemSheet } from '../Items/ItemSheet';
import { EmptyQueue } from './EmptyQueue';
import { PlannerRow } from './PlannerRow';
import { PlaystyleCard } from './PlaystyleCard';

function getCaption(row: QueueRow, startsAt: number | undefined, now: number): string | null {
  if (row.lockReason || row.upgrade.item.kind === 'wall') {
    return row.lockReason;
  }
  if (startsAt === undefined) {
    return 'Start it when you are ready';
  }
  return startsAt <= now ? 'Start it now' : `Planned: ${formatDayAndTime(startsAt, now)}`;
}

export function PlannerView({ record }: { record: VillageRecord }): ReactElement {
  const navigation = useNavigation();
  const context = usePlanningContext(record);
  const villageId = record.village.id;
  const [category, setCategory] = useState<Category>('builder');
  const [openItem, setOpenItem] = useState<GameItem | null>(null);
  const queues = getUpgradeQueues(context);
  const { rows, wallRows, lockedRows } = queues[category];
  const plannedStarts = useMemo(() => getPlannedStarts(context, category), [context, category]);

  const header = (
    <>
      <ReadOnlyBanner villageId={villageId} />
      <ChipGroup
        isScrollable
        values={CATEGORIES}
        selected={category}
        getLabel={(value) => `${CATEGORY_LABELS[value]} ${queues[value].rows.length}`}
        onSelect={setCategory}
      />
      <PlaystyleCard
        playstyle={context.playstyle}
        onPress={() => navigation.navigate('Priorities', { villageId, category })}
      />
    </>
  );
  return (
    <>
      <CardSectionList
        header={header}
        sections={[
          { key: 'queue', data: rows },
          { key: 'walls', title: 'Walls', detail: 'Instant, with a free builder', data: wallRows },
          { key: 'locked', title: 'Locked', detail: lockedRows.length, data: lockedRows },
        ]}
        getRowKey={(row) => row.key}
        renderRow={(row, index, sectionKey) => (
          <PlannerRow
            row={row}
            rank={sectionKey === 'queue' ? index + 1 : undefined}
            caption={getCaption(row, plannedStarts.get(row.key), context.now)}
            onOpenItem={setOpenItem}
          />
        )}
        footer={
          rows.length + wallRows.length + lockedRows.length === 0 && (
            <EmptyQueue state={context.state} category={category} />
          )
        }
      />
      {openItem && <ItemSheet record={record} item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}
