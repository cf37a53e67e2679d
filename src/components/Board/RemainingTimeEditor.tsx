import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatRemainingTime, parseRemainingTime } from '../../domain/logging/remainingTime';
import { layout } from '../../theme/layout';
import { AppButton } from '../Common/AppButton';
import { Banner } from '../Common/Banner';
import { TextField } from '../Common/TextField';

const FIELDS = [
  { name: 'days', label: 'Days' },
  { name: 'hours', label: 'Hours' },
  { name: 'minutes', label: 'Minutes' },
] as const;

interface RemainingTimeEditorProps {
  initialMs: number;
  onSave: (remainingMs: number) => void;
}

export function RemainingTimeEditor({ initialMs, onSave }: RemainingTimeEditorProps): ReactElement {
  const [fields, setFields] = useState(formatRemainingTime(initialMs));
  const result = parseRemainingTime(fields);
  return (
    <>
      <View style={layout.cardRow}>
        {FIELDS.map(({ name, label }) => (
          <TextField
            key={name}
            isInSheet
            label={label}
            placeholder="0"
            value={fields[name]}
            onChangeText={(text) => setFields({ ...fields, [name]: text })}
            keyboardType="number-pad"
            maxLength={3}
            selectTextOnFocus
            containerStyle={layout.fill}
          />
        ))}
      </View>
      <Banner tone={result.ok ? 'info' : 'danger'}>
        {result.ok
          ? 'Enter the time left that the game shows. Potions and helpers are taken off for you.'
          : result.message}
      </Banner>
      <AppButton
        label="Save time"
        isDisabled={!result.ok}
        onPress={() => result.ok && onSave(result.remainingMs)}
      />
    </>
  );
}
