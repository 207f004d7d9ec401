import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_NAME_LENGTH = 40;

export type NameProblem = 'blank' | 'tooLong';

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** A name as it is stored: on one line, with no stray spaces. */
export function tidyName(typed: string): string {
  return typed.normalize().replace(/\s+/g, ' ').trim();
}

/** The first `length` characters, counted as a person sees them. */
export function shortenName(name: string, length = MAX_NAME_LENGTH): string {
  return [...splitGraphemes(name)].slice(0, length).join('').trimEnd();
}

export function nameProblem(typed: string): NameProblem | null {
  const name = tidyName(typed);
  if (!VISIBLE.test(name)) return 'blank';
  return shortenName(name) === name ? null : 'tooLong';
}

/** Uppercases first, so that "ß" and "SS" compare equal. */
export function foldCase(name: string): string {
  return name.toUpperCase().toLowerCase();
}

/** Adds " 2", then " 3", until the name differs from all others in more than case. */
export function uniqueName(name: string, others: string[]): string {
  const taken = new Set(others.map(foldCase));
  let candidate = name;
  for (let count = 2; taken.has(foldCase(candidate)); count++) {
    const suffix = ` ${count}`;
    candidate = shortenName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
