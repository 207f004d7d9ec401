import { createI18n } from '@/i18n';
import { searchSounds } from '@/services/library/sections';
import { launchPhone } from '@/test/support/phone';

const { t } = createI18n();

async function findNames(query) {
  const { stores } = await launchPhone();
  return searchSounds([...stores.library.getState().values()], query, t).map(({ name }) => name);
}

test.each([
  ['metal', 'Rain on Tin'],
  ['sea', 'Ocean Surf'],
  ['insect', 'Katydids'],
  ['insects', 'Cicadas'],
])('the physical word %j finds %s', async (query, expectedName) => {
  expect(await findNames(query)).toContain(expectedName);
});

test('a kind finds all of its sounds', async () => {
  expect(await findNames('fans')).toEqual(
    expect.arrayContaining(['Box Fan', 'Window Unit', 'Extractor Hood', 'Air Purifier']),
  );
});

test.each(['DRIZZLE', '  drizzle ', 'drízzlé', 'drizz'])('%j finds only Drizzle', async (query) => {
  expect(await findNames(query)).toEqual(['Drizzle']);
});

test('every word must match, in any order', async () => {
  expect(await findNames('glass   rain')).toEqual(['Rain on Glass']);
});

test('regular expression syntax is plain text', async () => {
  expect(await findNames('[a-z]*')).toEqual([]);
});
