import type { AudioDirectory } from '@/ports/audioDirectory';

import { deleteBlob, listBlobs, readBlob, writeBlob } from './blobStore';

/** In a browser, files are blobs in IndexedDB. */
export const audioDirectory: AudioDirectory = {
  listFiles: listBlobs,
  deleteFile: deleteBlob,

  async openFile(fileName) {
    const blob = await readBlob(fileName);
    return {
      size: blob.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    };
  },

  createFile(fileName) {
    // Blobs are stored outside the page's heap.
    const chunks: Blob[] = [];
    return {
      appendBytes: (bytes) => void chunks.push(new Blob([bytes])),
      finishFile: (header = new Uint8Array()) =>
        writeBlob(fileName, new Blob([header, new Blob(chunks).slice(header.length)])),
    };
  },

  async renameFile(fileName, newFileName) {
    await writeBlob(newFileName, await readBlob(fileName));
    await deleteBlob(fileName);
  },
};
