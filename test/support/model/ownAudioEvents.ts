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
    await openSheet(phone, 'record');
    // Record is unavailable while a slow decode delays saving the previous recording.
    if (phone.stores.recording.getState().phase === 'saving') return;
    expected.withdraw();
    void phone.services.own.recording.startRecording();
  },

  stopRecording: ({ phone }) => phone.services.own.recording.stopRecording(),
};
