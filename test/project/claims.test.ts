import { readdirSync, readFileSync } from 'node:fs';

import { en } from '@/locales/en';

const CLAIM =
  /\b(a?sleep|insomnia|focus|concentrat|productiv|calm|relax|sooth|stress|anxi|health|heal(s|ing)?\b|therap|medic|meditat|mindful|wellness|well-?being|tinnitus|restful|unwind|tranquil|peaceful|drift off|nap\b)/i;

/** The timer's name is the one place where the word may stand. */
const makesClaim = (text) => CLAIM.test(text.replace(/sleep timer/gi, ''));

const textsIn = (node) =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(textsIn);
const quotedIn = (file) => readFileSync(file, 'utf8').match(/'[^'\n]* [^'\n]*'/g) ?? [];

test('no shipped text claims anything about sleep, focus, calm or health', () => {
  const configFiles = [
    'app.config.ts',
    ...readdirSync('plugins')
      .filter((name) => /\.[jt]s$/.test(name))
      .map((name) => `plugins/${name}`),
  ];
  const texts = [...textsIn(en), ...configFiles.flatMap(quotedIn)];
  expect(texts.length).toBeGreaterThan(200);
  expect(texts.filter(makesClaim)).toEqual([]);
});

test.each(['Fall asleep faster', 'Deep focus', 'A soothing hum', 'Eases tinnitus'])(
  '%j is a claim',
  (text) => {
    expect(makesClaim(text)).toBe(true);
  },
);
