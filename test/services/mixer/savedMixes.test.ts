import { STARTER_MIX } from '@/data/starterMix';
import { allLive } from '@/rules/stamps';
import {
  addSounds,
  addUserSound,
  getSoundIds,
  openStarterMix,
  playStarterMix,
  STARTER_SOUND_IDS,
} from '@/test/support/mixer';
import { launchPhone } from '@/test/support/phone';
import { aLayer } from '@/test/support/records';
import { saveReminder } from '@/test/support/reminders';

const LITERAL_NAMES = [
  '🌧️ Rain 👨‍👩‍👧',
  'ערב שקט',
  'مطر الليل',
  '<b>Tin</b> & "Co"',
  '{{name}} $t(common.save) $&',
];
let phone;

const getMixes = () => allLive(phone.stores.mixes.getState());
const getMixNames = () => getMixes().map(({ name }) => name);
const getAudioSources = () => [...phone.audioOutput.stages].flatMap(({ sources }) => [...sources]);

beforeEach(async () => {
  phone = await launchPhone();
  openStarterMix(phone);
});

test('Save overwrites the mix that the draft was opened from', async () => {
  addSounds(phone, 'owl');
  phone.services.mixes.saveDraft();
  await phone.relaunch();
  expect(getMixes().map(getSoundIds)).toEqual([[...STARTER_SOUND_IDS, 'owl']]);
});

test('Save as leaves the original mix unchanged', () => {
  addSounds(phone, 'owl');
  phone.services.mixes.saveDraftAs('Evening');
  expect(getMixes().map(getSoundIds)).toEqual([STARTER_SOUND_IDS, [...STARTER_SOUND_IDS, 'owl']]);
});

test('Save as makes the new mix the draft', () => {
  addSounds(phone, 'owl');
  const { id } = phone.services.mixes.saveDraftAs('Evening');
  expect(phone.draft()).toMatchObject({ mixId: id, name: 'Evening', isEdited: false });
});

test('Duplicate copies the layers under the next free name', () => {
  phone.services.mixes.duplicate(STARTER_MIX.id);
  expect(phone.services.mixes.duplicate(STARTER_MIX.id)).toMatchObject({
    name: 'Porch at Dusk 3',
    layers: STARTER_MIX.layers,
    isStarter: false,
  });
});

test('Rename updates the name of an edited draft, and keeps its edits', () => {
  addSounds(phone, 'owl');
  phone.services.mixes.rename(STARTER_MIX.id, 'Veranda');
  expect(phone.draft()).toMatchObject({ name: 'Veranda', isEdited: true, layers: { length: 5 } });
});

describe('names', () => {
  test.each(['   ', 'x'.repeat(41)])('%j is rejected', (name) => {
    expect(phone.services.mixes.saveDraftAs(name)).toBeNull();
    expect(getMixNames()).toEqual(['Porch at Dusk']);
  });

  test('a name that differs from another only in case gets a suffix', () => {
    expect(phone.services.mixes.saveDraftAs(' porch at DUSK ').name).toBe('porch at DUSK 2');
  });

  test('a rename that only changes case gets no suffix', () => {
    expect(phone.services.mixes.rename(STARTER_MIX.id, 'PORCH AT DUSK').name).toBe('PORCH AT DUSK');
  });

  test.each(LITERAL_NAMES)('%s is stored verbatim', async (name) => {
    phone.services.mixes.rename(STARTER_MIX.id, name);
    await phone.relaunch();
    expect(getMixNames()).toEqual([name]);
  });

  test.each(LITERAL_NAMES)('%s appears verbatim in a notification', async (name) => {
    const { id } = phone.services.mixes.saveDraftAs(name);
    await saveReminder(phone, { kind: 'mix', id });
    const [{ title }] = phone.scheduler.pending.values();
    expect(title).toContain(name);
  });
});

describe('Delete', () => {
  test('is permanent for the starter mix', async () => {
    phone.services.mixes.remove(STARTER_MIX.id);
    await phone.relaunch();
    expect(getMixes()).toEqual([]);
  });

  test('of the playing mix restarts none of its audio sources', async () => {
    await playStarterMix(phone);
    await phone.pass(10);
    const initialSources = getAudioSources();
    phone.services.mixes.remove(STARTER_MIX.id);
    expect(await phone.heard()).toEqual(STARTER_SOUND_IDS.toSorted());
    expect(getAudioSources().filter((source) => !initialSources.includes(source))).toEqual([]);
  });

  test('keeps the open mix as an unsaved draft', () => {
    phone.services.mixes.remove(STARTER_MIX.id);
    expect(phone.draft()).toMatchObject({
      mixId: null,
      isEdited: true,
      layers: STARTER_MIX.layers,
    });
  });

  test('of a mix that is still loading leaves an unsaved draft', async () => {
    const loading = phone.services.playback.playMix(phone.tap(), STARTER_MIX);
    phone.services.mixes.remove(STARTER_MIX.id);
    await loading;
    expect(phone.draft()).toMatchObject({ mixId: null, isEdited: true });
  });

  test('makes a later rename fail instead of restoring the mix', () => {
    phone.services.mixes.remove(STARTER_MIX.id);
    expect(phone.services.mixes.rename(STARTER_MIX.id, 'Veranda')).toBeNull();
  });
});

describe('when sync changes the layers of the open mix', () => {
  const applyRemoteChange = () =>
    phone.stores.mixes.setState({
      [STARTER_MIX.id]: { ...STARTER_MIX, layers: [aLayer('brook')] },
    });

  test('a paused, unedited draft follows', () => {
    applyRemoteChange();
    expect(getSoundIds(phone.draft())).toEqual(['brook']);
  });

  test('an edited draft keeps its layers', () => {
    addSounds(phone, 'owl');
    applyRemoteChange();
    expect(getSoundIds(phone.draft())).toEqual([...STARTER_SOUND_IDS, 'owl']);
  });

  test('playback does not change', async () => {
    await playStarterMix(phone);
    applyRemoteChange();
    expect(await phone.heard()).toEqual(STARTER_SOUND_IDS.toSorted());
  });
});

describe('isSyncLostOnSave', () => {
  test.each([
    [true, 'recorded', true],
    [true, 'imported', true],
    [true, 'link', false],
    [false, 'recorded', false],
  ])('with syncEnabled %s and a new %s layer is %s', (syncEnabled, origin, expected) => {
    phone.stores.settings.setState({ syncEnabled });
    addUserSound(phone, { origin });
    expect(phone.services.mixes.isSyncLostOnSave()).toBe(expected);
  });

  test('is false for a mix that is already device-only', () => {
    phone.stores.settings.setState({ syncEnabled: true });
    addUserSound(phone);
    phone.services.mixes.saveDraft();
    addSounds(phone, 'owl');
    expect(phone.services.mixes.isSyncLostOnSave()).toBe(false);
  });
});
