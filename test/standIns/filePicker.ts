export function createTestFilePicker(directory) {
  const picker = {
    /** The next result: `{ name, bytes, size? }`, or null to cancel. */
    selection: null,
    readCount: 0,
    async pickAudioFile() {
      if (!picker.selection) return null;
      const { name, bytes, size = bytes.length } = picker.selection;
      async function storeFile(fileName) {
        picker.readCount += 1;
        directory.writeFile(fileName, bytes);
      }
      return { name, size, storeFile, deleteTemporaryCopy() {} };
    },
  };
  return picker;
}
