import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH, extractCode } from '../../domain/account/signInInput';
import { colors } from '../../theme/colors';
import { layout, radii } from '../../theme/layout';
import { createRange } from '../../utils/collections';
import { AppText } from '../Common/AppText';
import { FieldError } from '../Common/FieldError';

const LABEL = 'Sign-in code';

interface CodeInputProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** One invisible input covers the digit boxes, so that autofill and paste work as in any field. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondaryStrong" color={colors.mutedText}>
        {LABEL}
      </AppText>
      <View>
        <View aria-hidden style={layout.row}>
          {createRange(CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                layout.centered,
                styles.box,
                error !== null && styles.invalid,
                index === code.length && styles.current,
              ]}
            >
              <AppText variant="tabTitle">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flex: 1,
    minHeight: 60,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  current: { borderColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
});
