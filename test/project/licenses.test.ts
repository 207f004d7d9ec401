import licenses from '@/assets/licenses.json';
import manifest from '@/package.json';
import { buildLicenseFile } from '@/tools/licenses/licenseFile';

function getLicenseText(name) {
  const { paragraphIndexes } = licenses.entries.find((entry) => entry.name === name);
  return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n');
}

test('assets/licenses.json is what `npm run licenses:render` generates', () => {
  expect(licenses).toEqual(JSON.parse(buildLicenseFile()));
});

test('every production dependency has an entry', () => {
  const names = licenses.entries.map(({ name }) => name);
  expect(Object.keys(manifest.dependencies).filter((name) => !names.includes(name))).toEqual([]);
});

test('FFmpeg is the only component under a GPL-family license', () => {
  const entries = licenses.entries.filter(({ license }) => license.includes('GPL'));
  expect(entries.map(({ name }) => name)).toEqual(['FFmpeg']);
});

test.each([
  ['FFmpeg', 'TERMS AND CONDITIONS FOR COPYING, DISTRIBUTION AND MODIFICATION'],
  ['Vorbis', 'Redistributions in binary form'],
  ['Opus', 'Redistributions in binary form'],
  ['Manrope', 'SIL OPEN FONT LICENSE Version 1.1'],
  ['Material Design Icons', 'Grant of Copyright License'],
  ['react-native-audio-api', 'Permission is hereby granted'],
])('%s includes the text of its license', (name, expected) => {
  expect(getLicenseText(name)).toContain(expected);
});
