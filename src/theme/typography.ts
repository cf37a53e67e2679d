import { LilitaOne_400Regular } from '@expo-google-fonts/lilita-one/400Regular';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  LilitaOne_400Regular,
  Rubik_400Regular,
  Rubik_500Medium,
  Rubik_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export const fonts = {
  display: 'LilitaOne_400Regular',
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semiBold: 'Rubik_600SemiBold',
} as const;

export const MAX_FONT_SCALE = 1.5;

export const textStyles = StyleSheet.create({
  hero: { fontFamily: fonts.display, fontSize: 38, lineHeight: 44 },
  tabTitle: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  number: { fontFamily: fonts.display, fontSize: 18, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof textStyles;

/** Display text is large already, so the system's text size enlarges it less. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  hero: 1,
  tabTitle: 1,
  title: 1.15,
};
