/*
 * Every scene is drawn on one stage: x runs out from the middle, and y is 0 at the ground line and
 * negative above it. The subject stands within 170 of the middle and 150 of the ground, which every
 * frame shows.
 */

/** How far scenery runs to either side. */
export const REACH = 420;

/** How far the ground runs below its line. */
export const DEPTH = 354;

/** The part of the stage that a picture shows. */
export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** `full` and `banner` are wider than what they fill, so that cropping only takes their sides. */
export const FRAMES = {
  full: { left: -REACH, right: REACH, top: -490, bottom: DEPTH },
  banner: { left: -REACH, right: REACH, top: -178, bottom: 8 },
  square: { left: -150, right: 170, top: -290, bottom: 30 },
} satisfies Record<string, Frame>;

export type SceneVariant = keyof typeof FRAMES;
