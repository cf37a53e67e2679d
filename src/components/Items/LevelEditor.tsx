import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Copy } from '../../domain/village/villageState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { logCopyLevel } from '../../store/villages/loggingThunks';
import { layout, spacing } from '../../theme/layout';
import { parseWholeNumber } from '../../utils/parseWholeNumber';
import { AppButton } from '../Common/AppButton';
import { SwitchRow } from '../Common/SwitchRow';
import { TextField } from '../Common/TextField';

interface LevelEditorProps {
  villageId: string;
  copy: Copy;
  /** From `listSettableLevels`. */
  levels: number[];
  hasGearUpSwitch: boolean;
  onSaved: () => void;
}

export function LevelEditor({
  villageId,
  copy,
  levels,
  hasGearUpSwitch,
  onSaved,
}: LevelEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(String(copy.level));
  const [gearedUp, setGearedUp] = useState(copy.gearedUp);
  const level = text.trim() === '' ? null : parseWholeNumber(text);
  const isValid = level !== null && levels.includes(level);
  const isUnchanged = level === copy.level && gearedUp === copy.gearedUp;
  const range = `Enter a level from ${levels.find((value) => value > 0)} to ${levels.at(-1)}`;
  const hint = levels.includes(0) ? `${range}, or 0 if you don’t have it.` : `${range}.`;

  const [saveLevel] = useAsyncAction(async () => {
    if (
      isValid &&
      (isUnchanged || (await dispatch(logCopyLevel(villageId, copy, level, gearedUp))))
    ) {
      onSaved();
    }
  });

  return (
    <View style={[layout.cardStack, styles.editor]}>
      <TextField
        isInSheet
        label="Level"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveLevel}
        hint={hint}
        error={isValid ? null : hint}
        keyboardType="number-pad"
        maxLength={3}
        selectTextOnFocus
      />
      {hasGearUpSwitch && <SwitchRow title="Geared up" value={gearedUp} onChange={setGearedUp} />}
      <AppButton isCompact label="Save level" isDisabled={!isValid} onPress={saveLevel} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { paddingBottom: spacing.cardPadding },
});
