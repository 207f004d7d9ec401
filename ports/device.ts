import type { Unsubscribe } from './listener';

export interface Region {
  /** A BCP 47 tag. */
  locale: string;
  /** Null leaves it to the locale. */
  uses24HourClock: boolean | null;
  /** ISO: Monday is 1. */
  firstWeekday: number;
}

export interface Device {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  isInForeground(): boolean;
  /** Keeps the screen from locking, until the function that it returns is called. */
  keepScreenOn(): () => void;
  isOnline(): Promise<boolean>;
  region(): Region;
  vibrate(feel: 'tick' | 'bump'): void;
  /** Opens the app's page in the system settings. A browser has none. */
  openSettings: (() => Promise<void>) | null;
}
