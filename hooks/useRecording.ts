import { useStore } from 'zustand';

import type { RecordingControl } from '@/services/own/recording';
import type { RecordingState } from '@/stores/ownAudio';

import { useApp } from './useApp';
import { useScreenOn } from './useScreenOn';

export function useRecording(): RecordingState & RecordingControl {
  const { services, stores } = useApp();
  const state = useStore(stores.recording);
  useScreenOn(state.phase === 'recording');
  return { ...state, ...services.own.recording };
}
