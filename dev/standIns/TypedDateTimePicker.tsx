import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { AppDialog } from '../../src/components/Common/AppDialog';
import { TextField } from '../../src/components/Common/TextField';
import type { DateTimePickerProps } from '../../src/services/services';

const FIELDS = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time', pattern: 'HH:mm' },
};

/** Replaces the system picker with a text field labelled "Date" or "Time" and a "Done" button. */
export function TypedDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { label, pattern } = FIELDS[mode];
  const [text, setText] = useState(lightFormat(value, pattern));
  const date = parse(text, pattern, value);
  const isValid = !Number.isNaN(date.getTime());
  return (
    <AppDialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => isValid && onConfirm(date)}
      onDismiss={onDismiss}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        error={isValid ? null : `Use ${pattern}.`}
      />
    </AppDialog>
  );
}
