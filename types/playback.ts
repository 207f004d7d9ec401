/** What the speaker is used for. It serves one at a time. */
export type Channel = 'main' | 'preview';

export type PauseReason =
  | 'listener'
  | 'timer'
  | 'interrupted'
  | 'unplugged'
  | 'dismissed'
  | 'outputLost'
  | 'unplayable'
  | 'emptied'
  | 'preview'
  | 'recording';

export interface PlaybackState {
  sounding: Channel | null;
  /** Set from a tap until its sound has loaded, or never will. */
  starting: Channel | null;
  /** Why the main playback last stopped. */
  pauseReason: PauseReason | null;
}
