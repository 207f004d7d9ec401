import { createStore, type StoreApi } from 'zustand/vanilla';

/** A sentence that shows briefly over any screen. */
export interface Message {
  text: string;
  undo?: () => void;
}

export interface Messages {
  current: Message | null;
  say(text: string, undo?: () => void): void;
  dismiss(): void;
}

export function createMessagesStore(): StoreApi<Messages> {
  return createStore<Messages>((set) => ({
    current: null,
    say(text, undo) {
      const undoOnce = (): void => {
        set({ current: null });
        undo?.();
      };
      set({ current: { text, undo: undo && undoOnce } });
    },
    dismiss: () => set({ current: null }),
  }));
}
