import { listEmbeddedNotices } from './embedded';
import { listPackageNotices } from './packages';

/** Also unwraps hard-wrapped lines and removes ASCII separators. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=*]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** One item per line, for readable diffs. */
function serializeArray(items: unknown[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}

/** Returns the contents of assets/licenses.json, in which identical paragraphs are stored once. */
export function buildLicenseFile(): string {
  const notices = [...listEmbeddedNotices(), ...listPackageNotices()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en', { ignorePunctuation: true }),
  );
  const paragraphs = [...new Set(notices.flatMap(({ text }) => splitParagraphs(text)))];
  const entries = notices.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return `{"entries":${serializeArray(entries)},"paragraphs":${serializeArray(paragraphs)}}\n`;
}
