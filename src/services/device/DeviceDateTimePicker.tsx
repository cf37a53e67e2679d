import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppDialog } from '../../components/Common/AppDialog';
import type { DateTimePickerProps } from '../services';

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      onValueChange: (_, date) => onConfirm(date),
    });
  });
  useEffect(() => openPicker(), []);
  return null;
}

function IosPicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...options
}: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState(value);
  return (
    <AppDialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(draft)}
      onDismiss={onDismiss}
    >
      <NativePicker
        {...options}
        display="spinner"
        themeVariant="dark"
        value={draft}
        onValueChange={(_, date) => setDraft(date)}
        style={{ alignSelf: 'center' }}
      />
    </AppDialog>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
