import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isReminderEnabled, WORKER_REMINDER_KINDS } from '../../domain/reminders/reminder';
import { listWorkerNotifications } from '../../domain/reminders/workerNotifications';
import type { VillageRecord } from '../../domain/village/villageRecord';
import { usePlanningContext } from '../../hooks/usePlanningContext';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText } from '../Common/AppText';
import { ItemTile } from '../Common/ItemTile';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';

/** Previews the notifications of the village's running jobs, in their own words. */
export function UpcomingNotifications({ record }: { record: VillageRecord }): ReactElement {
  const context = usePlanningContext(record);
  const notifications = listWorkerNotifications(record, context);
  const hasWorkerReminder = WORKER_REMINDER_KINDS.some((kind) =>
    isReminderEnabled(record.reminders, kind),
  );
  return (
    <>
      <SectionHeader title="Coming up" detail={notifications.length || null} />
      <ListCard>
        {notifications.length === 0 && (
          <ListRow
            icon="bell-sleep-outline"
            iconColor={colors.mutedText}
            title="Nothing coming up"
            subtitle={
              hasWorkerReminder
                ? 'Import or mark an upgrade started, and its reminder appears here.'
                : 'Turn on a reminder to hear what finished and what to start next.'
            }
          />
        )}
        {notifications.map(({ id, gameId, firesAt, title, body }) => (
          <View key={id} accessible style={styles.row}>
            <ItemTile gameId={gameId} size={36} />
            <View style={layout.fill}>
              <AppText variant="captionStrong" color={colors.accentText}>
                {formatDayAndTime(firesAt, context.now)}
              </AppText>
              <AppText variant="label">{title}</AppText>
              <AppText variant="secondary">{body}</AppText>
            </View>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 12 },
});
