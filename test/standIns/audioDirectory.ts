/** An in-memory audio directory. `files` maps each file name to its bytes. */
export function createTestDirectory() {
  const files = new Map();
  const directory = {
    files,
    isFull: false,

    /** Leaves a partial file and throws while `isFull` is true. */
    writeFile(fileName, bytes) {
      files.set(fileName, directory.isFull ? bytes.subarray(0, 10) : bytes);
      if (directory.isFull) throw new Error('ENOSPC');
    },

    listFiles: async () => [...files.keys()],
    deleteFile: async (fileName) => void files.delete(fileName),

    async openFile(fileName) {
      const bytes = files.get(fileName);
      return {
        size: bytes.length,
        readBytes: async (offset, length) =>
          new Uint8Array(bytes.subarray(offset, offset + length)),
      };
    },

    createFile(fileName) {
      const chunks = [];
      return {
        appendBytes(bytes) {
          chunks.push(bytes);
          directory.writeFile(fileName, chunks[0]);
        },
        async finishFile(header = []) {
          const bytes = Buffer.concat(chunks);
          bytes.set(header);
          directory.writeFile(fileName, bytes);
        },
      };
    },

    async renameFile(fileName, newFileName) {
      files.set(newFileName, files.get(fileName));
      files.delete(fileName);
    },
  };
  return directory;
}
