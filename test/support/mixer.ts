import { STARTER_MIX } from '@/data/starterMix';
import { draftOfMix } from '@/rules/drafts';

import { aUserSound } from './records';

export const STARTER_SOUND_IDS = ['rain-on-tin', 'rolling-thunder', 'campfire', 'crickets'];

export const getSoundIds = ({ layers }) => layers.map(({ soundRef }) => soundRef.id);

export const openStarterMix = (phone) => phone.services.draft.replace(draftOfMix(STARTER_MIX));

export const playStarterMix = (phone) => phone.services.playback.playMix(phone.tap(), STARTER_MIX);

export function addSounds(phone, ...soundIds) {
  for (const soundId of soundIds) phone.services.draft.addSound(phone.sound(soundId));
}

/** Stores a user sound with `fields`, and tries to add it to the draft. */
export function addUserSound(phone, fields = {}) {
  const record = aUserSound(fields);
  phone.stores.userSounds.setState({ [record.id]: record });
  return phone.services.draft.addSound(phone.stores.library.getState().get(`user:${record.id}`));
}
