import { useWindowDimensions } from 'react-native';

/** Below this scaled height, a notice in a sheet's fixed footer leaves no room for its body. */
export const MIN_HEIGHT_FOR_FOOTER_NOTICE = 540;

/** The window's size divided by the font scale, so one breakpoint covers small phones and large text. */
export function useScaledWindow(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
