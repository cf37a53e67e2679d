import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Copy } from '../../domain/village/villageState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { logCopyLevel } from '../../store/villages/loggingThunks';
import { layout, spacing } from '../../theme/layout';
import { parseWholeNumber } from '../../utils/parseWholeNumber';
import { AppButton } from '../Common/AppButton';
import { TextField } from '../Common/TextField';

interface LevelEditorProps {
  villageId: string;
  copy: Copy;
  /** From `listSettableLevels`. */
  levels: number[];
  onSaved: () => void;
}

export function LevelEditor({ villageId, copy, levels, onSaved }: LevelEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(String(copy.level));
  const level = text.trim() === '' ? null : parseWholeNumber(text);
  const isValid = level !== null && levels.includes(level);
  const range = `Enter a level from ${levels.find((value) => value > 0)} to ${levels.at(-1)}`;
  const hint = levels.includes(0) ? `${range}, or 0 if you don’t have it.` : `${range}.`;

  const [saveLevel] = useAsyncAction(async () => {
    if (
      isValid &&
      (level === copy.level || (await dispatch(logCopyLevel(villageId, copy, level))))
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
      <AppButton isCompact label="Save level" isDisabled={!isValid} onPress={saveLevel} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { paddingBottom: spacing.cardPadding },
});
