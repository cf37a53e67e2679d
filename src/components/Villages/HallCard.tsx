import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getItem } from '../../domain/catalog/catalog';
import { HALL_IDS } from '../../domain/catalog/gameIds';
import { HALL_LABELS } from '../../domain/catalog/labels';
import type { Base, GameItem } from '../../domain/catalog/types';
import { BUILDER_TYPE_BY_BASE } from '../../domain/schedule/schedule';
import { getHallLevel } from '../../domain/village/structures';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { countWorkers, listFreeWorkers } from '../../domain/workers/workers';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { useOpenBoard } from '../../navigation/useOpenBoard';
import { layout } from '../../theme/layout';
import { AppButton } from '../Common/AppButton';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';

interface HallCardProps {
  record: VillageRecord;
  base: Base;
  onOpenItem: (item: GameItem) => void;
}

export function HallCard({ record, base, onOpenItem }: HallCardProps): ReactElement {
  const openBoard = useOpenBoard();
  const { state } = usePlanningContext(record);
  const builderType = BUILDER_TYPE_BY_BASE[base];
  return (
    <ListCard>
      <View style={layout.row}>
        <View style={layout.fill}>
          <ListRow
            leading={<ItemTile gameId={HALL_IDS[base]} size={40} />}
            title={`${HALL_LABELS[base]} ${getHallLevel(state, base)}`}
            subtitle={`Builders free: ${listFreeWorkers(state, builderType).length} of ${countWorkers(state, builderType)}`}
            hasChevron={false}
            onPress={() => onOpenItem(getItem(HALL_IDS[base]))}
          />
        </View>
        <AppButton
          isCompact
          variant="secondary"
          label="Board"
          accessibilityLabel="Open the board"
          onPress={() => openBoard(record.village.id)}
        />
      </View>
    </ListCard>
  );
}
