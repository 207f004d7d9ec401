import type { AudioOutput } from '@/ports/audioOutput';

import { createSpeaker } from './audio/speaker';
import type { Core } from './core';
import { createFavorites, type Favorites } from './library/favorites';
import { createDraftEditor, type DraftEditor } from './mixer/draftEditor';
import { createSavedMixes, type SavedMixes } from './mixer/savedMixes';
import { createOwnAudio, type OwnAudio } from './own/ownAudio';
import { followDraft } from './playback/followDraft';
import { createPlayback, type Playback } from './playback/playback';
import { handleSystemEvents } from './playback/systemEvents';
import { handleNotificationTaps } from './reminders/notificationTaps';
import { createReminders, type Reminders } from './reminders/reminders';
import { type Appearance, createAppearance } from './settings/appearance';
import { createUsage, type Usage } from './settings/usage';
import { createSync, type Sync } from './sync/sync';
import { createTapGate, type TapGate } from './tap/gate';
import { createSleepTimer, type SleepTimerControl } from './timer/sleepTimer';
import { createUnlock, type Unlock } from './unlock/unlock';

export interface Services {
  appearance: Appearance;
  draft: DraftEditor;
  favorites: Favorites;
  gate: TapGate;
  mixes: SavedMixes;
  own: OwnAudio;
  playback: Playback;
  reminders: Reminders;
  sleepTimer: SleepTimerControl;
  sync: Sync | null;
  unlock: Unlock;
  usage: Usage;
}

export function createServices(core: Core, audioOutput: AudioOutput): Services {
  const gate = createTapGate(core.clock);
  const speaker = createSpeaker(core, audioOutput, gate);
  const draft = createDraftEditor(core);
  const playback = createPlayback(core, speaker, draft);
  followDraft(core.stores, speaker);
  handleSystemEvents(core, gate, speaker, playback);
  handleNotificationTaps(core, gate, speaker, playback);

  return {
    appearance: createAppearance(core),
    draft,
    favorites: createFavorites(core),
    gate,
    mixes: createSavedMixes(core),
    own: createOwnAudio(core, { draft, playback, decoder: audioOutput, speaker }),
    playback,
    reminders: createReminders(core),
    sleepTimer: createSleepTimer(core, speaker, playback),
    sync: core.syncStore && createSync(core, core.syncStore),
    unlock: createUnlock(core),
    usage: createUsage(core),
  };
}
