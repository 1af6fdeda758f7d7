import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = { Sora_400Regular, Sora_500Medium, Sora_600SemiBold, Sora_700Bold };

export const fontFamilies = {
  regular: 'Sora_400Regular',
  medium: 'Sora_500Medium',
  semibold: 'Sora_600SemiBold',
  bold: 'Sora_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, semibold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: semibold, fontSize: 34, lineHeight: 42, letterSpacing: -1.2 },
  title: { fontFamily: semibold, fontSize: 28, lineHeight: 35, letterSpacing: -0.8 },
  heading: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  section: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: regular, fontSize: 10.5, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** The largest system text scale that is applied; headings start large, so they grow less. */
export const maxFontScales = { body: 2, heading: 1.4 } as const;

export function getMaxFontScale(fontSize: number): number {
  return fontSize >= textVariants.heading.fontSize ? maxFontScales.heading : maxFontScales.body;
}

export const amountFontSizes = { large: 64, medium: 48, small: 36 } as const;

export const AMOUNT_FRACTION_SCALE = 0.56;
export const AMOUNT_LETTER_SPACING_EM = -0.035;
export const AMOUNT_LINE_HEIGHT_EM = 1.26;
