import type { TapGate } from './gate';

/**
 * Proof that the listener just asked for sound. Its private fields keep any other object from
 * passing for one, and a lint rule lets only the tap sources import it as more than a type.
 */
export class Tap {
  private readonly isLatest: () => boolean;
  private isSpent = false;

  constructor(gate: TapGate) {
    this.isLatest = gate.admit();
  }

  /** False after a pause, an interruption, a later tap or `TAP_LIFE_MS`. */
  isFresh(): boolean {
    return this.isLatest();
  }

  /** True once at most. */
  spend(): boolean {
    const isGood = !this.isSpent && this.isFresh();
    this.isSpent = true;
    return isGood;
  }
}
