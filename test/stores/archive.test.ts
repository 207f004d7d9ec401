import { STARTER_MIX } from '@/data/starterMix';
import { allLive } from '@/rules/stamps';
import { wrap } from '@/stores/archive/envelope';
import { createTestStorage } from '@/test/standIns/storage';
import { createPhone, launchPhone } from '@/test/support/phone';
import { aLayer, aMix, bundled } from '@/test/support/records';

const mixNames = (phone) => allLive(phone.stores.mixes.getState()).map(({ name }) => name);
const setAside = ({ storage }) =>
  [...storage.entries].filter(([key]) => key.startsWith('tinroof-aside/')).map(([, text]) => text);

test('mixes, hearts, the draft and the master volume survive a relaunch', async () => {
  const phone = await launchPhone();
  phone.services.draft.addSound(phone.sound('brook'));
  phone.services.mixes.saveDraftAs('Bank');
  phone.services.draft.addSound(phone.sound('owl'));
  phone.services.favorites.toggle(bundled('owl'));
  phone.services.playback.setMasterVolume(35);
  const stored = () =>
    ['mixes', 'favorites', 'drafts', 'master'].map((name) => phone.stores[name].getState());
  const before = stored();

  await phone.relaunch();
  expect(stored()).toEqual(before);
  expect(mixNames(phone)).toEqual(['Porch at Dusk', 'Bank']);
});

test('the starter mix stays deleted', async () => {
  const phone = await launchPhone();
  phone.services.mixes.remove(STARTER_MIX.id);
  await phone.relaunch();
  expect(mixNames(phone)).toEqual([]);
});

test.each([
  ['cut short', '{"version":1,"data":{"id"'],
  ['empty', ''],
  ['of the wrong shape', wrap({ ...STARTER_MIX, layers: 'none' })],
  ['from a newer version', JSON.stringify({ version: 2, data: STARTER_MIX })],
])('a record that is %s costs no other, and is set aside once and for good', async (_how, text) => {
  const good = aMix('Good', [aLayer('brook')]);
  const phone = await launchPhone({
    storage: createTestStorage([
      [`tinroof/mixes/${STARTER_MIX.id}`, text],
      [`tinroof/mixes/${good.id}`, wrap(good)],
    ]),
  });
  expect(mixNames(phone)).toContain('Good');
  expect(phone.message().text).toMatch(/^One saved item could not be read/);

  await phone.relaunch();
  expect(phone.message()).toBeNull();
  phone.services.mixes.rename(STARTER_MIX.id, 'Written over');
  await phone.relaunch();
  expect(setAside(phone)).toEqual([text]);
});

test('a damaged record is not written over while its copy cannot be made', async () => {
  const storage = createTestStorage([['tinroof/master', 'damaged']]);
  const { write } = storage;
  storage.write = (key, text) =>
    /aside/.test(key) ? Promise.reject(new Error('Full')) : write(key, text);
  const phone = await launchPhone({ storage });
  phone.services.playback.setMasterVolume(10);
  await phone.pass(5);
  expect(storage.entries.get('tinroof/master')).toBe('damaged');
});

test('a failed write is shown, and tried again until it lands', async () => {
  const phone = await launchPhone();
  phone.storage.isFull = true;
  phone.services.mixes.rename(STARTER_MIX.id, 'Porch');
  await phone.pass(3);
  expect(phone.archive.health.getState().isSaved).toBe(false);

  phone.storage.isFull = false;
  await phone.pass(10);
  expect(phone.archive.health.getState().isSaved).toBe(true);
  phone.kill();
  expect(mixNames(await phone.launch())).toEqual(['Porch']);
});

test('a disk that stays full stops waking the app, and is tried again on return', async () => {
  const phone = await launchPhone();
  phone.storage.isFull = true;
  phone.services.favorites.toggle(bundled('owl'));
  await phone.pass(80);
  expect(phone.clock.timers.size).toBe(0);

  phone.storage.isFull = false;
  phone.device.foreground();
  await phone.pass(0);
  expect(phone.storage.entries.has('tinroof/favorites/bundled:owl')).toBe(true);
});

test('a drag writes a few times, not on every frame', async () => {
  const phone = await launchPhone();
  const before = phone.storage.writeCount;
  for (let volume = 0; volume < 60; volume++) {
    phone.services.playback.setMasterVolume(volume);
    await phone.pass(1 / 60);
  }
  await phone.pass(1);
  expect(phone.storage.writeCount - before).toBe(3);
});

test('storage that cannot be read stops the launch, so nothing is written over', async () => {
  const phone = createPhone();
  phone.storage.readAll = () => Promise.reject(new Error('Locked'));
  await expect(phone.launch()).rejects.toThrow('Locked');
  expect(phone.storage.writeCount).toBe(0);
});
