import { Platform, StyleSheet } from 'react-native';
import { color } from '@/constants/theme';

export const FONT_FILES = {
  JakartaMedium: require('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf'),
  JakartaSemiBold: require('@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf'),
  JakartaBold: require('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf'),
  JakartaExtraBold: require('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf'),
  InterExtraBold: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
};

/** Loaded when a text first needs them. A phone does not slant a face that was loaded by name. */
export const ITALIC_FILES = {
  JakartaMediumItalic: require('@expo-google-fonts/plus-jakarta-sans/500Medium_Italic/PlusJakartaSans_500Medium_Italic.ttf'),
  JakartaBoldItalic: require('@expo-google-fonts/plus-jakarta-sans/700Bold_Italic/PlusJakartaSans_700Bold_Italic.ttf'),
};

type FaceName = keyof typeof FONT_FILES | keyof typeof ITALIC_FILES;

/** Browsers fall back to a serif for scripts that a face lacks, unless told otherwise. */
export const family = (name: FaceName): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

function face(name: FaceName, fontSize: number, lineHeight: number, ink: string = color.text) {
  return { fontFamily: family(name), fontSize, lineHeight, color: ink };
}

export const type = StyleSheet.create({
  page: { ...face('JakartaExtraBold', 32, 40), letterSpacing: -0.8 },
  sheet: { ...face('JakartaExtraBold', 22, 28), letterSpacing: -0.4 },
  section: { ...face('JakartaExtraBold', 20, 26), letterSpacing: -0.4 },
  label: { ...face('JakartaSemiBold', 13, 18, color.secondary), letterSpacing: 0.6, textTransform: 'uppercase' },
  button: face('JakartaBold', 16, 22),
  strong: face('JakartaSemiBold', 16, 22),
  body: face('JakartaMedium', 16, 22),
  reading: face('JakartaMedium', 17, 26),
  caption: face('JakartaMedium', 14, 18, color.secondary),
  meta: face('JakartaMedium', 13, 18, color.muted),
  chip: face('JakartaBold', 13, 18),
  pill: face('JakartaSemiBold', 13, 18),
  hint: face('JakartaMedium', 12, 15, color.muted),
  tag: face('JakartaBold', 12, 15),
  numeral: face('InterExtraBold', 18, 22),
});
