/** The 4-point grid. `side` is the margin at a screen's left and right. */
export const space = { x1: 4, x2: 8, x3: 12, x4: 16, x5: 20, x6: 24, x8: 32, side: 20 } as const;

export const radius = { small: 16, medium: 24, large: 32, pill: 999 } as const;

export const size = {
  /** The least that a finger can be asked to hit. */
  target: 44,
  /** The height of a field or a full-size button. */
  control: 52,
  /** How wide things grow on a tablet or in a desktop window. */
  sheetWidth: 440,
  columnWidth: 680,
  gridWidth: 1040,
} as const;

export const durationMs = { quick: 140, exit: 220 } as const;
