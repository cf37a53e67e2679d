import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getKnownHallLevel, type VillageRecord } from '../../domain/village/villageRecord';
import { selectNow } from '../../store/clockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { colors } from '../../theme/colors';
import { layout, radii, sizes } from '../../theme/layout';
import { AppText } from './AppText';
import { HallShield } from './HallShield';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** Below this width, the name takes the room of the shield. */
const COMPACT_WIDTH = 360;
const MAX_LARGE_NAME_LENGTH = 12;

interface VillageSwitcherProps {
  record: VillageRecord;
  /** Adds an "All villages" choice. */
  allVillages?: { isSelected: boolean; onChange: (isSelected: boolean) => void };
}

/** The header control that chooses the village of the Builders and Progress tabs. */
export function VillageSwitcher({ record, allVillages }: VillageSwitcherProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const records = useAppSelector(selectVillageRecords);
  const [isOpen, setIsOpen] = useState(false);
  const { width } = useWindowDimensions();
  const isCompact = width < COMPACT_WIDTH;
  const isAllSelected = allVillages?.isSelected ?? false;
  const label = isAllSelected ? 'All villages' : record.village.name;

  function chooseVillage(villageId: string | null): void {
    setIsOpen(false);
    allVillages?.onChange(villageId === null);
    if (villageId !== null) {
      void dispatch(updatePreferences({ selectedVillageId: villageId }));
    }
  }

  return (
    <>
      <Touchable
        aria-label={`Switch village, showing ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {!isAllSelected && !isCompact && (
          <HallShield townHall={getKnownHallLevel(record, 'home', now)} size={26} />
        )}
        <AppText
          variant={isCompact || label.length > MAX_LARGE_NAME_LENGTH ? 'captionStrong' : 'label'}
          allowFontScaling={false}
          style={layout.shrink}
        >
          {label}
        </AppText>
        <Icon name="chevron-down" size={20} color={colors.mutedText} />
      </Touchable>
      {isOpen && (
        <Sheet title="Switch village" onClose={() => setIsOpen(false)}>
          <ListCard>
            {allVillages && (
              <ListRow
                icon="view-list"
                title="All villages"
                subtitle="Every worker, soonest first"
                hasChevron={false}
                trailing={isAllSelected && <Icon name="check" />}
                onPress={() => chooseVillage(null)}
              />
            )}
            {records.map((entry) => (
              <ListRow
                key={entry.village.id}
                leading={<HallShield townHall={getKnownHallLevel(entry, 'home', now)} size={32} />}
                title={entry.village.name}
                subtitle={entry.village.playerTag}
                hasChevron={false}
                trailing={entry === record && !isAllSelected && <Icon name="check" />}
                onPress={() => chooseVillage(entry.village.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    minHeight: sizes.touchTarget,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
