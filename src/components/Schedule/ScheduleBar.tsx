import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findItem, getItemName } from '../../domain/catalog/catalog';
import { describeTarget, type UpgradeTarget } from '../../domain/planner/upgradeLabels';
import type { WeekBar } from '../../domain/schedule/weekBars';
import { applyOpacity, colors, groupGradients } from '../../theme/colors';
import { getItemGlyph } from '../../theme/glyphs/itemGlyphs';
import { layout } from '../../theme/layout';
import { AppText } from '../Common/AppText';
import { Glyph } from '../Common/Glyph';
import { Touchable } from '../Common/Touchable';

/** The narrowest bars, as fractions of the week, that have room for each kind of content. */
const MIN_GLYPH_WIDTH = 0.075;
const MIN_COUNT_WIDTH = 0.15;
const MIN_NAME_WIDTH = 0.28;

const HIT_SLOP = { top: 6, bottom: 6 };
/** A narrow bar lies above its neighbors and takes the touches at their ends. */
const NARROW_HIT_SLOP = { ...HIT_SLOP, left: 16, right: 16 };

function getShortName(target: UpgradeTarget): string {
  return target.kind === 'level'
    ? `${getItemName(target.gameId)} ${target.level}`
    : describeTarget(target);
}

function getText({ entries: [first, ...others], width }: WeekBar): string | null {
  if (others.length > 0) {
    return width >= MIN_GLYPH_WIDTH ? `×${others.length + 1}` : null;
  }
  if (width >= MIN_NAME_WIDTH) {
    return getShortName(first.target);
  }
  return width >= MIN_COUNT_WIDTH && first.target.kind === 'level'
    ? String(first.target.level)
    : null;
}

export function ScheduleBar({ bar, onPress }: { bar: WeekBar; onPress: () => void }): ReactElement {
  const [{ target, planned }, ...others] = bar.entries;
  const [lightColor, darkColor] = groupGradients[findItem(target.gameId)?.group ?? 'equipment'];
  const text = getText(bar);
  const hasGlyph = bar.width >= (text ? MIN_COUNT_WIDTH : MIN_GLYPH_WIDTH);
  const isNarrow = bar.width < MIN_GLYPH_WIDTH;
  const suffix = others.length > 0 ? ` and ${others.length} more` : '';
  return (
    <Touchable
      aria-label={`${planned ? 'Planned' : 'Running'}: ${describeTarget(target)}${suffix}`}
      hitSlop={isNarrow ? NARROW_HIT_SLOP : HIT_SLOP}
      onPress={onPress}
      style={[
        styles.slot,
        isNarrow && styles.narrowSlot,
        { left: `${bar.offset * 100}%`, width: `${bar.width * 100}%` },
      ]}
    >
      <View
        style={[
          styles.bar,
          bar.width >= MIN_NAME_WIDTH && styles.namedBar,
          {
            backgroundColor: applyOpacity(darkColor, planned ? 0.35 : 0.82),
            borderColor: lightColor,
            borderStyle: planned ? 'dashed' : 'solid',
          },
        ]}
      >
        {hasGlyph && (
          <View>
            <Glyph glyph={getItemGlyph(target.gameId)} size={16} />
          </View>
        )}
        {text && (
          <AppText
            variant="captionStrong"
            color={colors.white}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={layout.shrink}
          >
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, bottom: 0, minWidth: 4, paddingRight: 1.5 },
  narrowSlot: { zIndex: 1 },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 8,
    borderWidth: 1,
    overflow: 'hidden',
  },
  namedBar: { justifyContent: 'flex-start', gap: 5, paddingHorizontal: 5 },
});
