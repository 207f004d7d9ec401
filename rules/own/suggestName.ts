import { nameProblem, shortenName, tidyName } from '../names';

const EXTENSION = /\.[a-z][a-z\d]{1,3}$/i;

/** Derives a sound's name from `fileName`. Returns null if no visible character remains. */
export function suggestName(fileName: string): string | null {
  const name = shortenName(tidyName(fileName.replace(EXTENSION, '').replaceAll('_', ' ')));
  return nameProblem(name) ? null : name;
}
