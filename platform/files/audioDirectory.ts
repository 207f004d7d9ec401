import { type FileHandle, FileMode } from 'expo-file-system';

import type { AudioDirectory, FileWriter, ReadableFile } from '@/ports/audioDirectory';
import type { Milliseconds } from '@/types/units';

import { deleteEntry, getAudioDirectory, getAudioFile } from './audioFiles';
import { excludeFromBackup } from './backup';

/** Reads are synchronous, so a long series must yield to the event loop for touch handling. */
const YIELD_INTERVAL_MS: Milliseconds = 100;

function accessFile<T>(fileName: string, mode: FileMode, onOpen: (handle: FileHandle) => T): T {
  const handle = getAudioFile(fileName).open(mode);
  try {
    return onOpen(handle);
  } finally {
    handle.close();
  }
}

/** Also creates the directory: this is the first call of every launch. */
async function listFiles(): Promise<string[]> {
  const directory = getAudioDirectory();
  directory.create({ idempotent: true });
  await excludeFromBackup(directory.uri);
  return directory.list().map((entry) => entry.name);
}

async function openFile(fileName: string): Promise<ReadableFile> {
  const { size } = getAudioFile(fileName);
  let lastYieldTime = Date.now();
  return {
    size,
    async readBytes(offset, length) {
      if (offset >= size) return new Uint8Array();
      if (Date.now() - lastYieldTime > YIELD_INTERVAL_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        lastYieldTime = Date.now();
      }
      return accessFile(fileName, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      });
    },
  };
}

function createFile(fileName: string): FileWriter {
  const file = getAudioFile(fileName);
  file.create({ overwrite: true });
  return {
    appendBytes: (bytes) => file.write(bytes, { append: true }),
    async finishFile(header) {
      if (header) accessFile(fileName, FileMode.ReadWrite, (handle) => handle.writeBytes(header));
    },
  };
}

export const audioDirectory: AudioDirectory = {
  listFiles,
  openFile,
  createFile,
  renameFile: (fileName, newFileName) =>
    getAudioFile(fileName).move(getAudioFile(newFileName), { overwrite: true }),
  deleteFile: async (fileName) => deleteEntry(getAudioFile(fileName)),
};
