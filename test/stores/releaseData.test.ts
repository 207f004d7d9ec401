import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceTallies } from '@/platform/deviceTallies';
import { decodeSnapshot } from '@/rules/sync/decode';
import { buildSnapshot } from '@/rules/sync/outgoing';
import { openArchive } from '@/stores/archive/archive';
import { createStores } from '@/stores/createStores';
import firstRelease from '@/test/fixtures/releases/1.0.0.json';
import { createTestClock } from '@/test/standIns/clock';
import { createTestStorage } from '@/test/standIns/storage';
import { createPhone } from '@/test/support/phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** What each release stored, oldest first. Never edit a fixture: add one, and migrate the others. */
const RELEASES = [['1.0.0', firstRelease]];

function serializeStorage({ storage }) {
  return Object.entries(storage).map(([key, envelope]) => [key, JSON.stringify(envelope)]);
}

/** Returns `{ kind, id, data }` for each archive record. A singleton record has no `id`. */
function listRecords({ storage }) {
  return Object.entries(storage).flatMap(([key, { data }]) => {
    const [prefix, kind, id] = key.split('/');
    return prefix === 'tinroof' ? { kind, id, data } : [];
  });
}

/** Returns the state of every persisted store, by record kind. */
async function loadPersistedState(fixture) {
  const archive = await openArchive(
    createTestStorage(serializeStorage(fixture)),
    createTestClock(),
  );
  const spies = [jest.spyOn(archive, 'single'), jest.spyOn(archive, 'collection')];
  createStores(archive, String);
  const entries = spies.flatMap(({ mock }) =>
    mock.calls.map(([kind], index) => [kind, mock.results[index].value.getState()]),
  );
  return Object.fromEntries(entries);
}

function launchWithFixture(fixture) {
  const phone = createPhone({ storage: createTestStorage(serializeStorage(fixture)) });
  for (const fileName of fixture.audioFiles)
    phone.audioDirectory.writeFile(fileName, new Uint8Array(1));
  phone.scheduler.permission = 'granted';
  return phone.launch();
}

test('the latest fixture has a sample of every kind of persisted record', async () => {
  const [, fixture] = RELEASES.at(-1);
  const expected = Object.keys(await loadPersistedState(fixture));
  expect(new Set(listRecords(fixture).map(({ kind }) => kind))).toEqual(new Set(expected));
});

describe.each(RELEASES)('the data of release %s', (_version, fixture) => {
  test('loads with every field of every record', async () => {
    const state = await loadPersistedState(fixture);
    const expected = listRecords(fixture);
    const actual = expected.map(({ kind, id }) => ({
      kind,
      id,
      data: id ? state[kind][id] : state[kind],
    }));
    expect(actual).toMatchObject(expected);
  });

  test('keeps its audio files at launch', async () => {
    const phone = await launchWithFixture(fixture);
    expect(await phone.audioDirectory.listFiles()).toEqual(fixture.audioFiles);
  });

  test('has its enabled reminders scheduled at launch', async () => {
    const phone = await launchWithFixture(fixture);
    const expected = listRecords(fixture).flatMap(({ data }) => data.scheduledIds ?? []);
    expect(await phone.scheduler.getPendingIds()).toEqual(expected);
  });

  test('keeps its usage counts', async () => {
    await AsyncStorage.multiSet(serializeStorage(fixture));
    expect(await createDeviceTallies().counts()).toEqual(fixture.storage['tinroof-usage'].data);
  });

  test('has a cloud snapshot that decodes to exactly its sync-eligible records', async () => {
    const { snapshot } = decodeSnapshot(JSON.stringify(fixture.cloudSnapshot));
    const state = await loadPersistedState(fixture);
    expect(snapshot).toEqual(buildSnapshot({ ...state, ...state.sync }, snapshot));
    expect(Object.keys(snapshot.links)).toHaveLength(fixture.cloudSnapshot.links.length);
  });
});
