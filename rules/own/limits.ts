import type { Bytes, Seconds } from '@/types/units';

import { ImportError } from './importError';

export const MEGABYTE: Bytes = 1_000_000;
export const MAX_RECORDING_SEC: Seconds = 10 * 60;
export const MIN_DURATION_SEC: Seconds = 0.2;
const MAX_FILE_SIZE: Bytes = 100 * MEGABYTE;
/** 30 minutes, plus 1 s for encoder padding. */
const MAX_DURATION_SEC: Seconds = 30 * 60 + 1;
/** One decoded stereo minute occupies 23 MB, so longer files are streamed. */
const MAX_DECODED_SEC: Seconds = 65;

export function isStreamed(durationSec: Seconds): boolean {
  return durationSec > MAX_DECODED_SEC;
}

/** An unknown `size` passes. */
export function assertSizeLimit(size: Bytes | null): void {
  if (size !== null && size > MAX_FILE_SIZE) throw new ImportError('tooLarge');
}

/** An unknown `durationSec` passes. */
export function assertDurationLimit(durationSec: Seconds | undefined): void {
  if (durationSec !== undefined && durationSec > MAX_DURATION_SEC) throw new ImportError('tooLong');
}
