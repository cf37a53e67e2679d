import type { ReactElement } from 'react';
import { getKnownHallLevel, type VillageRecord } from '../../domain/village/villageRecord';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { HallShield } from '../Common/HallShield';
import { Icon } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';
import { Touchable } from '../Common/Touchable';

interface VillageChoiceRowProps {
  record: VillageRecord;
  isChecked: boolean;
  onPress: () => void;
}

export function VillageChoiceRow({
  record,
  isChecked,
  onPress,
}: VillageChoiceRowProps): ReactElement {
  const now = useAppSelector(selectNow);
  const { name, playerTag } = record.village;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${name} ${playerTag}`}
      onPress={onPress}
    >
      <ListRow
        leading={<HallShield townHall={getKnownHallLevel(record, 'home', now)} size={36} />}
        title={name}
        subtitle={`${playerTag} · ${isChecked ? 'Active' : 'Read-only'}`}
        trailing={
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isChecked ? colors.accent : colors.mutedText}
          />
        }
      />
    </Touchable>
  );
}
