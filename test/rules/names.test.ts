import fc from 'fast-check';

import { nameProblem, tidyName, uniqueName } from '@/rules/names';
import { assertProperty } from '@/test/support/mixProperties';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const graphemeArbitrary = fc.constantFrom(
  'a',
  'A',
  '2',
  'ß',
  'e\u0301',
  'ש',
  'م',
  '雨',
  '<',
  '&',
  '🇳🇴',
  '👍🏽',
  FAMILY_EMOJI,
);
const createNameArbitrary = (minLength, maxLength) =>
  fc.string({ unit: graphemeArbitrary, minLength, maxLength, size: 'max' });
const validNameArbitrary = createNameArbitrary(1, 40).map(tidyName);
const paddingArbitrary = fc.string({ unit: fc.constantFrom(' ', '\t', '\n', '\u00a0', '\u3000') });

describe('validation', () => {
  test('accepts 1 to 40 graphemes, ignoring surrounding whitespace', () => {
    assertProperty(createNameArbitrary(1, 40), paddingArbitrary, (name, padding) => {
      expect(nameProblem(padding + name + padding)).toBeNull();
    });
  });

  test('rejects 41 or more graphemes', () => {
    assertProperty(createNameArbitrary(41, 44), (name) => {
      expect(nameProblem(name)).toBe('tooLong');
    });
  });

  test.each(['', '   ', '\n\t', '\u200b', '\u200f \u2060', '\u3164', '\0'])(
    'rejects the invisible name %j',
    (name) => expect(nameProblem(name)).toBe('blank'),
  );
});

describe('tidyName', () => {
  test('is idempotent', () => {
    assertProperty(fc.string({ unit: 'binary' }), (text) => {
      expect(tidyName(tidyName(text))).toBe(tidyName(text));
    });
  });

  test('collapses pasted line breaks and repeated spaces', () => {
    expect(tidyName(' Low \r\n  Tide\n')).toBe('Low Tide');
  });

  test('composes accents', () => {
    expect(tidyName('Cafe\u0301')).toBe('Caf\u00e9');
  });
});

describe('uniqueName', () => {
  test.each([
    ['Evening', ['Morning'], 'Evening'],
    ['Evening', ['Evening'], 'Evening 2'],
    ['evening', ['EVENING', 'Evening 2'], 'evening 3'],
    ['Straße', ['STRASSE'], 'Straße 2'],
    ['x'.repeat(40), ['X'.repeat(40)], `${'x'.repeat(38)} 2`],
  ])('%j among %j is %j', (name, otherNames, expected) => {
    expect(uniqueName(name, otherNames)).toBe(expected);
  });

  test('truncates between graphemes to fit the suffix', () => {
    const name = FAMILY_EMOJI.repeat(40);
    expect(uniqueName(name, [name])).toBe(`${FAMILY_EMOJI.repeat(38)} 2`);
  });

  test('gives a distinct valid name for each repeated save', () => {
    assertProperty(validNameArbitrary, (name) => {
      const names = [];
      while (names.length < 12) names.push(uniqueName(name, names));
      expect(new Set(names).size).toBe(12);
      expect(names.filter(nameProblem)).toEqual([]);
    });
  });
});
