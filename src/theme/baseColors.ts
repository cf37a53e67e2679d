import type { Base } from '../domain/catalog/types';
import { colors } from './colors';

/** The color of each base's ring and chart line. */
export const baseColors: Record<Base, string> = { home: colors.accent, builder: colors.warning };
