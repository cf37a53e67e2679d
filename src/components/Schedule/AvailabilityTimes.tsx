import type { ReactElement } from 'react';
import { addCheckIn, createCheckIns } from '../../domain/schedule/availabilityChoices';
import { MAX_CHECK_IN_COUNT, type Availability } from '../../domain/village/settings';
import { colors } from '../../theme/colors';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { RoundButton } from '../Common/RoundButton';
import { TimeOfDayRow } from './TimeOfDayRow';

interface AvailabilityTimesProps {
  availability: Availability;
  onChange: (availability: Availability) => void;
  isDisabled: boolean;
}

export function AvailabilityTimes({
  availability,
  onChange,
  isDisabled,
}: AvailabilityTimesProps): ReactElement {
  if (availability.type === 'anyTime') {
    return (
      <ListCard>
        <ListRow
          icon="hours-24"
          title="Day and night"
          subtitle="Each upgrade starts the moment a worker is free."
        />
      </ListCard>
    );
  }
  if (availability.type === 'wakingHours') {
    return (
      <ListCard>
        <TimeOfDayRow
          title="From"
          icon="weather-sunset-up"
          minute={availability.startMinute}
          isDisabled={isDisabled}
          onChange={(startMinute) => onChange({ ...availability, startMinute })}
        />
        <TimeOfDayRow
          title="Until"
          icon="weather-night"
          minute={availability.endMinute}
          isDisabled={isDisabled}
          onChange={(endMinute) => onChange({ ...availability, endMinute })}
        />
      </ListCard>
    );
  }
  const { minutes } = availability;
  return (
    <ListCard>
      {minutes.map((minute, index) => {
        const otherMinutes = minutes.filter((other) => other !== minute);
        return (
          <TimeOfDayRow
            key={minute}
            title={`Check-in ${index + 1}`}
            icon="clock-check-outline"
            minute={minute}
            isDisabled={isDisabled}
            onChange={(picked) => onChange(createCheckIns([...otherMinutes, picked]))}
          >
            <RoundButton
              icon="close"
              variant="plain"
              color={colors.mutedText}
              label={`Remove check-in ${index + 1}`}
              isDisabled={isDisabled || otherMinutes.length === 0}
              onPress={() => onChange(createCheckIns(otherMinutes))}
            />
          </TimeOfDayRow>
        );
      })}
      {minutes.length < MAX_CHECK_IN_COUNT && !isDisabled && (
        <ListRow
          icon="plus"
          title="Add a check-in"
          hasChevron={false}
          onPress={() => onChange(addCheckIn(minutes))}
        />
      )}
    </ListCard>
  );
}
