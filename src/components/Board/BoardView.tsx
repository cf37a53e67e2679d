import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { GameItem } from '../../domain/catalog/types';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { layout } from '../../theme/layout';
import { ReadOnlyBanner } from '../Common/ReadOnlyBanner';
import { ItemSheet } from '../Items/ItemSheet';
import { AvailableSection } from './AvailableSection';
import { BoardSummary } from './BoardSummary';
import { BoostsSheet } from './BoostsSheet';
import { FinishedSection } from './FinishedSection';
import { JobSection } from './JobSection';
import { JobSheet } from './JobSheet';
import { SuggestionsCard } from './SuggestionsCard';

export function BoardView({ record }: { record: VillageRecord }): ReactElement {
  const context = usePlanningContext(record);
  const villageId = record.village.id;
  const [openItem, setOpenItem] = useState<GameItem | null>(null);
  const [openWorkerKey, setOpenWorkerKey] = useState<string | null>(null);
  const [isBoostsSheetOpen, setIsBoostsSheetOpen] = useState(false);
  return (
    <>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <ReadOnlyBanner villageId={villageId} />
        <BoardSummary
          village={record.village}
          context={context}
          onPress={() => setIsBoostsSheetOpen(true)}
        />
        <AvailableSection villageId={villageId} context={context} onOpenItem={setOpenItem} />
        <SuggestionsCard villageId={villageId} context={context} onOpenItem={setOpenItem} />
        <JobSection status="finishingSoon" context={context} onOpenJob={setOpenWorkerKey} />
        <JobSection status="busy" context={context} onOpenJob={setOpenWorkerKey} />
        <FinishedSection record={record} now={context.now} />
      </ScrollView>
      {openItem && <ItemSheet record={record} item={openItem} onClose={() => setOpenItem(null)} />}
      {openWorkerKey && (
        <JobSheet
          villageId={villageId}
          context={context}
          workerKey={openWorkerKey}
          onClose={() => setOpenWorkerKey(null)}
        />
      )}
      {isBoostsSheetOpen && (
        <BoostsSheet
          villageId={villageId}
          context={context}
          onClose={() => setIsBoostsSheetOpen(false)}
        />
      )}
    </>
  );
}
