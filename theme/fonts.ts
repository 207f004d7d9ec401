import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** A glyph of Material Design Icons. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Every font that the app draws with, in the form that expo-font's `useFonts` takes. */
export const FONT_FILES = {
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
