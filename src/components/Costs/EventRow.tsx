import type { ReactElement } from 'react';
import { isEventActive } from '../../domain/costs/effectivePrice';
import { clearPastEndDate, getEventLastDay, hasEventEnded } from '../../domain/costs/eventSettings';
import { MAX_EVENT_DISCOUNT_PCT, type Settings } from '../../domain/village/settings';
import { colors } from '../../theme/colors';
import { formatPercent } from '../../utils/formatNumber';
import { formatShortDate } from '../../utils/formatTime';
import { ListRow } from '../Common/ListRow';
import { Stepper } from '../Common/Stepper';

const EVENT_STEP_PCT = 5;

function describeEvent(settings: Settings, now: number): string {
  const lastDay = getEventLastDay(settings);
  if (settings.eventDiscountPct === 0) {
    return 'None';
  }
  if (lastDay === null) {
    return settings.eventCutsTime ? 'Cost and time' : 'Cost only';
  }
  return `${hasEventEnded(settings, now) ? 'Ended' : 'Until'} ${formatShortDate(lastDay)}`;
}

export interface EventProps {
  settings: Settings;
  now: number;
  onChange: (changes: Partial<Settings>) => void;
}

export function EventRow({
  settings,
  now,
  isDisabled,
  onChange,
}: EventProps & { isDisabled?: boolean }): ReactElement {
  return (
    <ListRow
      icon="party-popper"
      iconColor={colors.elixir}
      title="Event"
      subtitle={describeEvent(settings, now)}
      trailing={
        <Stepper
          label="event discount"
          value={isEventActive(settings, now) ? settings.eventDiscountPct : 0}
          min={0}
          max={MAX_EVENT_DISCOUNT_PCT}
          step={EVENT_STEP_PCT}
          formatValue={formatPercent}
          isDisabled={isDisabled}
          onChange={(eventDiscountPct) =>
            onChange({ eventDiscountPct, ...clearPastEndDate(settings, now) })
          }
        />
      }
    />
  );
}
