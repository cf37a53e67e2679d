import type { ReactElement } from 'react';
import { ListCard } from '../../components/Common/ListCard';
import { ListRow } from '../../components/Common/ListRow';
import { ReadOnlyBanner } from '../../components/Common/ReadOnlyBanner';
import { Screen } from '../../components/Common/Screen';
import { StackHeader } from '../../components/Common/ScreenHeader';
import { SectionHeader } from '../../components/Common/SectionHeader';
import { DeliveryBanner } from '../../components/Reminders/DeliveryBanner';
import { SessionReminders } from '../../components/Reminders/SessionReminders';
import { UpcomingNotifications } from '../../components/Reminders/UpcomingNotifications';
import { WorkerReminders } from '../../components/Reminders/WorkerReminders';
import { hasEnabledReminder } from '../../domain/reminders/reminder';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { VillageScreenProps } from '../../navigation/withVillage';
import { colors } from '../../theme/colors';

export function RemindersScreen({ record }: VillageScreenProps): ReactElement {
  const { village, reminders } = record;
  const isReadOnly = useIsReadOnly(village.id);
  return (
    <Screen header={<StackHeader title="Reminders" />}>
      <ReadOnlyBanner villageId={village.id} />
      {!isReadOnly && hasEnabledReminder(reminders) && <DeliveryBanner />}
      <SectionHeader title="When work finishes" detail={village.name} />
      <WorkerReminders record={record} />
      <SessionReminders record={record} />
      {isReadOnly ? (
        <ListCard>
          <ListRow
            icon="bell-sleep-outline"
            iconColor={colors.mutedText}
            title="Reminders are paused"
            subtitle="They start again when this village is active."
          />
        </ListCard>
      ) : (
        <UpcomingNotifications record={record} />
      )}
    </Screen>
  );
}
