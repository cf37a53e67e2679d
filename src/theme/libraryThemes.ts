import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { applyOpacity, colors } from './colors';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.raisedSurface,
    onSurfaceVariant: colors.mutedText,
    surfaceDisabled: colors.raisedSurface,
    onSurfaceDisabled: applyOpacity(colors.mutedText, 0.7),
    outline: colors.border,
    outlineVariant: colors.border,
    error: colors.danger,
    inverseSurface: colors.highlight,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accentText,
    backdrop: applyOpacity(colors.black, 0.6),
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.raisedSurface,
      level3: colors.surface,
      level4: colors.raisedSurface,
      level5: colors.raisedSurface,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.background,
    card: colors.tabBar,
    text: colors.text,
    border: colors.border,
    notification: colors.success,
  },
};
