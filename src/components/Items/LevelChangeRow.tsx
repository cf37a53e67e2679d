import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BASE_LABELS } from '../../domain/catalog/labels';
import type { LevelChange } from '../../domain/village/levelChanges';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ItemTile } from '../Common/ItemTile';
import { ListRow } from '../Common/ListRow';

export function getLevelChangeKey({ item, kind, fromLevel, toLevel }: LevelChange): string {
  return `${item.gameId}-${kind}-${fromLevel}-${toLevel}`;
}

export function LevelChangeRow({ change }: { change: LevelChange }): ReactElement {
  const { item, kind, fromLevel, toLevel, count } = change;
  const isSupercharge = kind === 'supercharge';
  const fromLabel = fromLevel > 0 || isSupercharge ? fromLevel : 'New';
  const toLabel = toLevel > 0 || isSupercharge ? toLevel : 'Gone';
  return (
    <ListRow
      leading={<ItemTile gameId={item.gameId} size={36} />}
      title={
        <>
          {item.name}
          {count > 1 && <AppText variant="secondary"> ×{count}</AppText>}
        </>
      }
      subtitle={isSupercharge ? 'Supercharge' : item.base === 'builder' && BASE_LABELS.builder}
      trailing={
        <View
          accessible
          aria-label={`${item.name} from ${fromLabel} to ${toLabel}`}
          style={layout.row}
        >
          <AppText color={colors.mutedText}>{fromLabel}</AppText>
          <Icon name="arrow-right" size={15} color={colors.mutedText} />
          <AppText variant="strong" color={toLevel > fromLevel ? colors.success : colors.danger}>
            {toLabel}
          </AppText>
        </View>
      }
    />
  );
}
