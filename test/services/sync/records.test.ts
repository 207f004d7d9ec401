import { STARTER_MIX } from '@/data/starterMix';
import { bundled } from '@/test/support/records';
import { createWeeklyTiming } from '@/test/support/reminders';
import {
  addMix,
  addUserSound,
  getMix,
  getUserSound,
  launchSyncedPair,
  launchSyncedPhone,
  LINK_FIELDS,
  listFavoriteIds,
  listMixNames,
  setMixSounds,
  waitForSync,
} from '@/test/support/sync';

let cloud, first, second;
beforeEach(async () => ({ cloud, first, second } = await launchSyncedPair()));

const syncBoth = () => waitForSync(first, second);
const listSoundIds = (mix) => mix.layers.map(({ soundRef }) => soundRef.id);

async function addSyncedMix(sounds) {
  const id = addMix(first, 'Evening', sounds);
  await syncBoth();
  return id;
}

describe('a second device', () => {
  test('receives a saved mix with every layer setting', async () => {
    const settings = {
      volume: 35,
      x: -0.6,
      y: 0.25,
      mode: 'spaced',
      spacingMinSec: 7,
      spacingMaxSec: 9,
    };
    first.services.draft.addSound(first.sound('owl'));
    first.services.draft.changeLayer(first.draft().layers[0].id, settings);
    const { id } = first.services.mixes.saveDraftAs('Evening');
    await syncBoth();
    expect(getMix(second, id)).toMatchObject({
      name: 'Evening',
      layers: [{ soundRef: bundled('owl'), ...settings }],
    });
  });

  test('merges its accent with a concurrent theme change', async () => {
    first.services.appearance.setTheme('light');
    second.services.appearance.setAccent('rose');
    await syncBoth();
    for (const { stores } of [first, second]) {
      expect(stores.settings.getState()).toMatchObject({ theme: 'light', accent: 'rose' });
    }
  });

  test('can remove a favorite that it received', async () => {
    first.services.favorites.toggle(bundled('owl'));
    first.services.favorites.toggle(bundled('drizzle'));
    await syncBoth();
    second.services.favorites.toggle(bundled('owl'));
    await syncBoth();
    expect(listFavoriteIds(first)).toEqual(['drizzle']);
  });

  test.each([
    ['deleted', (id) => first.services.mixes.remove(id)],
    ['withdrawn', (id) => setMixSounds(first, id, [addUserSound(first)])],
  ])('removes the reminders and notifications of a %s mix', async (_change, removeMix) => {
    const id = await addSyncedMix();
    await second.services.reminders.saveReminder({ kind: 'mix', id }, createWeeklyTiming([1, 3]));
    expect(second.scheduler.pending.size).toBe(2);
    removeMix(id);
    await syncBoth();
    expect(second.stores.reminders.getState()).toEqual({});
    expect(second.scheduler.pending.size).toBe(0);
  });

  test('gives the same one of two equally named mixes the suffix', async () => {
    const lowerId = addMix(second, 'Evening', ['owl'], {
      id: '00000000-0000-4000-8000-000000000001',
    });
    const higherId = addMix(first, 'EVENING');
    await syncBoth();
    for (const phone of [first, second]) {
      expect([getMix(phone, lowerId).name, getMix(phone, higherId).name]).toEqual([
        'Evening',
        'EVENING 2',
      ]);
    }
  });

  test('does not bring back a deleted starter mix when it is a fresh install', async () => {
    first.services.mixes.remove(STARTER_MIX.id);
    await syncBoth();
    const fresh = await launchSyncedPhone(cloud);
    await waitForSync(first, fresh);
    for (const phone of [first, fresh])
      expect(getMix(phone, STARTER_MIX.id).deletedAt).not.toBeNull();
  });
});

