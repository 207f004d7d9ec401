import {
  addFile,
  closeSheet,
  completeDownload,
  createUserRef,
  getStoredSound,
  LINK_URL,
  listFileNames,
  listSavedSounds,
  openSheet,
  previewFile,
  savePreview,
  sendChunk,
  WAV_BYTES,
} from '@/test/support/ownAudio';
import { launchPhone } from '@/test/support/phone';

let phone;
beforeEach(async () => (phone = await launchPhone()));

const getImportState = () => phone.stores.audioImport.getState();
const startDownload = () => void phone.services.own.importer.importLink(LINK_URL);

describe('a file', () => {
  test('of 101 MB is rejected without being read', async () => {
    await previewFile(phone, { size: 101e6 });
    expect(getImportState().fileError).toMatch('100 MB limit');
    expect(phone.filePicker.readCount).toBe(0);
  });

  test('of unreported size is checked after copying', async () => {
    await previewFile(phone, { size: null, bytes: Buffer.alloc(101e6) });
    expect(getImportState().fileError).toMatch('100 MB limit');
    expect(listFileNames(phone)).toEqual([]);
  });

  test.each([
    [0.1, expect.stringContaining('too short')],
    [1800, null],
    [1802, expect.stringContaining('30 minutes')],
  ])('of %d s is checked against the duration limits', async (durationSec, expectedError) => {
    phone.audioOutput.ownDurationSec = durationSec;
    await previewFile(phone);
    expect(getImportState().fileError).toEqual(expectedError);
  });

  test('is deleted if Add Audio closes during the import', async () => {
    await openSheet(phone, 'addAudio');
    phone.audioOutput.beforeDecode = () => closeSheet(phone, 'addAudio');
    await previewFile(phone);
    expect(listFileNames(phone)).toEqual([]);
    expect(phone.openSheets()).toEqual([]);
  });

  test('with the name of a saved sound gets a numbered suggestion', async () => {
    await addFile(phone);
    expect((await previewFile(phone)).name).toBe('Porch 2');
  });
});

describe('a download', () => {
  test('sends no request while offline', async () => {
    phone.device.online = false;
    await phone.services.own.importer.importLink(LINK_URL);
    expect(getImportState().linkError).toMatch('You are offline');
    expect(phone.downloader.requests).toEqual([]);
  });

  test('that loses the network shows the offline message', async () => {
    startDownload();
    await sendChunk(phone);
    phone.device.online = false;
    phone.downloader.requests[0].dropConnection();
    await phone.pass(0.5);
    expect(getImportState().linkError).toMatch('You are offline');
  });

  test('times out after 20 s without data, and leaves no file', async () => {
    startDownload();
    await sendChunk(phone);
    await phone.pass(20);
    expect(getImportState().linkError).toMatch('The server stopped answering');
    expect(listFileNames(phone)).toEqual([]);
  });

  test('that is slow but steady does not time out', async () => {
    startDownload();
    await phone.pass(19);
    await sendChunk(phone);
    await phone.pass(19);
    await completeDownload(phone);
    expect(phone.openSheets()).toEqual(['preview']);
  });

  test.each([
    [1e6, 1e6],
    [10, null],
    [null, null],
  ])('with Content-Length %p reports totalBytes %p', async (contentLength, totalBytes) => {
    phone.downloader.contentLength = contentLength;
    startDownload();
    await sendChunk(phone);
    expect(getImportState().downloadProgress).toEqual({
      receivedBytes: WAV_BYTES.length,
      totalBytes,
    });
  });

  test('is aborted when the Link sheet closes, and leaves no file', async () => {
    await openSheet(phone, 'link');
    startDownload();
    await sendChunk(phone);
    await closeSheet(phone, 'link');
    expect(phone.downloader.requests[0].signal.aborted).toBe(true);
    expect(listFileNames(phone)).toEqual([]);
  });
});

describe('Preview & Name', () => {
  test('saves the name and the trim across a relaunch', async () => {
    const trim = { trimStartSec: 0.5, trimEndSec: 1.5 };
    await previewFile(phone);
    phone.services.own.preview.setTrim(trim);
    await savePreview(phone, { name: '  Back  Porch ' });
    await phone.relaunch();
    expect(listSavedSounds(phone)).toMatchObject([
      { name: 'Back Porch', status: 'ready', ...trim },
    ]);
  });

  test.each([' ', 'x'.repeat(41)])('does not save the name "%s"', async (name) => {
    await addFile(phone, { name });
    expect(listSavedSounds(phone)).toEqual([]);
    expect(phone.openSheets()).toEqual(['preview']);
  });

  test.each([
    [30, 'spaced'],
    [31, 'continuous'],
  ])('adds a sound trimmed to %i s to the mix as %s', async (trimEndSec, mode) => {
    phone.audioOutput.ownDurationSec = 600;
    await previewFile(phone);
    phone.services.own.preview.setTrim({ trimStartSec: 0, trimEndSec });
    await savePreview(phone, { isAddedToMix: true });
    expect(phone.draft().layers).toMatchObject([{ mode }]);
  });

  test('decodes once for a burst of trim changes', async () => {
    await previewFile(phone);
    await phone.services.own.preview.playPreview(phone.tap());
    phone.audioOutput.beforeDecode = jest.fn();
    for (const trimStartSec of [0.1, 0.2, 0.3]) {
      phone.services.own.preview.setTrim({ trimStartSec, trimEndSec: 2 });
    }
    await phone.pass(1);
    expect(phone.audioOutput.beforeDecode).toHaveBeenCalledTimes(1);
  });

  test('advances the playhead after a long press has preloaded the sound', async () => {
    const sound = await addFile(phone);
    phone.services.playback.warm(createUserRef(sound));
    phone.services.own.preview.openSavedSound(sound.id);
    await phone.services.own.preview.playPreview(phone.tap());
    await phone.pass(1);
    expect(phone.stores.preview.getState().positionSec).toBeCloseTo(1, 1);
  });

  test('pauses in the background, where it has no controls', async () => {
    await previewFile(phone);
    await phone.services.own.preview.playPreview(phone.tap());
    phone.device.background();
    expect(await phone.heard()).toEqual([]);
  });

  test('deletes the file of a discarded import', async () => {
    await previewFile(phone);
    phone.services.own.preview.discardChanges();
    expect(listFileNames(phone)).toEqual([]);
  });

  test('keeps a saved sound unchanged when its new trim is discarded', async () => {
    const sound = await addFile(phone);
    const { preview } = phone.services.own;
    preview.openSavedSound(sound.id);
    preview.setTrim({ trimStartSec: 1, trimEndSec: 2 });
    preview.discardChanges();
    await phone.relaunch();
    expect(getStoredSound(phone, sound)).toEqual(sound);
  });
});
