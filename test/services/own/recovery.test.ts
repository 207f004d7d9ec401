import {
  addFile,
  addMissingLink,
  createUserLayer,
  getStoredSound,
  LINK_URL,
  listFileNames,
  listSavedSounds,
  previewFile,
  sendChunk,
  startRecording,
} from '@/test/support/ownAudio';
import { launchPhone } from '@/test/support/phone';
import { aMix } from '@/test/support/records';

let phone;
beforeEach(async () => (phone = await launchPhone()));

async function killAndLaunch() {
  phone.kill();
  await phone.launch();
}

function expectEmptyStorage() {
  expect(listSavedSounds(phone)).toEqual([]);
  expect(listFileNames(phone)).toEqual([]);
}

const findStorageKey = ({ id }) =>
  [...phone.storage.entries.keys()].find((key) => key.endsWith(id));

describe('on a full disk', () => {
  test('an import fails and leaves nothing', async () => {
    phone.audioDirectory.isFull = true;
    await previewFile(phone);
    expect(phone.stores.audioImport.getState().fileError).toMatch('Free some space');
    expectEmptyStorage();
  });

  test('a download fails and leaves nothing', async () => {
    phone.audioDirectory.isFull = true;
    void phone.services.own.importer.importLink(LINK_URL);
    await sendChunk(phone);
    expect(phone.stores.audioImport.getState().linkError).toMatch('Free some space');
    expectEmptyStorage();
  });

  test('a recording fails and leaves nothing', async () => {
    phone.audioDirectory.isFull = true;
    await startRecording(phone);
    await phone.services.own.recording.stopRecording();
    expect(phone.stores.recording.getState().error).toMatch('Free some space');
    expectEmptyStorage();
  });

  test('a sound whose record cannot be written is not reported as saved', async () => {
    phone.storage.isFull = true;
    await addFile(phone);
    expect(phone.message()).toBeNull();
    expect(phone.archive.health.getState().isSaved).toBe(false);
  });

  test('deleting a sound still frees its file', async () => {
    const sound = await addFile(phone);
    phone.storage.isFull = true;
    phone.services.own.myAudio.deleteSound(sound.id);
    await phone.pass(0.5);
    expect(listFileNames(phone)).toEqual([]);
  });
});

describe('the launch after a kill', () => {
  test('during a download deletes the partial file', async () => {
    void phone.services.own.importer.importLink(LINK_URL);
    await sendChunk(phone);
    expect(listFileNames(phone)).toHaveLength(1);
    await killAndLaunch();
    expectEmptyStorage();
  });

  test('between storing a file and writing its record deletes the file', async () => {
    phone.storage.isFull = true;
    await addFile(phone);
    expect(listFileNames(phone)).toHaveLength(1);
    await killAndLaunch();
    expectEmptyStorage();
  });

  test('during the download of a saved link makes it downloadable again', async () => {
    const sound = addMissingLink(phone);
    void phone.services.own.linkSounds.downloadSound(sound.id);
    await sendChunk(phone);
    await killAndLaunch();
    expect(getStoredSound(phone, sound).status).toBe('missing');
    expect(listFileNames(phone)).toEqual([]);
  });

  test('between deleting a sound and updating its mix removes the layer', async () => {
    const sound = await addFile(phone);
    const mix = aMix('Evening', [createUserLayer(sound)]);
    phone.stores.mixes.setState({ [mix.id]: mix });
    await phone.archive.flush();
    const staleMix = phone.storage.entries.get(findStorageKey(mix));
    phone.services.own.myAudio.deleteSound(sound.id);
    await phone.archive.flush();
    phone.storage.entries.set(findStorageKey(mix), staleMix);

    await killAndLaunch();
    expect(phone.stores.mixes.getState()[mix.id].layers).toEqual([]);
  });
});

test('the file of an unreadable record survives repeated launches', async () => {
  const sound = await addFile(phone);
  phone.storage.entries.set(findStorageKey(sound), '{"truncated');
  await killAndLaunch();
  await phone.relaunch();
  expect(listSavedSounds(phone)).toEqual([]);
  expect(listFileNames(phone)).toEqual([sound.localPath]);
});

test('a sound whose file has gone becomes missing, without a new updatedAt', async () => {
  const sound = await addFile(phone);
  phone.audioDirectory.files.clear();
  phone.device.foreground();
  await phone.pass(0.5);
  expect(getStoredSound(phone, sound)).toEqual({ ...sound, status: 'missing' });
});
