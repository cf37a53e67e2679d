import { minutesInHour } from 'date-fns/constants';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { formatClockTime } from '../../utils/formatTime';
import { createTimeOfDay } from '../../utils/timeOfDay';
import { AppButton } from '../Common/AppButton';
import type { IconName } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';

interface TimeOfDayRowProps {
  title: string;
  icon: IconName;
  /** Minutes after local midnight. */
  minute: number;
  onChange: (minute: number) => void;
  isDisabled: boolean;
  /** A control after the time. */
  children?: ReactNode;
}

export function TimeOfDayRow({
  title,
  icon,
  minute,
  onChange,
  isDisabled,
  children,
}: TimeOfDayRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const time = createTimeOfDay(0, minute);
  const label = formatClockTime(time.getTime());

  function confirmTime(picked: Date): void {
    setIsPicking(false);
    onChange(picked.getHours() * minutesInHour + picked.getMinutes());
  }

  const controls = (
    <>
      <AppButton
        isCompact
        variant="secondary"
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        isDisabled={isDisabled}
        onPress={() => setIsPicking(true)}
      />
      {children}
    </>
  );
  return (
    <>
      <ListRow icon={icon} title={title} trailing={controls} />
      {isPicking && (
        <DateTimePicker
          title={title}
          mode="time"
          value={time}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
