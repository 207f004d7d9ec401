/*
 * Every scene is drawn on one stage: x runs out from the middle, and y is 0 at the ground line and
 * negative above it. The subject stands within 170 of the middle and `SUBJECT_HEIGHT` of the
 * ground, which every frame shows.
 */

/** How far scenery runs to either side. */
export const REACH = 420;

/** How far the ground runs below its line. */
export const DEPTH = 40;

const SUBJECT_HEIGHT = 150;

/** The part of the stage that a picture shows. */
export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** `full` and `banner` are wider than a phone needs, so that cropping only removes their sides. */
export const FRAMES = {
  full: { left: -REACH, right: REACH, top: -490, bottom: DEPTH },
  banner: { left: -REACH, right: REACH, top: -178, bottom: 8 },
  square: { left: -150, right: 170, top: -290, bottom: 30 },
} satisfies Record<string, Frame>;

export type SceneVariant = keyof typeof FRAMES;

/** The y coordinate of the subject's top, in a box of this size that the `full` frame covers. */
export function getSubjectTop(width: number, height: number): number {
  const { left, right, top, bottom } = FRAMES.full;
  const scale = Math.max(width / (right - left), height / (bottom - top));
  return height - (bottom + SUBJECT_HEIGHT) * scale;
}
