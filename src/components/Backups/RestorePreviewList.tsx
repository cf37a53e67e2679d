import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BackupData } from '../../domain/backup/backupData';
import { createRestorePreview, hasNewerLocalImport } from '../../domain/backup/restorePreview';
import type { Village } from '../../domain/village/village';
import { selectFreeSlotCount } from '../../store/account/villageAccess';
import { useAppSelector } from '../../store/hooks';
import { selectVillageRecords } from '../../store/villages/villageSelectors';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Banner } from '../Common/Banner';
import { HallShield } from '../Common/HallShield';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Pill, type PillProps } from '../Common/Pill';
import { SectionHeader } from '../Common/SectionHeader';
import { StatCard } from '../Common/StatCard';

const ADD_PILL = { label: 'Add', color: colors.success };
const REPLACE_PILL = { label: 'Replace', color: colors.warning };
const KEEP_PILL = { label: 'Keep', color: colors.accentText };

function VillageRow({ village, pill }: { village: Village; pill: PillProps }): ReactElement {
  return (
    <ListRow
      leading={<HallShield townHall={village.townHall} size={36} />}
      title={village.name}
      subtitle={village.playerTag}
      trailing={<Pill {...pill} />}
    />
  );
}

export function RestorePreviewList({ data }: { data: BackupData }): ReactElement {
  const localVillages = useAppSelector(selectVillageRecords).map(({ village }) => village);
  const { restored, kept } = createRestorePreview(
    data,
    localVillages,
    useAppSelector(selectFreeSlotCount),
  );
  const replacedCount = restored.filter(({ replaced }) => replaced).length;
  const readOnlyCount = restored.filter(({ active }) => !active).length;
  const newerNames = restored.filter(hasNewerLocalImport).map(({ source }) => source.village.name);
  return (
    <>
      <View style={layout.cardRow}>
        <StatCard
          value={String(restored.length - replacedCount)}
          label="to add"
          color={ADD_PILL.color}
        />
        <StatCard value={String(replacedCount)} label="to replace" color={REPLACE_PILL.color} />
        <StatCard value={String(kept.length)} label="to keep" color={KEEP_PILL.color} />
      </View>
      {newerNames.length > 0 && (
        <Banner tone="warning" title="Newer on this phone:">
          {newerNames.join(', ')}. Restoring goes back to the older import.
        </Banner>
      )}
      {readOnlyCount > 0 && (
        <Banner tone="info" icon="lock-outline">
          {formatCount(readOnlyCount, 'village')} will be read-only. You can choose your active
          villages afterwards.
        </Banner>
      )}
      <SectionHeader title="Villages" />
      <ListCard>
        {restored.map(({ source: { village }, replaced }) => (
          <VillageRow
            key={village.playerTag}
            village={village}
            pill={replaced ? REPLACE_PILL : ADD_PILL}
          />
        ))}
        {kept.map((village) => (
          <VillageRow key={village.playerTag} village={village} pill={KEEP_PILL} />
        ))}
      </ListCard>
      {replacedCount > 0 && (
        <AppText variant="caption">
          A replaced village keeps its history and gets a snapshot of its current levels and timers.
          Its settings, priorities, armies, reminders and missions become the backup’s.
        </AppText>
      )}
    </>
  );
}
