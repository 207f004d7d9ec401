import { useStore } from 'zustand';

import type { RecordingControl } from '@/services/own/recording';
import type { RecordingState } from '@/stores/ownAudio';

import { useApp } from './useApp';
import { useScreenOn } from './useScreenOn';

export function useRecording(): Pick<RecordingState, 'phase' | 'error'> & RecordingControl {
  const { services, stores } = useApp();
  const phase = useStore(stores.recording, (state) => state.phase);
  const error = useStore(stores.recording, (state) => state.error);
  useScreenOn(phase === 'recording');
  return { phase, error, ...services.own.recording };
}

/** Separate from `useRecording`, because it changes ten times a second. */
export function useRecordingProgress(): Pick<RecordingState, 'elapsedSec' | 'levels'> {
  return useStore(useApp().stores.recording);
}
