import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Draft } from '@/types/draft';
import type { Mix } from '@/types/mix';
import type { Reminder, ReminderError, ReminderTarget } from '@/types/reminder';

import type { BundledSound, OwnSound } from './library';
import type { SyncOfferReason } from './sync';

export type DiscardSubject = 'mixName' | 'newSound' | 'reminder' | 'soundChanges';

type OwnAudioSheet =
  | { name: 'addAudio' | 'link' | 'preview' | 'record' }
  | { name: 'deleteSound' | 'ownSound' | 'renameSound'; sound: OwnSound };

/** Each sheet, with what it needs to know. */
export type SheetRequest =
  | OwnAudioSheet
  | { name: 'discard'; subject: DiscardSubject; onDiscard(): void }
  | { name: 'missingLinks'; draft: Draft }
  | MixSheetRequest
  | { name: 'night' }
  | { name: 'nowPlaying' }
  | { name: 'reminderEditor'; reminder?: Reminder; error?: ReminderError }
  | {
      name: 'reminderTarget';
      selected: ReminderTarget | null;
      onSelect(target: ReminderTarget): void;
    }
  | { name: 'sleepTimer' }
  | { name: 'sound'; sound: BundledSound }
  | { name: 'licenses' | 'privacy' | 'usageCounts' }
  | { name: 'syncOffer'; reason: SyncOfferReason }
  | { name: 'unlock' };

type MixSheetRequest =
  | { name: 'addSound' | 'mixerMenu' | 'unsyncMix' }
  | { name: 'deleteMix' | 'mixMenu'; mix: Mix }
  | { name: 'layerSettings'; layerId: string }
  | { name: 'mixName'; mix: Mix | null };

export interface StackedSheet {
  id: number;
  request: SheetRequest;
  /** False while it slides away. */
  isOpen: boolean;
}

export interface Sheets {
  stack: StackedSheet[];
  isOpen(name: SheetRequest['name']): boolean;
  /** Opens a sheet over the others, unless one of that name is open. */
  open(request: SheetRequest): void;
  /** Closes the named sheet, or all of them. */
  close(name?: SheetRequest['name']): void;
  forget(id: number): void;
}

export function topSheet(stack: StackedSheet[]): StackedSheet | undefined {
  return stack.findLast((sheet) => sheet.isOpen);
}

export function createSheetsStore(): StoreApi<Sheets> {
  let lastId = 0;
  return createStore<Sheets>((set, get) => ({
    stack: [],
    isOpen: (name) => get().stack.some((sheet) => sheet.isOpen && sheet.request.name === name),
    open(request) {
      const { stack, isOpen } = get();
      if (isOpen(request.name)) return;
      set({ stack: [...stack, { id: ++lastId, request, isOpen: true }] });
    },
    close(name) {
      const isMeant = (sheet: StackedSheet): boolean => !name || sheet.request.name === name;
      set({
        stack: get().stack.map((sheet) => (isMeant(sheet) ? { ...sheet, isOpen: false } : sheet)),
      });
    },
    forget: (id) => set({ stack: get().stack.filter((sheet) => sheet.id !== id) }),
  }));
}
