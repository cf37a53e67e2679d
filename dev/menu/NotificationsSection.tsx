import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { ListCard } from '../../src/components/Common/ListCard';
import { ListRow } from '../../src/components/Common/ListRow';
import { SectionHeader } from '../../src/components/Common/SectionHeader';
import { SwitchRow } from '../../src/components/Common/SwitchRow';
import {
  MAX_PENDING_COUNT,
  type ReminderNotification,
} from '../../src/domain/reminders/notification';
import { formatDayAndTime } from '../../src/utils/formatTime';
import { devServices } from '../devServices';
import {
  isPermissionDenied,
  isSchedulingFailing,
  scheduledById,
} from '../standIns/devNotifications';
import type { DevSectionProps } from './DevMenu';

function describeTrigger(notification: ReminderNotification): string {
  return notification.type === 'daily'
    ? `Daily at ${notification.time}`
    : formatDayAndTime(notification.firesAt, devServices.getNow());
}

export function NotificationsSection({ restartApp }: DevSectionProps): ReactElement {
  const isFailing = useSyncExternalStore(
    isSchedulingFailing.subscribe,
    isSchedulingFailing.getValue,
  );
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  useEffect(() => {
    void devServices.notifications.listPendingIds().then(setPendingIds);
  }, []);

  return (
    <>
      <SectionHeader
        title="Notifications"
        detail={`${pendingIds.length} of ${MAX_PENDING_COUNT} scheduled`}
      />
      <ListCard>
        <SwitchRow
          icon="bell-off-outline"
          title="Deny notification permission"
          value={isPermissionDenied.getValue()}
          onChange={(isDenied) =>
            restartApp(() => Promise.resolve(isPermissionDenied.setValue(isDenied)))
          }
        />
        <SwitchRow
          icon="bell-alert-outline"
          title="Fail to schedule"
          value={isFailing}
          onChange={isSchedulingFailing.setValue}
        />
        {pendingIds
          .flatMap((id) => scheduledById.get(id) ?? [])
          .map((notification) => (
            <ListRow
              key={notification.id}
              title={notification.title}
              subtitle={`${describeTrigger(notification)} · ${notification.body}`}
            />
          ))}
      </ListCard>
    </>
  );
}
