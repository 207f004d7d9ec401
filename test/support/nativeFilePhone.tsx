import { create } from 'react-test-renderer';

import { createAudioOutput } from '@/platform/audio/audioOutput';
import { fetchDownloader } from '@/platform/downloader';
import { audioDirectory } from '@/platform/files/audioDirectory';
import { systemFilePicker } from '@/platform/files/filePicker';
import { isStreamed } from '@/rules/own/limits';
import { pendingLoads } from '@/test/doubles/audioContext/phoneFiles';
import { renderStretch } from '@/test/doubles/audioContext/render';
import { SimulatedContext } from '@/test/doubles/audioContext/standard';
import { selectDocument } from '@/test/doubles/documentPicker';
import { resetDisk } from '@/test/doubles/fileSystem';
import { settle } from '@/test/standIns/clock';

import { createUserLayer, getPreviewSound, savePreview } from './ownAudio';
import { launchPhone } from './phone';
import { aMix } from './records';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/test/doubles/audioContext/phoneFiles'),
);
jest.mock('expo/fetch', () => ({ fetch }));
jest.mock('expo-document-picker', () => jest.requireActual('@/test/doubles/documentPicker'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/fileSystem'));
jest.mock('@/platform/audio/bundledAsset', () => ({}));

globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

export const getAudioContext = () => SimulatedContext.opened.at(-1);

/** Launches the app on the phone's picker, downloader, directory and output adapters. */
export async function launchNativeFilePhone() {
  resetDisk();
  const audioOutput = {
    ...createAudioOutput(),
    advance: (seconds) => getAudioContext()?.run(seconds),
  };
  const streamHost = create(<audioOutput.StreamHost />);
  await audioOutput.waitForStreamHost();
  const phone = await launchPhone({
    audioDirectory,
    audioOutput,
    downloader: fetchDownloader,
    filePicker: systemFilePicker,
  });
  // Playback must not depend on timers, which Android stops in the background.
  phone.clock.areTimersStopped = true;
  return Object.assign(phone, { streamHost });
}

export async function importDocument(phone, fileName, bytes) {
  selectDocument(fileName, bytes);
  await phone.services.own.importer.importFile();
  return getPreviewSound(phone);
}

export async function addDocument(phone, bytes, trim) {
  await importDocument(phone, 'Porch', bytes);
  if (trim) phone.services.own.preview.setTrim(trim);
  return savePreview(phone);
}

export async function playUserSound(phone, sound, layerFields) {
  await phone.services.playback.playMix(
    phone.tap(),
    aMix('Test', [createUserLayer(sound, layerFields)]),
  );
  // React mounts the two players of a streamed sound asynchronously.
  while (isStreamed(sound.durationSec) && pendingLoads.length < 2) await settle();
  await Promise.all(pendingLoads.splice(0));
}

/** Advances by `durationSec`, and returns the output of that interval as `[left, right]`. */
export async function renderOutput(phone, durationSec) {
  const startTime = getAudioContext().currentTime;
  await phone.pass(durationSec);
  return renderStretch(getAudioContext(), startTime, startTime + durationSec);
}
