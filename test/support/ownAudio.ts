import { settle } from '@/test/standIns/clock';

import { readFixture } from './audioFixtures';
import { aLayer, aUserSound } from './records';

export const WAV_BYTES = readFixture('tone.wav');
/** Only ever passed to the stand-in downloader. */
export const LINK_URL = 'https://audio.example/rain.wav';

export const createUserRef = ({ id }) => ({ kind: 'user', id });
export const createUserLayer = (sound, fields) => aLayer(createUserRef(sound), fields);
export const getPreviewSound = (phone) => phone.stores.preview.getState().session?.sound;
export const getStoredSound = (phone, { id }) => phone.stores.userSounds.getState()[id];
export const listFileNames = (phone) => [...phone.audioDirectory.files.keys()];
export const listSavedSounds = (phone) =>
  Object.values(phone.stores.userSounds.getState()).filter(({ deletedAt }) => !deletedAt);

export async function openSheet(phone, name) {
  phone.stores.sheets.getState().open({ name });
  await settle();
}

export async function closeSheet(phone, name) {
  phone.stores.sheets.getState().close(name);
  await settle();
}

/** Imports a file as far as Preview & Name, and returns its unsaved record. */
export async function previewFile(phone, selection = {}) {
  phone.filePicker.selection = { name: 'Porch.wav', bytes: WAV_BYTES, ...selection };
  await phone.services.own.importer.importFile();
  return getPreviewSound(phone);
}

export async function savePreview(phone, options = {}) {
  const sound = getPreviewSound(phone);
  await phone.services.own.preview.saveSound({ name: sound.name, isAddedToMix: false, ...options });
  return getStoredSound(phone, sound);
}

export async function addFile(phone, options) {
  await previewFile(phone);
  return savePreview(phone, options);
}

/** Adds a link sound without a file, as sync does. */
export function addMissingLink(phone, fields = {}) {
  const durationSec = phone.audioOutput.ownDurationSec;
  const link = { origin: 'link', sourceUrl: LINK_URL, localPath: null, status: 'missing' };
  const sound = aUserSound({ ...link, durationSec, trimEndSec: durationSec, ...fields });
  phone.stores.userSounds.setState({ [sound.id]: sound });
  return sound;
}

export async function sendChunk(phone, bytes = WAV_BYTES) {
  await settle();
  phone.downloader.requests.at(-1).sendChunk(bytes);
  await settle();
}

export async function completeDownload(phone) {
  await sendChunk(phone);
  phone.downloader.requests.at(-1).endBody();
  await settle();
}

export async function startRecording(phone) {
  await openSheet(phone, 'record');
  void phone.services.own.recording.startRecording();
  // The main playback must ramp down before the microphone opens.
  await phone.pass(0.5);
}
