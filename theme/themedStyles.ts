import { StyleSheet } from 'react-native';

import type { Palette } from './colors';
import { usePalette } from './PaletteProvider';

/** Makes a hook for a style sheet that uses colors. All its callers share one sheet a palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();

  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
