import type { SessionEvent } from '@/ports/audioSession';
import type { Kind } from '@/types/sound';

/** The part of the audio session that differs between iOS and Android. */
export interface PhoneAudio {
  /** Resolves false if the system refuses. */
  take(): Promise<boolean>;
  giveBack(): Promise<void>;
  /** Finds out whether an interruption has ended without the system saying so. */
  isInterruptionOver(): Promise<boolean>;
  /** Gives a card that has just appeared play and pause, and no other control. */
  offerControls(): Promise<void>;
  /** Removes a card that is showing, and its controls. */
  withdrawCard(): Promise<void>;
  /** The artwork's address, in the form that this platform's card can load. */
  locateArtwork(kind: Kind): string;
}

export function createPhoneAudio(report: (event: SessionEvent) => void): PhoneAudio;
