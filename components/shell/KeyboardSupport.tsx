export interface KeyboardSupportProps {
  /** The height, in points, that floating bars cover at the bottom of the screen's list. */
  coveredHeight: number;
}

/** On phones, the system handles a hardware keyboard. */
export function KeyboardSupport(_props: KeyboardSupportProps): null {
  return null;
}
