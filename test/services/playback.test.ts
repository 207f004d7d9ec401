import { STARTER_MIX } from '@/data/starterMix';
import { EMPTY_DRAFT } from '@/rules/drafts';
import { launchPhone } from '@/test/support/phone';
import { aLayer, aMix, bundled } from '@/test/support/records';
import { muteWarnings } from '@/test/support/muteWarnings';

beforeAll(muteWarnings);

const STARTER_SOUNDS = ['campfire', 'crickets', 'rain-on-tin', 'rolling-thunder'];

const failWhen = (phone, pattern) => {
  phone.audioOutput.beforeDecode = async ({ assetPath }) => {
    if (pattern.test(assetPath)) throw new Error('Unreadable');
  };
};

test('a fresh install has 48 sounds, 16 of them free, and a starter mix that plays', async () => {
  const phone = await launchPhone();
  const sounds = [...phone.stores.library.getState().values()];
  expect(sounds).toHaveLength(48);
  expect(sounds.filter(({ availability }) => availability === 'ready')).toHaveLength(16);

  await phone.services.playback.playMix(phone.tap(), phone.stores.mixes.getState()[STARTER_MIX.id]);
  expect(await phone.heard()).toEqual(STARTER_SOUNDS);
});

test('a tap on another sound replaces the first', async () => {
  const phone = await launchPhone();
  await phone.play('drizzle');
  await phone.play('owl');
  expect(await phone.heard()).toEqual(['owl']);
  expect(phone.draft().layers).toMatchObject([{ soundRef: bundled('owl'), mode: 'continuous' }]);
});

test('a locked sound, or a mix with one, opens Unlock and plays nothing', async () => {
  const phone = await launchPhone();
  await phone.play('river');
  await phone.services.playback.playMix(
    phone.tap(),
    aMix('Bank', [aLayer('brook'), aLayer('river')]),
  );
  expect(phone.openSheets()).toEqual(['unlock']);
  expect(await phone.heard()).toEqual([]);
});

test('restoring a displaced draft that has a locked layer pauses playback', async () => {
  const phone = await launchPhone();
  const layers = [aLayer('brook'), aLayer('river')];
  phone.services.draft.replace({ ...EMPTY_DRAFT, layers, isEdited: true });
  await phone.play('drizzle');
  phone.services.draft.restoreDisplaced();
  expect(await phone.heard()).toEqual([]);
});

test('while paused there is no open output and no timer', async () => {
  const phone = await launchPhone();
  await phone.play('drizzle');
  phone.services.playback.pause();
  await phone.pass(1);
  expect([phone.audioOutput.stages.size, phone.clock.timers.size]).toEqual([0, 0]);
});

test('a pause closes the output even with timers stopped', async () => {
  const phone = await launchPhone();
  await phone.play('drizzle');
  phone.clock.areTimersStopped = true;
  phone.audioSession.emit('remotePause');
  await phone.pass(1);
  expect(phone.audioOutput.stages.size).toBe(0);
});

test('a finger landing loads the sound once, and opens no output', async () => {
  const phone = await launchPhone();
  const decoded = [];
  phone.audioOutput.beforeDecode = async ({ assetPath }) => void decoded.push(assetPath);
  phone.services.playback.warm(bundled('white-noise'));
  await phone.pass(1);
  expect([decoded, phone.audioOutput.stages.size]).toEqual([['white-noise/opening.ogg'], 0]);

  await phone.play('white-noise');
  await phone.pass(1);
  expect(decoded).toEqual(['white-noise/opening.ogg', 'white-noise/bed.ogg']);
});

test('a sound that cannot be read says so, and what was playing goes on', async () => {
  const phone = await launchPhone();
  await phone.play('drizzle');
  failWhen(phone, /brook/);
  await phone.play('brook');
  expect(phone.message().text).toMatch(/^Brook could not be read/);
  expect(await phone.heard()).toEqual(['drizzle']);
});

test('a mix plays on without a layer that cannot be read', async () => {
  const phone = await launchPhone();
  failWhen(phone, /campfire/);
  await phone.services.playback.playMix(phone.tap(), STARTER_MIX);
  expect(await phone.heard()).toEqual(STARTER_SOUNDS.slice(1));
  expect(phone.message().text).toMatch(/^Campfire could not be read/);
});

describe('after one layer of a playing mix has failed', () => {
  const mix = aMix('Bank', [aLayer('brook'), aLayer('campfire')]);
  let phone;
  beforeEach(async () => {
    phone = await launchPhone();
    failWhen(phone, /campfire/);
    await phone.services.playback.playMix(phone.tap(), mix);
    await phone.pass(1);
  });

  test('removing the only audible layer shows paused', () => {
    phone.services.draft.removeLayer(mix.layers[0].id);
    expect(phone.stores.playback.getState()).toMatchObject({
      sounding: null,
      pauseReason: 'unplayable',
    });
  });

  test('a tap on the failed sound loads it again', async () => {
    phone.audioOutput.beforeDecode = async () => {};
    await phone.play('campfire');
    expect(await phone.heard()).toEqual(['campfire']);
  });
});

test('it shows paused if the only sound fails after its opening', async () => {
  const phone = await launchPhone();
  failWhen(phone, /bed/);
  await phone.play('white-noise');
  expect(await phone.heard()).toEqual([]);
  expect(phone.stores.playback.getState()).toMatchObject({
    sounding: null,
    pauseReason: 'unplayable',
  });
});

test('it stays paused, and says why, if the system refuses the audio', async () => {
  const phone = await launchPhone();
  phone.audioSession.isRefusing = true;
  await phone.play('drizzle');
  expect(await phone.heard()).toEqual([]);
  expect(phone.stores.playback.getState()).toMatchObject({ sounding: null, starting: null });
  expect(phone.message().text).toMatch(/in use/);
});

test('the lock screen follows the source and the pause', async () => {
  const phone = await launchPhone();
  await phone.play('campfire');
  expect(phone.audioSession.card).toEqual({
    title: 'Campfire',
    subtitle: 'Fire',
    kind: 'fire',
    isPlaying: true,
  });
  await phone.services.playback.playMix(phone.tap(), STARTER_MIX);
  phone.services.playback.pause();
  await phone.pass(1);
  expect(phone.audioSession.card).toMatchObject({
    title: 'Porch at Dusk',
    kind: 'rain',
    isPlaying: false,
  });
});
