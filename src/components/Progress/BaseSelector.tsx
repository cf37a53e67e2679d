import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BASE_LABELS, HALL_LABELS } from '../../domain/catalog/labels';
import { BASES, type Base } from '../../domain/catalog/types';
import { calculateBaseProgress } from '../../domain/progress/baseProgress';
import { getHallLevel } from '../../domain/village/structures';
import type { VillageState } from '../../domain/village/villageState';
import { baseColors } from '../../theme/baseColors';
import { colors } from '../../theme/colors';
import { layout, radii } from '../../theme/layout';
import { formatPercent } from '../../utils/formatNumber';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { ProgressRing } from '../Common/ProgressRing';
import { Touchable } from '../Common/Touchable';

interface BaseSelectorProps {
  state: VillageState;
  selected: Base;
  onSelect: (base: Base) => void;
}

/** Shows both bases' percents and selects the one that the sections below describe. */
export function BaseSelector({ state, selected, onSelect }: BaseSelectorProps): ReactElement {
  return (
    <View role="tablist" style={layout.cardRow}>
      {BASES.map((base) => {
        const hallLevel = getHallLevel(state, base);
        const { percent } = calculateBaseProgress(state, base);
        const hall = hallLevel > 0 ? `${HALL_LABELS[base]} ${hallLevel}` : 'No data yet';
        return (
          <Touchable
            key={base}
            role="tab"
            aria-selected={base === selected}
            aria-label={`${BASE_LABELS[base]}, ${formatPercent(percent)}, ${hall}`}
            disabled={hallLevel === 0}
            onPress={() => onSelect(base)}
            style={[styles.card, base === selected && { borderColor: baseColors[base] }]}
          >
            <ProgressRing fraction={percent / 100} size={92} color={baseColors[base]}>
              <AppText variant="title" allowFontScaling={false}>
                {hallLevel > 0 ? formatPercent(percent) : '–'}
              </AppText>
            </ProgressRing>
            <AppText variant="strong" align="center" style={styles.name}>
              {BASE_LABELS[base]}
            </AppText>
            <AppText variant="secondary" align="center">
              {hall}
            </AppText>
            {base === selected && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={16} color={baseColors[base]} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  name: { marginTop: 8 },
  checkMark: { position: 'absolute', top: 8, right: 8 },
});
