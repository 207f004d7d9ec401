import type { Kind } from '@/types/sound';

import type { Unsubscribe } from './listener';

/** What the system reports. A chime that only ducks the sound is not reported. */
export type SessionEvent =
  | 'interruptionBegan'
  | 'interruptionEnded'
  | 'outputConnected'
  | 'outputDisconnected'
  | 'remotePlay'
  | 'remotePause'
  /** A headset's one button, which means play or pause. */
  | 'remoteToggle'
  /** The listener swiped the controls, or the app, away. */
  | 'dismissed';

export interface LockScreenCard {
  title: string;
  subtitle: string;
  /** Chooses the artwork. */
  kind: Kind;
  isPlaying: boolean;
}

/** The app's standing with the system: audio focus, background play and the lock screen. */
export interface AudioSession {
  /** Takes the audio before each start. Resolves false if the system refuses, as in a call. */
  claim(): Promise<boolean>;
  /** Shows or updates the controls, which offer play and pause only. */
  show(card: LockScreenCard): Promise<void>;
  /** Withdraws the controls and gives the audio back. */
  release(): Promise<void>;
  onEvent(listener: (event: SessionEvent) => void): Unsubscribe;
}
