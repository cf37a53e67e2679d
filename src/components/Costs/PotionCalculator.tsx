import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Base } from '../../domain/catalog/types';
import type { PlanningContext } from '../../domain/planner/planningContext';
import { Card } from '../Common/Card';
import { ChipGroup } from '../Common/ChipGroup';
import { GlyphTile } from '../Common/GlyphTile';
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
  return (
    <>
      <SectionHeader title="Potion calculator" />
      <Card style={styles.card}>
        <ChipGroup
          values={POTION_KEYS[base]}
          selected={boostKey}
          getLabel={(key) => POTION_OPTIONS[key].label}
          onSelect={setBoostKey}
        />
        <View style={styles.row}>
          <GlyphTile glyph={glyph} gradient={gradient} />
          <View accessible aria-live="polite" style={styles.result}>
            <PotionResult context={context} boostKey={boostKey} count={count} />
          </View>
          <Stepper
            label="potion count"
            value={count}
            min={1}
            max={MAX_POTION_COUNT}
            onChange={setCount}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
  result: { flexGrow: 1, flexBasis: 130 },
});
