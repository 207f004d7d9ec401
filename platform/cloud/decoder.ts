import { type DecodeResult, decodeSnapshot } from '@/rules/sync/decode';

/** One installation's stored snapshot. */
export interface CloudEntry extends DecodeResult {
  key: string;
  text: string;
}

/** Caches the previous call's results by text, because validation is the slowest step of a sync. */
export function createCachingDecoder(): (textsByKey: Record<string, string>) => CloudEntry[] {
  let entries: CloudEntry[] = [];
  return (textsByKey) => {
    entries = Object.entries(textsByKey).map(([key, text]) => {
      const decoded = entries.find((entry) => entry.text === text) ?? decodeSnapshot(text);
      return { ...decoded, key, text };
    });
    return entries;
  };
}
