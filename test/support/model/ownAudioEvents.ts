import {
  addFile,
  closeSheet,
  completeDownload,
  LINK_URL,
  openSheet,
  previewFile,
} from '@/test/support/ownAudio';

/** Import, download, preview and recording events. None may start the main playback. */
export const OWN_AUDIO_EVENTS = {
  importIntoMix: ({ phone }) => addFile(phone, { isAddedToMix: true }),

  downloadLink({ phone }) {
    void phone.services.own.importer.importLink(LINK_URL);
    return completeDownload(phone);
  },

  async playAndClosePreview({ phone, expected }) {
    // During a call the preview cannot start, so the lock screen keeps its controls.
    if (expected.isInCall) expected.pause();
    else expected.withdraw();
    await previewFile(phone);
    await phone.services.own.preview.playPreview(phone.tap());
    await closeSheet(phone, 'preview');
  },

  async startRecording({ phone, expected }) {
    expected.withdraw();
    await openSheet(phone, 'record');
    void phone.services.own.recording.startRecording();
  },

  stopRecording: ({ phone }) => phone.services.own.recording.stopRecording(),
};
