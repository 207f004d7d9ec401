import type { AudioOutput } from '@/ports/audioOutput';

import { createSpeaker } from './audio/speaker';
import type { Core } from './core';
import { createFavorites, type Favorites } from './library/favorites';
import { createDraftEditor, type DraftEditor } from './mixer/draftEditor';
import { createSavedMixes, type SavedMixes } from './mixer/savedMixes';
import { createPlayback, type Playback } from './playback/playback';
import { answerSystemEvents } from './playback/systemEvents';
import { handleNotificationTaps } from './reminders/notificationTaps';
import { createReminders, type Reminders } from './reminders/reminders';
import { createTapGate, type TapGate } from './tap/gate';
import { createSleepTimer, type SleepTimerControl } from './timer/sleepTimer';
import { createUnlock, type Unlock } from './unlock/unlock';

export interface Services {
  draft: DraftEditor;
  favorites: Favorites;
  gate: TapGate;
  mixes: SavedMixes;
  playback: Playback;
  reminders: Reminders;
  sleepTimer: SleepTimerControl;
  unlock: Unlock;
}

export function createServices(core: Core, audioOutput: AudioOutput): Services {
  const gate = createTapGate(core.clock);
  const speaker = createSpeaker(core, audioOutput, gate);
  const draft = createDraftEditor(core);
  const playback = createPlayback(core, speaker, draft);
  answerSystemEvents(core, gate, speaker, playback);
  handleNotificationTaps(core, gate, playback);

  return {
    draft,
    favorites: createFavorites(core),
    gate,
    mixes: createSavedMixes(core),
    playback,
    reminders: createReminders(core),
    sleepTimer: createSleepTimer(core, speaker, playback),
    unlock: createUnlock(core),
  };
}
