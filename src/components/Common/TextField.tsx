import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** Lifts the surrounding `Sheet` above the keyboard. */
  isInSheet?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  isInSheet,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { SheetTextInput } = useServices();
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText aria-hidden variant="secondaryStrong" color={colors.mutedText}>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        render={isInSheet ? (props) => <SheetTextInput {...props} /> : undefined}
        outlineStyle={styles.outline}
        style={[styles.input, style]}
        {...inputProps}
      />
      {error && <FieldError message={error} />}
      {hint && !error && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: radii.button },
});
