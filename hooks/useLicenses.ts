import { type AsyncResult, useAsyncResult } from './useAsyncResult';

export interface LicenseEntry {
  name: string;
  license: string;
  paragraphs: string[];
}

/** The dynamic import keeps the license texts off the launch path. */
async function loadLicenses(): Promise<LicenseEntry[]> {
  const { entries, paragraphs } = await import('@/assets/licenses.json');
  return entries.map(({ paragraphIndexes, ...entry }) => ({
    ...entry,
    paragraphs: paragraphIndexes.map((index) => paragraphs[index]),
  }));
}

export function useLicenses(): AsyncResult<LicenseEntry[]> {
  return useAsyncResult(loadLicenses);
}
