import { useState, type ReactElement } from 'react';
import { clearPastEndDate, getEventLastDay, HAMMER_JAM } from '../../domain/costs/eventSettings';
import { useServices } from '../../services/ServicesContext';
import { formatFullDate } from '../../utils/formatTime';
import { getNextMidnight } from '../../utils/nextMidnight';
import { AppButton } from '../Common/AppButton';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { Sheet } from '../Common/Sheet';
import { SwitchRow } from '../Common/SwitchRow';
import { EventRow, type EventProps } from './EventRow';

export function EventSheet({
  onClose,
  ...event
}: EventProps & { onClose: () => void }): ReactElement {
  const { settings, now, onChange } = event;
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lastDay = getEventLastDay(settings);

  function confirmLastDay(date: Date): void {
    setIsPickerOpen(false);
    onChange({ eventEndsAt: getNextMidnight(date) });
  }

  return (
    <Sheet title="Event options" subtitle="Also used by the planner" onClose={onClose}>
      <ListCard>
        <EventRow {...event} />
        <ListRow
          icon="calendar-end"
          title="Last day"
          subtitle={lastDay === null ? 'No end date' : formatFullDate(lastDay)}
          onPress={() => setIsPickerOpen(true)}
        />
        {lastDay !== null && (
          <ListRow
            icon="calendar-remove"
            title="Remove end date"
            hasChevron={false}
            onPress={() => onChange({ eventEndsAt: null })}
          />
        )}
        <SwitchRow
          icon="clock-fast"
          title="Also cuts time"
          value={settings.eventCutsTime}
          onChange={(eventCutsTime) => onChange({ eventCutsTime })}
        />
        <SwitchRow
          icon="castle"
          title="Permanent Home Village upgrades only"
          value={settings.eventPermanentHomeOnly}
          onChange={(eventPermanentHomeOnly) => onChange({ eventPermanentHomeOnly })}
        />
      </ListCard>
      <AppButton
        label="Use Hammer Jam"
        icon="hammer"
        variant="secondary"
        onPress={() => onChange({ ...HAMMER_JAM, ...clearPastEndDate(settings, now) })}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Last day of the event"
          mode="date"
          value={new Date(Math.max(now, lastDay ?? now))}
          minimumDate={new Date(now)}
          onConfirm={confirmLastDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
