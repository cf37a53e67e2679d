import village from '@iconify-icons/game-icons/village';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getHallLevel } from '../../domain/village/structures';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { listWorkerGroups, type WorkerGroup } from '../../domain/workers/allWorkers';
import { getWorkerKey, getWorkerName } from '../../domain/workers/workers';
import { useOpenBoard } from '../../navigation/useOpenBoard';
import { selectIsVillageActive } from '../../store/account/villageAccess';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { sumBy } from '../../utils/collections';
import { CardSectionList } from '../Common/CardSectionList';
import { EmptyState } from '../Common/EmptyState';
import { HallShield } from '../Common/HallShield';
import { ListRow } from '../Common/ListRow';
import { Pill } from '../Common/Pill';
import { StatCard } from '../Common/StatCard';
import { JobRow } from './JobRow';
import { STATUS_HEADERS, WORKER_STATUSES } from './statusStyles';

function selectActiveRecords(state: RootState): VillageRecord[] {
  return selectVillageRecords(state).filter((record) =>
    selectIsVillageActive(state, record.village.id),
  );
}

function WorkerGroupRow({
  group,
  onPress,
}: {
  group: WorkerGroup;
  onPress: () => void;
}): ReactElement {
  const { context, workers } = group;
  const { job } = workers[0];
  if (job) {
    return (
      <JobRow context={context} job={job} villageName={group.village.name} onPress={onPress} />
    );
  }
  return (
    <ListRow
      leading={<HallShield townHall={getHallLevel(context.state, 'home')} size={38} />}
      title={group.village.name}
      subtitle={workers.map(getWorkerName).join(', ')}
      trailing={<Pill label={`${workers.length} free`} color={colors.success} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function AllVillagesView(): ReactElement {
  const openBoard = useOpenBoard();
  const records = useAppSelector(selectActiveRecords, shallowEqual);
  const now = useAppSelector(selectNow);
  const groups = useMemo(() => listWorkerGroups(records, now), [records, now]);
  if (groups.length === 0) {
    return (
      <View style={layout.screenContent}>
        <EmptyState
          glyph={village}
          title="No workers yet"
          message="Paste a village’s export, and its builders appear here."
        />
      </View>
    );
  }
  const sections = WORKER_STATUSES.map((status) => {
    const data = groups.filter((group) => group.status === status);
    return {
      key: status,
      ...STATUS_HEADERS[status],
      detail: sumBy(data, (group) => group.workers.length),
      data,
    };
  });
  const counts = (
    <View style={layout.cardRow}>
      {sections.map(({ key, title, detail, dotColor }) => (
        <StatCard key={key} value={String(detail)} label={title.toLowerCase()} color={dotColor} />
      ))}
    </View>
  );
  return (
    <CardSectionList
      header={counts}
      sections={sections}
      getRowKey={(group) => `${group.village.id}-${getWorkerKey(group.workers[0])}`}
      renderRow={(group) => (
        <WorkerGroupRow group={group} onPress={() => openBoard(group.village.id)} />
      )}
    />
  );
}
