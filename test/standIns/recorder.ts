export function createTestRecorder(directory) {
  const recorder = {
    isPermitted: true,
    /** The result of `getStatus`. Null while the microphone is closed. */
    status: null,
    hasPermission: async () => recorder.isPermitted,
    requestPermission: async () => recorder.isPermitted,
    async startRecording() {
      recorder.status = { elapsedSec: 2, levelDb: -30 };
      return {
        extension: 'm4a',
        getStatus: () => recorder.status,
        async stopRecording() {
          recorder.status = null;
          return {
            storeFile: async (fileName) => directory.writeFile(fileName, Buffer.from('recording')),
            deleteTemporaryCopy() {},
          };
        },
      };
    },
    deleteTemporaryFiles() {},
    kill: () => void (recorder.status = null),
  };
  return recorder;
}
