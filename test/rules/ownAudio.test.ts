import fc from 'fast-check';

import { detectFormat } from '@/rules/own/format';
import { computePeaks } from '@/rules/own/samples';
import { suggestName } from '@/rules/own/suggestName';
import { clampTrim, createFullTrim, moveTrimEdge } from '@/rules/own/trim';
import { getUrlFileName, normalizeUrl } from '@/rules/own/url';

test.each([
  ['  audio.example/rain.mp3\n', 'https://audio.example/rain.mp3'],
  ['audio.example:8080/rain.mp3', 'https://audio.example:8080/rain.mp3'],
  ['HTTP://Audio.Example/Porch Rain.mp3', 'http://audio.example/Porch%20Rain.mp3'],
  ['\u200b<https://audio.example/rain.mp3>', 'https://audio.example/rain.mp3'],
  ['“audio.example/rain.mp3”', 'https://audio.example/rain.mp3'],
])('normalizeUrl(%j) returns %s', (input, expected) => {
  expect(normalizeUrl(input)).toBe(expected);
});

test.each([
  ['', 'invalidUrl'],
  ['soft rain', 'invalidUrl'],
  ['ftp://audio.example/rain.mp3', 'invalidUrl'],
  ['https://user:password@audio.example/rain.mp3', 'credentialsInUrl'],
])('normalizeUrl(%j) throws %s', (input, expectedCode) => {
  expect(() => normalizeUrl(input)).toThrow(expectedCode);
});

test('getUrlFileName keeps an invalid percent-encoding', () => {
  expect(getUrlFileName('https://audio.example/100%rain.mp3')).toBe('100%rain.mp3');
});

test.each([
  ['Porch Rain (2).MP3', 'Porch Rain (2)'],
  ['rain_on__tin.wav', 'rain on tin'],
  ['Take 1.5', 'Take 1.5'],
  [`${'🌧️'.repeat(50)}.m4a`, '🌧️'.repeat(40)],
  ['.mp3', null],
])('suggestName(%j) returns %j', (fileName, expected) => {
  expect(suggestName(fileName)).toBe(expected);
});

test.each([
  ['a HEIC photo', '\0\0\0\x18ftypheic'],
  ['a JPEG photo', '\xff\xd8\xff\xe0'],
  ['UTF-16 text', '\xff\xfeH\0i\0'],
])('detectFormat rejects %s as not audio', (_kind, signature) => {
  expect(() => detectFormat(Buffer.from(signature, 'latin1'))).toThrow('notAudio');
});

test('computePeaks normalizes to the loudest interval of any channel', () => {
  expect(computePeaks([Float32Array.of(0, -0.25, 0), Float32Array.of(0, 0, 0.5)], 3)).toEqual([
    0, 0.5, 1,
  ]);
});

test('any sequence of handle moves leaves a loopable trim within the file', () => {
  const durations = fc.integer({ min: 200, max: 200_000 }).map((ms) => ms / 1000);
  const edges = fc.constantFrom('trimStartSec', 'trimEndSec');
  const moveLists = fc.array(fc.tuple(edges, fc.integer({ min: -10, max: 110 })));

  const property = fc.property(durations, moveLists, (durationSec, moves) => {
    let trim = createFullTrim(durationSec);
    for (const [edge, percent] of moves) {
      trim = clampTrim(
        moveTrimEdge(trim, edge, (durationSec * percent) / 100, durationSec),
        durationSec,
      );
    }
    expect(trim.trimStartSec).toBeGreaterThanOrEqual(0);
    expect(trim.trimEndSec).toBeLessThanOrEqual(durationSec);
    expect(trim.trimEndSec - trim.trimStartSec).toBeGreaterThan(Math.min(0.5, durationSec) - 1e-9);
  });
  fc.assert(property, { seed: 6 });
});
