import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface StepperProps {
  /** The buttons are labelled "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper(props: StepperProps): ReactElement {
  const {
    label,
    value,
    min,
    max,
    step = 1,
    formatValue = String,
    onChange,
    isDisabled = false,
  } = props;
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="minus"
        label={`Decrease ${label}`}
        variant="plain"
        color={colors.accent}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="strong"
        align="center"
        aria-label={`${label} ${formatValue(value)}`}
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <RoundButton
        icon="plus"
        label={`Increase ${label}`}
        variant="plain"
        color={colors.accent}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  value: { minWidth: 22 },
});
