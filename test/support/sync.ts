import { allLive, markEdited } from '@/rules/stamps';
import { encodeSnapshot } from '@/rules/sync/encode';
import { EMPTY_SNAPSHOT } from '@/rules/sync/merge';
import { createTestCloud } from '@/test/standIns/syncStore';

import { launchPhone } from './phone';
import { aLayer, aMix, aUserSound } from './records';

export const LINK_FIELDS = {
  name: 'Harbor',
  origin: 'link',
  sourceUrl: 'https://sounds.example/harbor.mp3',
  localPath: 'harbor-file.mp3',
};

/** Advances every phone's clock until none has a timer due within the next step. */
export async function waitForSync(...phones) {
  const hasDueTimer = ({ clock }) => [...clock.timers].some(({ at }) => at <= clock.now() + 500);
  for (let roundCount = 0; roundCount < 20; roundCount++) {
    for (const phone of phones) await phone.pass(0.5);
    if (!phones.some(hasDueTimer)) return;
  }
  throw new Error('Sync did not become idle within 20 rounds');
}

export async function launchSyncedPhone(cloud, overrides = {}) {
  const phone = await launchPhone({ syncStore: cloud.connectDevice(), ...overrides });
  phone.stores.sheets.getState().close('syncOffer');
  phone.services.sync.setEnabled(true);
  await waitForSync(phone);
  return phone;
}

/** Two app instances that share one cloud, with sync enabled. */
export async function launchSyncedPair() {
  const cloud = createTestCloud();
  return { cloud, first: await launchSyncedPhone(cloud), second: await launchSyncedPhone(cloud) };
}

/** `sounds` are `SoundRef`s or bundled ids. Returns the mix's id. */
export function addMix(phone, name, sounds = ['drizzle'], fields = {}) {
  const layers = sounds.map((sound) => aLayer(sound));
  const mix = aMix(name, layers, { id: phone.chance.uuid(), ...fields });
  phone.stores.mixes.setState({ [mix.id]: markEdited(mix, phone.clock.now()) });
  return mix.id;
}

export function setMixSounds(phone, id, sounds) {
  const mix = { ...getMix(phone, id), layers: sounds.map((sound) => aLayer(sound)) };
  phone.stores.mixes.setState({ [id]: markEdited(mix, phone.clock.now()) });
}

/** Adds a recording unless `fields` says otherwise. Returns its `SoundRef`. */
export function addUserSound(phone, fields = {}) {
  const sound = aUserSound({ id: phone.chance.uuid(), ...fields });
  phone.audioDirectory.writeFile(sound.localPath, new Uint8Array(1));
  phone.stores.userSounds.setState({ [sound.id]: sound });
  return { kind: 'user', id: sound.id };
}

export const getMix = (phone, id) => phone.stores.mixes.getState()[id];
export const getUserSound = (phone, { id }) => phone.stores.userSounds.getState()[id];
export const getSyncStatus = (phone) => phone.stores.syncProgress.getState().status;

/** Sorted, and without the starter mix. */
export function listMixNames(phone) {
  const mixes = allLive(phone.stores.mixes.getState()).filter((mix) => !mix.isStarter);
  return mixes.map((mix) => mix.name).sort();
}

export function listFavoriteIds(phone) {
  return allLive(phone.stores.favorites.getState())
    .map(({ soundRef }) => soundRef.id)
    .sort();
}

/** Another installation's stored snapshot, with one empty mix for each of `names`. */
export function createSnapshotText(names, writtenAt = Date.now()) {
  const mixes = names.map((name) => aMix(name, [])).map((mix) => [mix.id, mix]);
  return encodeSnapshot({ ...EMPTY_SNAPSHOT, mixes: Object.fromEntries(mixes) }, writtenAt);
}
