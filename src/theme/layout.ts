import { StyleSheet } from 'react-native';

export const spacing = { screen: 16, cardGap: 10, cardPadding: 14 } as const;

export const radii = { card: 16, button: 14, control: 12, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, tabBar: 64 } as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
/** The opacity of a pill's or banner's own color as its background. */
export const TINT_OPACITY = 0.14;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  spreadWrapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  cardRow: { flexDirection: 'row', gap: spacing.cardGap },
  cardStack: { gap: spacing.cardGap },
  /** The `contentContainerStyle` of a screen's scroll view or list. */
  screenContent: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
});
