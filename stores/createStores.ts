import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { STARTER_MIX } from '@/data/starterMix';
import type { Entitlement } from '@/types/entitlement';
import { type Favorite, favoriteSchema } from '@/types/favorite';
import { type Mix, mixSchema } from '@/types/mix';
import type { PlaybackState } from '@/types/playback';
import { type Reminder, reminderSchema } from '@/types/reminder';
import type { Settings } from '@/types/settings';
import type { SleepTimer, TimerChoice } from '@/types/sleepTimer';
import { type UserSound, userSoundSchema } from '@/types/userSound';

import type { Archive, Collection } from './archive/archive';
import { type Checkout, createCheckoutStore } from './checkout';
import { createDraftsStore, type Drafts } from './drafts';
import { createEntitlementStore } from './entitlement';
import { createLibraryStore, type Library } from './library';
import { createMessagesStore, type Messages } from './messages';
import { createOwnAudioStores, type OwnAudioStores } from './ownAudio';
import { createMasterStore, createPlaybackStore } from './playback';
import { createSchedulerStatusStore, type SchedulerStatus } from './schedulerStatus';
import { createSettingsStore } from './settings';
import { createSheetsStore, type Sheets } from './sheets';
import { createSleepTimerStore, createTimerChoiceStore } from './sleepTimer';
import {
  createSyncMetadataStore,
  createSyncProgressStore,
  type SyncMetadata,
  type SyncProgress,
} from './sync';

export interface Stores extends OwnAudioStores {
  checkout: StoreApi<Checkout>;
  /** Sequence numbers of the handled notification taps, by `firingId`. */
  consumedFirings: Collection<number>;
  drafts: StoreApi<Drafts>;
  entitlement: StoreApi<Entitlement>;
  /** By `SoundKey`. */
  favorites: Collection<Favorite>;
  library: StoreApi<Library>;
  master: StoreApi<{ volume: number }>;
  messages: StoreApi<Messages>;
  mixes: Collection<Mix>;
  playback: StoreApi<PlaybackState>;
  reminders: Collection<Reminder>;
  schedulerStatus: StoreApi<SchedulerStatus>;
  settings: StoreApi<Settings>;
  sheets: StoreApi<Sheets>;
  sleepTimer: StoreApi<SleepTimer>;
  syncMetadata: StoreApi<SyncMetadata>;
  syncProgress: StoreApi<SyncProgress>;
  timerChoice: StoreApi<TimerChoice>;
  userSounds: Collection<UserSound>;
}

export function createStores(archive: Archive, t: TFunction): Stores {
  const entitlement = createEntitlementStore(archive);
  const userSounds = archive.collection('userSounds', userSoundSchema);
  return {
    ...createOwnAudioStores(),
    checkout: createCheckoutStore(),
    consumedFirings: archive.collection('consumedFirings', z.int()),
    drafts: createDraftsStore(archive),
    entitlement,
    favorites: archive.collection('favorites', favoriteSchema),
    library: createLibraryStore(entitlement, userSounds, t),
    master: createMasterStore(archive),
    messages: createMessagesStore(),
    mixes: archive.collection('mixes', mixSchema, { [STARTER_MIX.id]: STARTER_MIX }),
    playback: createPlaybackStore(),
    reminders: archive.collection('reminders', reminderSchema),
    schedulerStatus: createSchedulerStatusStore(),
    settings: createSettingsStore(archive),
    sheets: createSheetsStore(),
    sleepTimer: createSleepTimerStore(),
    syncMetadata: createSyncMetadataStore(archive),
    syncProgress: createSyncProgressStore(),
    timerChoice: createTimerChoiceStore(archive),
    userSounds,
  };
}
