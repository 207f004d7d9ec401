/** A browser has no private cloud. */
export function createPrivateCloud(): null {
  return null;
}
