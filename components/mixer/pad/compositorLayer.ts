import type { ViewStyle } from 'react-native';

/**
 * Gives a view its own compositor layer in a browser. If the pad's views share one, each frame of a
 * drag repaints every halo, and Chromium draws them over their previous frame.
 */
export const COMPOSITOR_LAYER: ViewStyle = { backfaceVisibility: 'hidden' };
