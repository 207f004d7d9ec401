type ImportErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'tooLong'
  | 'tooShort'
  | 'notAudio'
  | 'unsupportedFormat'
  | 'unsupportedCodec'
  | 'corrupt'
  | 'corruptOrCompressed'
  | 'offline'
  | 'invalidUrl'
  | 'credentialsInUrl'
  | 'connectionFailed'
  | 'httpStatus'
  | 'contentType'
  | 'timeout';

/** The values that the code's user-facing message interpolates. */
interface ImportErrorDetails {
  format?: string;
  codec?: string;
  status?: number;
}

/** A rejected file, recording or link. `code` is a key of `errors` in locales/en/own.json. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: ImportErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(`Audio import failed: code=${code}, details=${JSON.stringify(details)}`, options);
  }
}
