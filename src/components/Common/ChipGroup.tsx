import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../theme/colors';
import { layout, radii, spacing, TINT_OPACITY } from '../../theme/layout';
import { AppText } from './AppText';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Scrolls in one line to the screen's edges instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string | number>(
  props: ChipGroupProps<Value>,
): ReactElement {
  const { values, selected, getLabel, onSelect, isDisabled, isScrollable } = props;
  const chips = values.map((value) => (
    <Touchable
      key={value}
      role="radio"
      aria-checked={value === selected}
      disabled={isDisabled}
      hitSlop={{ top: 4, bottom: 4 }}
      onPress={() => onSelect(value)}
      style={[layout.centered, styles.chip, value === selected && styles.selected]}
    >
      <AppText
        variant="captionStrong"
        color={value === selected ? colors.accentText : colors.mutedText}
        style={styles.label}
      >
        {getLabel(value)}
      </AppText>
    </Touchable>
  ));
  if (!isScrollable) {
    return (
      <View role="radiogroup" style={layout.wrapRow}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    minWidth: 44,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, TINT_OPACITY),
  },
  label: { fontSize: 13 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -4 },
  scrollerContent: { gap: 6, paddingHorizontal: spacing.screen, paddingVertical: 4 },
});
