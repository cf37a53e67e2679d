import { memo, type ReactElement } from 'react';
import type { GameItem } from '../../domain/catalog/types';
import { getDefaultWeight } from '../../domain/planner/playstyles';
import type { Village } from '../../domain/village/village';
import { ItemTile } from '../Common/ItemTile';
import { ListRow } from '../Common/ListRow';
import { WeightStepper } from './WeightStepper';

interface PriorityRowProps {
  village: Village;
  item: GameItem;
  weight: number;
}

export const PriorityRow = memo(function PriorityRow({
  village,
  item,
  weight,
}: PriorityRowProps): ReactElement {
  const defaultWeight = getDefaultWeight(item, village.playstyle);
  return (
    <ListRow
      leading={<ItemTile gameId={item.gameId} size={36} />}
      title={item.name}
      subtitle={weight !== defaultWeight && `Default ${defaultWeight}`}
      trailing={<WeightStepper villageId={village.id} item={item} weight={weight} />}
    />
  );
});
