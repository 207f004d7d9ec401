import type { ViewStyle } from 'react-native';

import type { Palette } from './colors';
import { radius, size, space } from './spacing';

interface Surface {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
}

/** Narrower than `ViewStyle`, so that it is also valid for a text input and as a browser's CSS. */
type FieldSurface = Surface & { outlineColor: string } & Record<
    'minHeight' | 'paddingLeft' | 'paddingRight' | 'borderRadius',
    number
  >;

/** The fill and edge of cards, tiles and secondary buttons. */
export function glassSurface(palette: Palette): Surface {
  return { backgroundColor: palette.glass, borderColor: palette.edge, borderWidth: 1 };
}

/** The solid fill, edge and shadow of what floats over a screen: the mini bar, a toast, a banner. */
export function floatingSurface(palette: Palette): ViewStyle {
  return {
    ...glassSurface(palette),
    backgroundColor: palette.sheet,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  };
}

/** The box of a text, time or date field. */
export function fieldSurface(palette: Palette): FieldSurface {
  return {
    ...glassSurface(palette),
    borderColor: palette.outline,
    outlineColor: palette.accent,
    borderRadius: radius.small,
    minHeight: size.control,
    paddingLeft: space.x4,
    paddingRight: space.x4,
  };
}

/** The round handle of a slider or a switch. */
export function knobSurface(palette: Palette, diameter: number): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    borderRadius: radius.pill,
    backgroundColor: palette.knob,
    boxShadow: `0 0 1px ${palette.scrim}, 0 2px 5px ${palette.shadow}`,
  };
}
