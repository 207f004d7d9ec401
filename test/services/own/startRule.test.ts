import {
  addFile,
  addMissingLink,
  closeSheet,
  completeDownload,
  createUserLayer,
  getStoredSound,
  LINK_URL,
  previewFile,
  startRecording,
} from '@/test/support/ownAudio';
import { launchPhone } from '@/test/support/phone';
import { aLayer, aMix } from '@/test/support/records';

let phone;
beforeEach(async () => (phone = await launchPhone()));

test('an import finishes and is added to the mix: nothing starts', async () => {
  await addFile(phone, { isAddedToMix: true });
  expect(phone.draft().layers).toHaveLength(1);
  expect(await phone.heard()).toEqual([]);
});

test('a download finishes and opens the preview: nothing starts', async () => {
  void phone.services.own.importer.importLink(LINK_URL);
  await completeDownload(phone);
  expect(phone.openSheets()).toEqual(['preview']);
  expect(await phone.heard()).toEqual([]);
});

test('a trim changes while the preview is paused: still paused', async () => {
  await previewFile(phone);
  phone.services.own.preview.setTrim({ trimStartSec: 1, trimEndSec: 2 });
  expect(await phone.heard()).toEqual([]);
});

test('a preview begins: the main playback pauses, and does not resume', async () => {
  await phone.play('drizzle');
  const { localPath } = await previewFile(phone);
  await phone.services.own.preview.playPreview(phone.tap());
  expect(await phone.heard()).toEqual([localPath]);

  await closeSheet(phone, 'preview');
  expect(await phone.heard()).toEqual([]);
});

test('a preview closes while it loads: it never starts', async () => {
  await previewFile(phone);
  phone.audioOutput.beforeDecode = () => closeSheet(phone, 'preview');
  await phone.services.own.preview.playPreview(phone.tap());
  expect(await phone.heard()).toEqual([]);
});

test('a recording begins: the main playback pauses, and does not resume', async () => {
  await phone.play('drizzle');
  await startRecording(phone);
  expect(await phone.heard()).toEqual([]);

  await phone.services.own.recording.stopRecording();
  await closeSheet(phone, 'preview');
  expect(await phone.heard()).toEqual([]);
});

describe('a mix with a missing link layer', () => {
  let sound;
  beforeEach(() => void (sound = addMissingLink(phone)));

  /** Returns the draft that the confirmation sheet holds. */
  async function tapMix(otherLayers = [aLayer('drizzle')]) {
    await phone.services.playback.playMix(
      phone.tap(),
      aMix('Shared', [createUserLayer(sound), ...otherLayers]),
    );
    return phone.stores.sheets.getState().stack[0].request.draft;
  }

  function tapDownloadAndPlay(draft) {
    void phone.services.own.linkSounds.downloadAndPlay(phone.tap(), draft);
  }

  test('asks before it downloads or plays', async () => {
    await tapMix();
    expect(await phone.heard()).toEqual([]);
    expect(phone.openSheets()).toEqual(['missingLinks']);
    expect(phone.downloader.requests).toEqual([]);
  });

  test('starts at once, and adds the layer when it is downloaded', async () => {
    tapDownloadAndPlay(await tapMix());
    expect(await phone.heard()).toEqual(['drizzle']);

    await completeDownload(phone);
    expect(await phone.heard()).toEqual(['drizzle', `${sound.id}.wav`].sort());
  });

  test('stays paused if it was paused during the download', async () => {
    tapDownloadAndPlay(await tapMix());
    await phone.pass(1);
    phone.services.playback.pause();
    await completeDownload(phone);
    expect(await phone.heard()).toEqual([]);
  });

  test('and no other layer ends the download paused', async () => {
    tapDownloadAndPlay(await tapMix([]));
    await completeDownload(phone);
    expect(getStoredSound(phone, sound).status).toBe('ready');
    expect(await phone.heard()).toEqual([]);
  });
});
