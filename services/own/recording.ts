import type { Cancel } from '@/ports/clock';
import type { ActiveRecording } from '@/ports/recorder';
import { clamp } from '@/rules/numbers';
import { MAX_RECORDING_SEC } from '@/rules/own/limits';
import type { Speaker } from '@/services/audio/speaker';
import type { Core } from '@/services/core';
import type { Milliseconds } from '@/types/units';
import type { UserSound } from '@/types/userSound';

import { createUserSound } from './createUserSound';
import { getErrorMessage } from './errorMessage';
import type { Ingester } from './files/ingest';
import type { Preview } from './preview';
import { watchSheet } from './watchSheet';

const POLL_INTERVAL_MS: Milliseconds = 100;
const METER_RANGE_DB = 60;

type StopReason = 'user' | 'limit' | 'interruption' | 'background';

/** Records while the Record sheet is open. A recording is saved whatever its `StopReason`. */
export interface RecordingControl {
  requestPermission(): Promise<void>;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}

export function createRecordingControl(
  core: Core,
  speaker: Speaker,
  { ingestRecording }: Ingester,
  preview: Preview,
): RecordingControl {
  const { audioSession, chance, clock, device, recorder, say, t } = core;
  const { playback, recording: store, sheets, userSounds } = core.stores;
  const isSheetOpen = (): boolean => sheets.getState().isOpen('record');
  let activeRecording: ActiveRecording | null = null;
  let startController = new AbortController();
  let cancelPoll: Cancel | undefined;

  function showMicrophoneError(): void {
    store.setState({ phase: 'ready', error: t('own.errors.microphone') });
  }

  async function requestPermission(): Promise<void> {
    store.setState(store.getInitialState());
    try {
      store.setState({ phase: (await recorder.requestPermission()) ? 'ready' : 'denied' });
    } catch {
      showMicrophoneError();
    }
  }

  /** The user may have granted the permission in the system settings. */
  async function refreshPermission(): Promise<void> {
    if (store.getState().phase !== 'denied') return;
    if (await recorder.hasPermission()) store.setState({ phase: 'ready' });
  }

  /** Must resolve before the microphone opens: a later session release would close it. */
  async function releaseAudioSession(): Promise<void> {
    await new Promise<void>((resolve) => {
      const removeListener = speaker.events.on('idle', () => {
        removeListener();
        resolve();
      });
      speaker.stop('recording');
    });
    await audioSession.release();
  }

  function pollStatus(): void {
    const status = activeRecording?.getStatus();
    if (!status) return void stopRecording('interruption');
    const level = clamp(1 + status.levelDb / METER_RANGE_DB, 0, 1);
    const levels = [...store.getState().levels.slice(1), level];
    store.setState({ elapsedSec: Math.min(status.elapsedSec, MAX_RECORDING_SEC), levels });
    if (status.elapsedSec >= MAX_RECORDING_SEC) void stopRecording('limit');
    else cancelPoll = clock.after(POLL_INTERVAL_MS, pollStatus);
  }

  async function startRecording(): Promise<void> {
    if (store.getState().phase !== 'ready') return;
    store.setState({ ...store.getInitialState(), phase: 'starting' });
    startController = new AbortController();
    const { signal } = startController;
    await releaseAudioSession();
    if (signal.aborted) return;
    const recording = await recorder.startRecording();
    if (signal.aborted) return (await recording.stopRecording()).deleteTemporaryCopy();
    activeRecording = recording;
    store.setState({ phase: 'recording' });
    pollStatus();
  }

  /** Saves the record before Preview & Name, because a lost recording cannot be repeated. */
  async function saveRecording(recording: ActiveRecording): Promise<UserSound> {
    const id = chance.uuid();
    const { extension } = recording;
    const { elapsedSec } = store.getState();
    const recordedFile = await recording.stopRecording();
    const file = await ingestRecording(id, { ...recordedFile, extension, elapsedSec });
    const source = { id, name: null, origin: 'recorded', sourceUrl: null } as const;
    const sound = createUserSound(core, source, file);
    userSounds.setState({ [id]: sound });
    return sound;
  }

  async function stopRecording(reason: StopReason): Promise<void> {
    startController.abort();
    if (store.getState().phase === 'starting') store.setState({ phase: 'ready' });
    const recording = activeRecording;
    if (!recording) return;
    activeRecording = null;
    cancelPoll?.();
    store.setState({ phase: 'saving' });
    try {
      const sound = await saveRecording(recording);
      const notice = reason === 'user' ? null : t(`own.record.stopReasons.${reason}`);
      if (isSheetOpen()) preview.openNewSound(sound, notice);
      else say(t('own.saved', { name: sound.name }));
    } catch (cause) {
      const error = getErrorMessage(cause, t);
      store.setState({ ...store.getInitialState(), phase: 'ready', error });
      if (!isSheetOpen()) say(error);
    }
  }

  watchSheet(sheets, 'record', { onOpen: requestPermission, onClose: () => stopRecording('user') });
  device.onBackground(() => stopRecording('background'));
  device.onForeground(() => refreshPermission().catch(showMicrophoneError));
  audioSession.onEvent((event) => {
    if (event === 'interruptionBegan') void stopRecording('interruption');
  });
  playback.subscribe(({ starting }) => {
    if (starting) void stopRecording('interruption');
  });

  return {
    requestPermission,
    startRecording: () => startRecording().catch(showMicrophoneError),
    stopRecording: () => stopRecording('user'),
  };
}
