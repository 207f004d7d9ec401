import { androidSystem } from '@/modules/tinroof-system/androidSystem';

type FocusOwner = 'playback' | 'recording';

/** The process has one native focus request, which playback and recording share. */
let latestOwner: FocusOwner | null = null;

export function requestAudioFocus(owner: FocusOwner): boolean {
  const isGranted = androidSystem.requestAudioFocus();
  if (isGranted) latestOwner = owner;
  return isGranted;
}

/** Does nothing if the other owner has taken over, as a reminder tap does during a recording. */
export function abandonAudioFocus(owner: FocusOwner): void {
  if (owner === latestOwner) androidSystem.abandonAudioFocus();
}
