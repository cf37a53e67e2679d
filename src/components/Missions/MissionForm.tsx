import { useState, type ReactElement } from 'react';
import { CURRENCY_LABELS } from '../../domain/catalog/labels';
import {
  findEndDateProblem,
  MISSION_CURRENCIES,
  type MissionDraft,
} from '../../domain/missions/mission';
import { getPresetEnd } from '../../domain/missions/missionPresets';
import { parseAmount } from '../../domain/missions/parseAmount';
import { useServices } from '../../services/ServicesContext';
import { formatExactNumber } from '../../utils/formatNumber';
import { formatFullDate } from '../../utils/formatTime';
import { getNextMidnight } from '../../utils/nextMidnight';
import { AppButton } from '../Common/AppButton';
import { AppText } from '../Common/AppText';
import { Banner } from '../Common/Banner';
import { ChipGroup } from '../Common/ChipGroup';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';
import { TextField } from '../Common/TextField';

const UNITS = ['helperShifts', ...MISSION_CURRENCIES] as const;
const UNIT_LABELS = { ...CURRENCY_LABELS, helperShifts: 'Helper shifts' };

interface MissionFormProps {
  now: number;
  isSaving: boolean;
  onSubmit: (draft: MissionDraft) => void;
}

export function MissionForm({ now, isSaving, onSubmit }: MissionFormProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('gold');
  const [targetText, setTargetText] = useState('');
  const [endsAt, setEndsAt] = useState(getPresetEnd(now));
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const currency = unit === 'helperShifts' ? null : unit;
  const target = parseAmount(targetText, currency, 1);
  const dateProblem = findEndDateProblem(endsAt, now);
  const hint = currency ? 'Such as 800K or 50M' : 'Each helper works one shift a day';

  function submitForm(): void {
    setWasSubmitted(true);
    if (target.ok && !dateProblem) {
      onSubmit({ currency, target: target.amount, endsAt });
    }
  }

  function pickLastDay(date: Date): void {
    setEndsAt(getNextMidnight(date));
    setIsPickingDate(false);
  }

  return (
    <>
      <ChipGroup
        values={UNITS}
        selected={unit}
        getLabel={(value) => UNIT_LABELS[value]}
        onSelect={setUnit}
      />
      <TextField
        label="Target"
        hint={
          target.ok && currency
            ? `${formatExactNumber(target.amount)} ${CURRENCY_LABELS[currency]}`
            : hint
        }
        error={wasSubmitted && !target.ok ? target.message : null}
        value={targetText}
        onChangeText={setTargetText}
        keyboardType={currency ? 'numbers-and-punctuation' : 'number-pad'}
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListCard>
        <ListRow
          icon="calendar-end"
          title="Last day"
          trailing={<AppText variant="secondary">{formatFullDate(endsAt - 1)}</AppText>}
          onPress={() => setIsPickingDate(true)}
        />
      </ListCard>
      {dateProblem && <Banner tone="danger">{dateProblem}</Banner>}
      <AppButton label="Start mission" isLoading={isSaving} onPress={submitForm} />
      {isPickingDate && (
        <DateTimePicker
          title="Last day"
          mode="date"
          value={new Date(endsAt - 1)}
          minimumDate={new Date(now)}
          onConfirm={pickLastDay}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
