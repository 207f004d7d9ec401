export { wash, withAlpha } from './alpha';
export { NIGHT_COLORS, paletteFor, type Palette, type Tone } from './colors';
export { FONT_FILES, type IconName } from './fonts';
export { PaletteProvider, usePalette } from './PaletteProvider';
export { durationMs, radius, size, space } from './spacing';
export { fieldSurface, floatingSurface, glassSurface, knobSurface } from './surfaces';
export { themedStyles } from './themedStyles';
export { textStyles, type TextVariant } from './typography';
