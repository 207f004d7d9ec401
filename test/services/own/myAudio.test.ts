import {
  addFile,
  addMissingLink,
  completeDownload,
  createUserLayer,
  createUserRef,
  getStoredSound,
  listFileNames,
  sendChunk,
} from '@/test/support/ownAudio';
import { launchPhone } from '@/test/support/phone';
import { aLayer, aMix } from '@/test/support/records';

let phone;
beforeEach(async () => (phone = await launchPhone()));

describe('deleting a sound', () => {
  let sound;
  beforeEach(async () => (sound = await addFile(phone, { isAddedToMix: true })));

  async function deleteSound() {
    phone.services.own.myAudio.deleteSound(sound.id);
    await phone.pass(1);
  }

  test('deletes its file', async () => {
    await deleteSound();
    expect(listFileNames(phone)).toEqual([]);
  });

  test.each([
    ['keeps the other layers of a mix', [aLayer('drizzle')]],
    ['keeps a mix that becomes empty', []],
  ])('%s', async (_title, otherLayers) => {
    const mix = aMix('Evening', [createUserLayer(sound), ...otherLayers]);
    phone.stores.mixes.setState({ [mix.id]: mix });
    await deleteSound();
    expect(phone.stores.mixes.getState()[mix.id]).toMatchObject({
      layers: otherLayers,
      deletedAt: null,
    });
  });

  test('removes its favorite', async () => {
    phone.services.favorites.toggle(createUserRef(sound));
    await deleteSound();
    expect(Object.values(phone.stores.favorites.getState())).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });

  test('stops its playback', async () => {
    await phone.services.playback.resume(phone.tap());
    expect(await phone.heard()).toEqual([sound.localPath]);
    await deleteSound();
    expect(await phone.heard()).toEqual([]);
  });

  test('drops a displaced draft that held nothing else', async () => {
    await phone.play('drizzle');
    expect(phone.stores.drafts.getState().displaced).not.toBeNull();
    await deleteSound();
    expect(phone.stores.drafts.getState().displaced).toBeNull();
  });
});

describe('downloading a saved link', () => {
  let sound;
  beforeEach(() => {
    sound = addMissingLink(phone, { trimStartSec: 1 });
    void phone.services.own.linkSounds.downloadSound(sound.id);
  });

  test('changes only its device-local fields', async () => {
    await completeDownload(phone);
    expect(getStoredSound(phone, sound)).toEqual({
      ...sound,
      status: 'ready',
      localPath: `${sound.id}.wav`,
    });
  });

  test('resets the trim if the audio has a different duration', async () => {
    phone.audioOutput.ownDurationSec = 5;
    await completeDownload(phone);
    expect(getStoredSound(phone, sound)).toMatchObject({
      durationSec: 5,
      trimStartSec: 0,
      trimEndSec: 5,
    });
  });

  test('reports a dropped connection', async () => {
    await sendChunk(phone);
    phone.downloader.requests[0].dropConnection();
    await phone.pass(0.5);
    expect(getStoredSound(phone, sound).status).toBe('failed');
    expect(phone.message().text).toBe('Download failed. Check the link and try again.');
  });

  test('can be canceled without a message', async () => {
    await sendChunk(phone);
    phone.services.own.linkSounds.cancelDownload(sound.id);
    await phone.pass(0.5);
    expect(getStoredSound(phone, sound)).toEqual(sound);
    expect(phone.message()).toBeNull();
  });

  test('is aborted when the sound is deleted', async () => {
    await sendChunk(phone);
    phone.services.own.myAudio.deleteSound(sound.id);
    await phone.pass(0.5);
    expect(phone.downloader.requests[0].signal.aborted).toBe(true);
    expect(listFileNames(phone)).toEqual([]);
  });

  test('is reverted by Remove download', async () => {
    await completeDownload(phone);
    phone.services.own.myAudio.removeDownload(sound.id);
    await phone.pass(0.5);
    expect(getStoredSound(phone, sound)).toEqual(sound);
    expect(listFileNames(phone)).toEqual([]);
  });
});
