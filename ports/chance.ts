export interface Chance {
  /** From 0 up to, but not including, 1. */
  fraction(): number;
  uuid(): string;
}
