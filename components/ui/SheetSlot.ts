import { createContext, type ReactNode, useContext } from 'react';

import type { PressHandler } from './Tappable';

/** A sheet's place in the stack of open sheets. */
export interface SheetSlot {
  /** Turns false once, to slide the sheet out. Opening it again takes a new slot. */
  isOpen: boolean;
  /** Only the top sheet holds the focus, and answers Escape and Back. */
  isTop: boolean;
  /** The app's toasts and banners, which the top sheet makes room for. */
  notices?: ReactNode;
  onRequestClose: () => void;
  /** The sheet is out of sight, and can be unmounted. */
  onClosed: () => void;
}

/** The sheet host wraps each open sheet in this. */
export const SheetSlotContext = createContext<SheetSlot | null>(null);

export function useSheetSlot(): SheetSlot {
  const slot = useContext(SheetSlotContext);
  if (!slot) throw new Error('A sheet must be rendered by the sheet host.');
  return slot;
}

/** Makes press handlers that close the sheet and then act. A double tap acts only once. */
export function useCloseThen(): (act?: PressHandler) => PressHandler {
  const { isOpen, onRequestClose } = useSheetSlot();

  return (act) => (event) => {
    if (!isOpen) return;
    onRequestClose();
    act?.(event);
  };
}
