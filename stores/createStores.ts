import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import { STARTER_MIX } from '@/data/starterMix';
import type { Entitlement } from '@/types/entitlement';
import { type Favorite, favoriteSchema } from '@/types/favorite';
import { type Mix, mixSchema } from '@/types/mix';
import type { PlaybackState } from '@/types/playback';
import type { Settings } from '@/types/settings';
import type { SleepTimer, TimerChoice } from '@/types/sleepTimer';
import { type UserSound, userSoundSchema } from '@/types/userSound';

import type { Archive, Collection } from './archive/archive';
import { type Checkout, createCheckoutStore } from './checkout';
import { createDraftsStore, type Drafts } from './drafts';
import { createEntitlementStore } from './entitlement';
import { createLibraryStore, type Library } from './library';
import { createMessagesStore, type Messages } from './messages';
import { createMasterStore, createPlaybackStore } from './playback';
import { createSettingsStore } from './settings';
import { createSheetsStore, type Sheets } from './sheets';
import { createSleepTimerStore, createTimerChoiceStore } from './sleepTimer';
import { createSyncProgressStore, type SyncProgress } from './sync';

export interface Stores {
  checkout: StoreApi<Checkout>;
  drafts: StoreApi<Drafts>;
  entitlement: StoreApi<Entitlement>;
  /** By `SoundKey`. */
  favorites: Collection<Favorite>;
  library: StoreApi<Library>;
  master: StoreApi<{ volume: number }>;
  messages: StoreApi<Messages>;
  mixes: Collection<Mix>;
  playback: StoreApi<PlaybackState>;
  settings: StoreApi<Settings>;
  sheets: StoreApi<Sheets>;
  sleepTimer: StoreApi<SleepTimer>;
  syncProgress: StoreApi<SyncProgress>;
  timerChoice: StoreApi<TimerChoice>;
  userSounds: Collection<UserSound>;
}

export function createStores(archive: Archive, t: TFunction): Stores {
  const entitlement = createEntitlementStore(archive);
  const userSounds = archive.collection('userSounds', userSoundSchema);
  return {
    checkout: createCheckoutStore(),
    drafts: createDraftsStore(archive),
    entitlement,
    favorites: archive.collection('favorites', favoriteSchema),
    library: createLibraryStore(entitlement, userSounds, t),
    master: createMasterStore(archive),
    messages: createMessagesStore(),
    mixes: archive.collection('mixes', mixSchema, { [STARTER_MIX.id]: STARTER_MIX }),
    playback: createPlaybackStore(),
    settings: createSettingsStore(archive),
    sheets: createSheetsStore(),
    sleepTimer: createSleepTimerStore(),
    syncProgress: createSyncProgressStore(),
    timerChoice: createTimerChoiceStore(archive),
    userSounds,
  };
}
