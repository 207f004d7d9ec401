const ACCENTS = /[\u0300-\u036f]/g;
const WORD_BREAKS = /[\s.,;:!?()"“”/_-]+/;
/** The ending of a plural, after at least three letters. */
const PLURAL = /(...)s$/;

function plainWords(text: string): string[] {
  const plain = text.normalize('NFKD').replace(ACCENTS, '').replace(/['’]/g, '').toLowerCase();
  return plain.split(WORD_BREAKS).filter(Boolean);
}

/**
 * The test for what a person typed. Each word must be somewhere in the name, so "storm" finds
 * Thunderstorm, or begin a word of the description, so "rain" does not find water that drains.
 */
export function searchFor(query: string): (name: string, description?: string) => boolean {
  const terms = plainWords(query).map((word) => word.replace(PLURAL, '$1'));

  return (name, description = '') => {
    const nameWords = plainWords(name);
    const otherWords = plainWords(description);
    return terms.every(
      (term) =>
        nameWords.some((word) => word.includes(term)) ||
        otherWords.some((word) => word.startsWith(term)),
    );
  };
}
