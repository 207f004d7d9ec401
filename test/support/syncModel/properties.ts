import { allLive, live } from '@/rules/stamps';
import { bundled } from '@/test/support/records';
import { launchSyncedPhone, listFavoriteIds, waitForSync } from '@/test/support/sync';

import { isPrivate, PRIVATE_MARKER, UNSAVED_SOUND_ID } from './actions';

/** Mixes that are device-only on some device, or were when deleted. They differ by design. */
function listPrivateMixIds(phones) {
  const mixes = phones.flatMap((phone) => Object.values(phone.stores.mixes.getState()));
  return mixes.filter(isPrivate).map(({ id }) => id);
}

/** The synced data that the user sees on `phone`. */
function getVisibleState(phone, phones) {
  const { theme, accent } = phone.stores.settings.getState();
  const privateIds = listPrivateMixIds(phones);
  const mixes = allLive(phone.stores.mixes.getState())
    .filter(({ id }) => !privateIds.includes(id))
    .map(({ id, name, layers }) => [id, { name, sounds: layers.map(({ soundRef }) => soundRef) }]);
  const privateSoundIds = allLive(phone.stores.userSounds.getState())
    .filter(isPrivate)
    .map(({ id }) => id);
  const favorites = listFavoriteIds(phone).filter((id) => !privateSoundIds.includes(id));
  return { theme, accent, favorites, mixes: Object.fromEntries(mixes) };
}

function expectStateEverywhere(phones, expected) {
  for (const phone of phones) expect(getVisibleState(phone, phones)).toEqual(expected);
}

/** A record is live exactly if it has an edit that is later than every delete. */
function expectLastWriteToWin(phones, storeName, versions) {
  for (const key of new Set(versions.map((version) => version.key))) {
    const own = versions.filter((version) => version.key === key);
    const deletes = own.filter(({ deletedAt }) => deletedAt !== null);
    const isLive = own.some((edit) => deletes.every(({ updatedAt }) => edit.updatedAt > updatedAt));
    const actual = phones.map(({ stores }) => Boolean(live(stores[storeName].getState()[key])));
    expect(actual).toEqual(phones.map(() => isLive));
  }
}

/** Each takes a finished scenario. The last two continue it, so the order matters. */
export const PROPERTIES = {
  'the devices converge'({ phones }) {
    expectStateEverywhere(phones, getVisibleState(phones[0], phones));
  },

  'mix names are unique on every device'({ phones }) {
    for (const { stores } of phones) {
      const names = allLive(stores.mixes.getState()).map(({ name }) => name.toLowerCase());
      expect(names).toEqual([...new Set(names)]);
    }
  },

  'a deleted mix stays deleted unless it was edited later'({ phones, history }) {
    const withdrawnIds = history.mixVersions.filter(isPrivate).map(({ id }) => id);
    const versions = history.mixVersions.filter(({ id }) => !withdrawnIds.includes(id));
    expectLastWriteToWin(phones, 'mixes', versions);
  },

  'a removed favorite stays removed unless it was added later'({ phones, history }) {
    expectLastWriteToWin(phones, 'favorites', history.favoriteVersions);
  },

  'no snapshot contains device-only data'({ cloud, history }) {
    const fields = new Set(cloud.writeLog.flatMap(Object.keys));
    expect(fields).toEqual(new Set(['theme', 'accent', 'favorites', 'mixes', 'links']));
    const text = JSON.stringify(cloud.writeLog);
    const forbidden = [PRIVATE_MARKER, UNSAVED_SOUND_ID, 'localPath', ...history.privateSoundIds];
    expect(forbidden.filter((value) => text.includes(value))).toEqual([]);
  },

  async 'a fresh install receives everything and overwrites nothing'({ cloud, phones }) {
    const expected = getVisibleState(phones[0], phones);
    const allPhones = [...phones, await launchSyncedPhone(cloud)];
    await waitForSync(...allPhones);
    expectStateEverywhere(allPhones, expected);
  },

  async 'an edit made after seeing a record wins, even on the slowest clock'({ phones }) {
    const [slowest] = phones.toSorted((a, b) => a.clock.now() - b.clock.now());
    const { theme, mixes } = getVisibleState(slowest, phones);
    Object.keys(mixes).forEach((id, index) => slowest.services.mixes.rename(id, `zz ${index}`));
    slowest.services.favorites.toggle(bundled('owl'));
    slowest.services.appearance.setTheme(theme === 'dark' ? 'light' : 'dark');
    const expected = getVisibleState(slowest, phones);
    await waitForSync(...phones);
    expectStateEverywhere(phones, expected);
  },
};
