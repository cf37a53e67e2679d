import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Base, GameItem } from '../../domain/catalog/types';
import { calculateBaseProgress } from '../../domain/progress/baseProgress';
import { getHallLevel } from '../../domain/village/structures';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { AchievementsSection } from '../Achievements/AchievementsSection';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { ItemSheet } from '../Items/ItemSheet';
import { MissionsSection } from '../Missions/MissionsSection';
import { CountedAreas, UncountedAreas } from './AreaSections';
import { BaseSelector } from './BaseSelector';
import { ClosestGoals } from './ClosestGoals';
import { HistoryCard } from './HistoryCard';
import { MaxedCard } from './MaxedCard';

/** The sections of the Progress tab, for a village with buildings. */
export function VillageProgress({ record }: { record: VillageRecord }): ReactElement {
  const navigation = useNavigation();
  const context = usePlanningContext(record);
  const { state, now } = context;
  const [selectedBase, setSelectedBase] = useState<Base>('home');
  const [openItem, setOpenItem] = useState<GameItem | null>(null);
  const base = getHallLevel(state, selectedBase) > 0 ? selectedBase : 'home';
  const isMaxed = calculateBaseProgress(state, base).percent === 100;
  return (
    <>
      <BaseSelector state={state} selected={base} onSelect={setSelectedBase} />
      {isMaxed && <MaxedCard base={base} hallLevel={getHallLevel(state, base)} />}
      <HistoryCard record={record} base={base} now={now} />
      <CountedAreas context={context} base={base} onOpenItem={setOpenItem} />
      {!isMaxed && <ClosestGoals context={context} base={base} onOpenItem={setOpenItem} />}
      <MissionsSection record={record} now={now} />
      <AchievementsSection record={record} />
      {base === 'home' && <UncountedAreas context={context} onOpenItem={setOpenItem} />}
      <SectionHeader title="Snapshots" />
      <ListCard>
        <ListRow
          icon="compare-horizontal"
          title="Compare backups"
          subtitle="See which levels changed"
          accessibilityLabel="Compare backups"
          onPress={() => navigation.navigate('Snapshots', { villageId: record.village.id })}
        />
      </ListCard>
      {openItem && <ItemSheet record={record} item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}
