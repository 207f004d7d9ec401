import { useStore } from 'zustand';

import type { Importer } from '@/services/own/importer';
import type { ImportState } from '@/stores/ownAudio';

import { useApp } from './useApp';
import { useScreenOn } from './useScreenOn';

export function useImporter(): ImportState & Importer {
  const { services, stores } = useApp();
  const state = useStore(stores.audioImport);
  // Locking the screen suspends the app and its download.
  useScreenOn(state.downloadProgress !== null);
  return { ...state, ...services.own.importer };
}

export function useLinkInput(): [text: string, setText: (text: string) => void] {
  const { linkInput } = useApp().stores;
  return [useStore(linkInput).text, (text) => linkInput.setState({ text })];
}
