import type { Bytes } from '@/types/units';

import { ImportError } from './importError';

export type AudioFormat = 'm4a' | 'mp3' | 'wav' | 'aiff' | 'caf';

/** Covers the zero bytes that precede the first frame of some mp3 files. */
export const SIGNATURE_SIZE: Bytes = 4096;

const SUPPORTED_SIGNATURES: [AudioFormat, RegExp][] = [
  ['wav', /^(RIFF|RF64).{4}WAVE/s],
  ['aiff', /^FORM.{4}AIF[FC]/s],
  ['caf', /^caff\0/],
  // HEIF and AVIF images use the same container.
  ['m4a', /^.{4}ftyp(?!hei|mif1|avif)/s],
  ['mp3', /^ID3|^\0*\xff[\xe2\xe3\xf2\xf3\xfa\xfb]/],
];

const UNSUPPORTED_SIGNATURES: [string, RegExp][] = [
  ['ogg', /^OggS/],
  ['flac', /^fLaC/],
  ['webm', /^\x1a\x45\xdf\xa3/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['wma', /^\x30\x26\xb2\x75/],
  ['amr', /^#!AMR/],
];

/** Throws an `ImportError` unless `firstBytes` holds the signature of a supported format. */
export function detectFormat(firstBytes: Uint8Array): AudioFormat {
  const text = String.fromCharCode(...firstBytes);
  const isMatch = ([, signature]: [string, RegExp]): boolean => signature.test(text);

  const supported = SUPPORTED_SIGNATURES.find(isMatch);
  if (supported) return supported[0];
  const unsupported = UNSUPPORTED_SIGNATURES.find(isMatch);
  if (unsupported) throw new ImportError('unsupportedFormat', { format: unsupported[0] });
  throw new ImportError('notAudio');
}