describe('device-only data', () => {
  test.each(['recorded', 'imported'])(
    'check 9: a mix with %s audio is absent on a second device',
    async (origin) => {
      const id = addMix(first, 'Porch', ['drizzle', addUserSound(first, { origin })]);
      await addSyncedMix();
      expect(listMixNames(second)).toEqual(['Evening']);
      expect(JSON.stringify(cloud.writeLog)).not.toContain(id);
    },
  );

  test('a favorite recording does not sync', async () => {
    first.services.favorites.toggle(addUserSound(first));
    first.services.favorites.toggle(bundled('owl'));
    await syncBoth();
    expect(Object.keys(cloud.writeLog.at(-1).favorites)).toEqual(['bundled:owl']);
  });

  test('deleting a mix that never synced publishes no tombstone', async () => {
    const id = addMix(first, 'Porch', [addUserSound(first)]);
    first.services.mixes.remove(id);
    await addSyncedMix();
    expect(JSON.stringify(cloud.writeLog)).not.toContain(id);
  });

  test('adding a recording withdraws a mix from the other device only', async () => {
    setMixSounds(first, await addSyncedMix(), [addUserSound(first)]);
    await syncBoth();
    expect([listMixNames(first), listMixNames(second)]).toEqual([['Evening'], []]);
  });

  test('removing the recording returns the mix to the other device', async () => {
    const id = await addSyncedMix();
    setMixSounds(first, id, [addUserSound(first)]);
    await syncBoth();
    setMixSounds(first, id, ['owl']);
    await syncBoth();
    expect(listSoundIds(getMix(second, id))).toEqual(['owl']);
  });

  test.each([
    ['edit', (id) => second.services.mixes.rename(id, 'Later')],
    ['delete', (id) => second.services.mixes.remove(id)],
  ])('a later remote %s leaves a device-only mix unchanged', async (_change, changeMix) => {
    const id = await addSyncedMix();
    setMixSounds(first, id, [addUserSound(first)]);
    const expected = getMix(first, id);
    await second.pass(5);
    changeMix(id);
    await syncBoth();
    expect(getMix(first, id)).toBe(expected);
  });

  test('a device-only mix keeps its name when a mix with that name arrives', async () => {
    const deviceOnlyId = addMix(second, 'Evening', [addUserSound(second)]);
    const syncedId = await addSyncedMix();
    expect(getMix(second, deviceOnlyId).name).toBe('Evening');
    for (const phone of [first, second]) expect(getMix(phone, syncedId).name).toBe('Evening 2');
  });
});

describe('a link sound', () => {
  let link;
  beforeEach(() => {
    link = addUserSound(first, { ...LINK_FIELDS, trimStartSec: 1.5, trimEndSec: 8 });
  });

  test.each([
    ['mix', () => addMix(first, 'Evening', [link])],
    ['favorite', () => first.services.favorites.toggle(link)],
  ])('arrives with a %s as a missing reference', async (_record, referenceLink) => {
    referenceLink();
    await syncBoth();
    expect(getUserSound(second, link)).toEqual({
      ...getUserSound(first, link),
      localPath: null,
      status: 'missing',
    });
  });

  test('is not requested on another device until the user agrees', async () => {
    const id = await addSyncedMix(['drizzle', link]);
    await second.services.playback.playMix(second.tap(), getMix(second, id));
    await second.pass(1);
    expect([second.openSheets(), second.downloader.requests]).toEqual([['missingLinks'], []]);

    void second.services.own.linkSounds.downloadSound(link.id);
    await second.pass(1);
    expect(second.downloader.requests).toMatchObject([{ url: LINK_FIELDS.sourceUrl }]);
  });

  test('loses its local file when another device deletes it', async () => {
    await addSyncedMix([link]);
    second.services.own.myAudio.deleteSound(link.id);
    await syncBoth();
    expect(await first.audioDirectory.listFiles()).toEqual([]);
  });

  test('does not sync while nothing references it', async () => {
    await addSyncedMix();
    expect(cloud.readContents().links).toEqual({});
  });

  test('keeps its local file when another device renames it', async () => {
    await addSyncedMix([link]);
    second.services.own.myAudio.renameSound(link.id, 'Quay');
    await syncBoth();
    expect(getUserSound(first, link)).toMatchObject({
      name: 'Quay',
      status: 'ready',
      localPath: LINK_FIELDS.localPath,
    });
  });

  test('is removed from a mix that added it concurrently with its deletion', async () => {
    await addSyncedMix([link]);
    first.services.own.myAudio.deleteSound(link.id);
    const id = addMix(second, 'Morning', ['owl', link]);
    await syncBoth();
    for (const phone of [first, second]) expect(listSoundIds(getMix(phone, id))).toEqual(['owl']);
  });

  test('is removed from favorites that added it concurrently with its deletion', async () => {
    await addSyncedMix([link]);
    first.services.own.myAudio.deleteSound(link.id);
    second.services.favorites.toggle(link);
    await syncBoth();
    expect([listFavoriteIds(first), listFavoriteIds(second)]).toEqual([[], []]);
  });
});
