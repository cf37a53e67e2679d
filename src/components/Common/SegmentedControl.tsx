import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout, radii } from '../../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** With more segments than this, each is as wide as its label needs. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

export interface ChoiceProps<Value> {
  values: readonly Value[];
  selected: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  values,
  selected,
  getLabel,
  onSelect,
  isDisabled,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selected}
          disabled={isDisabled}
          hitSlop={{ top: 3, bottom: 3 }}
          onPress={() => onSelect(value)}
          style={[
            layout.centered,
            styles.segment,
            values.length > MAX_EQUAL_SEGMENT_COUNT ? styles.fitted : layout.fill,
            value === selected && styles.selected,
          ]}
        >
          <AppText
            variant="label"
            align="center"
            color={value === selected ? colors.onAccent : colors.mutedText}
            style={styles.label}
          >
            {getLabel(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  fitted: { flexGrow: 1, flexShrink: 1 },
  segment: { minHeight: 38, paddingHorizontal: 2, borderRadius: radii.control - 2 },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 14 },
});
