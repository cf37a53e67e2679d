import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoostDefinition } from '../../domain/catalog/catalog';
import type { Base } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { formatDuration } from '../../utils/formatTime';
import { Card } from '../Common/Card';
import { ChipGroup } from '../Common/ChipGroup';
import { GlyphTile } from '../Common/GlyphTile';
import { ListRow } from '../Common/ListRow';
import { SectionHeader } from '../Common/SectionHeader';
import { Stepper } from '../Common/Stepper';
import { POTION_KEYS, POTION_OPTIONS } from './potionOptions';
import { PotionResult } from './PotionResult';

const MAX_POTION_COUNT = 99;

interface PotionCalculatorProps {
  context: PlanningContext;
  base: Base;
}

export function PotionCalculator({ context, base }: PotionCalculatorProps): ReactElement {
  const [boostKey, setBoostKey] = useState(POTION_KEYS[base][0]);
  const [count, setCount] = useState(1);
  const { glyph, gradient } = POTION_OPTIONS[boostKey];
  const { name, multiplier, durationSeconds } = getBoostDefinition(boostKey);
  return (
    <>
      <SectionHeader title="Potion calculator" />
      <Card style={styles.card}>
        {POTION_KEYS[base].length > 1 && (
          <ChipGroup
            values={POTION_KEYS[base]}
            selected={boostKey}
            getLabel={(key) => POTION_OPTIONS[key].label}
            onSelect={setBoostKey}
          />
        )}
        <ListRow
          leading={<GlyphTile glyph={glyph} gradient={gradient} size={44} />}
          title={name}
          subtitle={`${multiplier}× for ${formatDuration(durationSeconds)}`}
          trailing={
            <Stepper
              label="potion count"
              value={count}
              min={1}
              max={MAX_POTION_COUNT}
              onChange={setCount}
            />
          }
        />
        <View accessible aria-live="polite" style={styles.result}>
          <PotionResult context={context} boostKey={boostKey} count={count} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  result: {
    alignItems: 'center',
    gap: 2,
    padding: 10,
    borderRadius: radii.control,
    backgroundColor: colors.tabBar,
  },
});
