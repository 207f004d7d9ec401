import type { Bytes } from '@/types/units';

export type ByteArray = Uint8Array<ArrayBuffer>;

export interface ReadableFile {
  size: Bytes;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: Bytes, length: Bytes): Promise<ByteArray>;
}

/** Holds no open handle. An abandoned writer may leave a partial file, which the caller deletes. */
export interface FileWriter {
  appendBytes(bytes: ByteArray): void;
  /** `header` overwrites the first bytes, for formats whose header states the length. */
  finishFile(header?: ByteArray): Promise<void>;
}

/** Stores the files of user sounds. It is private to the app and excluded from backups. */
export interface AudioDirectory {
  listFiles(): Promise<string[]>;
  openFile(fileName: string): Promise<ReadableFile>;
  createFile(fileName: string): FileWriter;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing if `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

/** A picked file or a finished recording, outside the audio directory. */
export interface ExternalFile {
  /** Stores the content in the audio directory as `fileName`. */
  storeFile(fileName: string): Promise<void>;
  /** Never deletes the user's original. */
  deleteTemporaryCopy(): void;
}
