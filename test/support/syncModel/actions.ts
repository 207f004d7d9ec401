import { soundKey } from '@/rules/soundKey';
import { allLive } from '@/rules/stamps';
import { bundled } from '@/test/support/records';
import { createWeeklyTiming } from '@/test/support/reminders';
import { addMix, addUserSound, getMix, LINK_FIELDS, setMixSounds } from '@/test/support/sync';
import { ACCENTS, THEMES } from '@/types/settings';

/** Marks every name and path that must stay on its device. */
export const PRIVATE_MARKER = 'Private';
/** A bundled sound that only drafts and reminders use. */
export const UNSAVED_SOUND_ID = 'brown-noise';

const NAMES = ['Evening', 'evening', 'Evening 2', 'x'.repeat(40)];
const SOUNDS = ['drizzle', 'owl', 'river'].map(bundled);

export const isPrivate = ({ name }) => name.includes(PRIVATE_MARKER);

function listLinks(phone) {
  return allLive(phone.stores.userSounds.getState()).filter(({ origin }) => origin === 'link');
}

function pickSound({ phone, pickItem }) {
  return pickItem([...listLinks(phone).map(({ id }) => ({ kind: 'user', id })), ...SOUNDS]);
}

function addPrivateSound({ phone, pickItem, history }) {
  const origin = pickItem(['recorded', 'imported']);
  const soundRef = addUserSound(phone, { origin, name: PRIVATE_MARKER, localPath: PRIVATE_MARKER });
  history.privateSoundIds.push(soundRef.id);
  return soundRef;
}

/** Wraps an action that needs a live mix, and logs the version that it writes. */
const createMixAction = (changeMix) => (context) => {
  const { phone, pickItem, history } = context;
  const mix = pickItem(allLive(phone.stores.mixes.getState()));
  if (!mix) return;
  changeMix(mix, context);
  history.mixVersions.push({ key: mix.id, ...getMix(phone, mix.id) });
};

export const ACTIONS = {
  createMix(context) {
    const { phone, pickItem, history } = context;
    const id = addMix(phone, 'New', [pickSound(context)]);
    history.mixVersions.push({ key: id, ...phone.services.mixes.rename(id, pickItem(NAMES)) });
  },
  renameMix: createMixAction((mix, { phone, pickItem }) =>
    phone.services.mixes.rename(mix.id, isPrivate(mix) ? PRIVATE_MARKER : pickItem(NAMES)),
  ),
  replaceLayers: createMixAction((mix, context) => {
    setMixSounds(context.phone, mix.id, [pickSound(context)]);
    if (isPrivate(mix)) context.phone.services.mixes.rename(mix.id, 'Returned');
  }),
  addPrivateLayer: createMixAction((mix, context) => {
    setMixSounds(context.phone, mix.id, ['drizzle', addPrivateSound(context)]);
    context.phone.services.mixes.rename(mix.id, PRIVATE_MARKER);
  }),
  deleteMix: createMixAction((mix, { phone }) => phone.services.mixes.remove(mix.id)),

  toggleFavorite({ phone, pickItem, history }) {
    const soundRef = pickItem(SOUNDS.slice(0, 2));
    phone.services.favorites.toggle(soundRef);
    const key = soundKey(soundRef);
    history.favoriteVersions.push({ key, ...phone.stores.favorites.getState()[key] });
  },
  favoritePrivateSound: (context) =>
    context.phone.services.favorites.toggle(addPrivateSound(context)),
  addFavoriteLink({ phone }) {
    const link = addUserSound(phone, { ...LINK_FIELDS, localPath: PRIVATE_MARKER });
    phone.services.favorites.toggle(link);
  },
  deleteLink({ phone, pickItem, history }) {
    const previousMixes = phone.stores.mixes.getState();
    const link = pickItem(listLinks(phone));
    if (link) phone.services.own.myAudio.deleteSound(link.id);
    // Deleting a sound also edits the mixes that use it on this device.
    for (const [key, mix] of Object.entries(phone.stores.mixes.getState())) {
      if (mix !== previousMixes[key]) history.mixVersions.push({ key, ...mix });
    }
  },
  setTheme: ({ phone, pickItem }) => phone.services.appearance.setTheme(pickItem(THEMES)),
  setAccent: ({ phone, pickItem }) => phone.services.appearance.setAccent(pickItem(ACCENTS)),

  async playWithTimer({ phone }) {
    await phone.play(UNSAVED_SOUND_ID);
    phone.services.sleepTimer.set({ mode: 'duration', minutes: 30, time: { hour: 7, minute: 0 } });
  },
  addReminder: ({ phone }) =>
    phone.services.reminders.saveReminder(
      bundled(UNSAVED_SOUND_ID),
      createWeeklyTiming([1], '07:00'),
    ),

  delayCloud({ phone }) {
    phone.syncStore.isDelayed = true;
  },
  failCloud({ phone, pickItem }) {
    phone.syncStore[pickItem(['isFailing', 'isFull'])] = true;
  },
  restoreCloud({ phone }) {
    Object.assign(phone.syncStore, { isFailing: false, isFull: false });
    phone.syncStore.endDelay();
    phone.device.foreground();
  },
  relaunchApp: ({ phone }) => phone.relaunch(),
};
